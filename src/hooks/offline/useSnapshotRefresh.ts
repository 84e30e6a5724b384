import { useEffectEvent, useLayoutEffect } from 'react';

import { CURRENT_USER_KEY, useCourse, useCurrentUser } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { isSnapshotResource, SNAPSHOT_KEY } from '../../sync/snapshotState';
import { subscribeToResume } from '../../utils/resumeEvents';
import { loadSnapshot } from './loadSnapshot';

/** Refreshes the first screen's data on launch, reconnection and return to the foreground. */
export function useSnapshotRefresh(): void {
  const { api, queryClient } = useSession();
  const account = { user: useCurrentUser(), course: useCourse() };

  const refreshQueries = useEffectEvent(async (): Promise<void> => {
    // Right after sign-in the cache is empty, and every query fetches its own data.
    if (!queryClient.getQueryData(CURRENT_USER_KEY)) return;
    const queryFn = () => loadSnapshot(queryClient, api, account);
    await Promise.allSettled([
      queryClient.query({ queryKey: SNAPSHOT_KEY, queryFn, retry: false }),
    ]);
    // Queries that waited and received no data now fetch it, and report their own errors.
    await queryClient.refetchQueries(
      { type: 'active', stale: true, predicate: ({ queryKey }) => isSnapshotResource(queryKey) },
      { cancelRefetch: false },
    );
  });

  // A layout effect precedes the queries' subscriptions, so they find the snapshot pending.
  useLayoutEffect(() => {
    void refreshQueries();
    return subscribeToResume(() => void refreshQueries());
  }, []);
}
