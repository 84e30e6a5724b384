import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useCourse, useCurrentUser } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { isRarelyChanged, RARELY_CHANGED_STALE_TIME_MS } from '../../sync/queryCache';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../utils/dates';
import { buildInfiniteQueryOptions } from '../sync/useSyncedPages';
import { listOfflineQueries, type OfflineQuery } from './offlineQueries';

/** The visible screen and the write queue use the connection first. */
const MISSING_DATA_DELAY_MS = 3000;
/** A whole crew opens the app in the same minute, so their refreshes are spread out. */
const MIN_REFRESH_DELAY_MS = MS_PER_MINUTE;
const REFRESH_JITTER_MS = 4 * MS_PER_MINUTE;
/** Older data counts as missing. */
const MAX_DATA_AGE_MS = 4 * MS_PER_DAY;
const DAILY_DATA_STALE_TIME_MS = 10 * MS_PER_MINUTE;

function isMissing(queryClient: QueryClient, { queryKey }: OfflineQuery): boolean {
  const updatedAtMs = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  return Date.now() - updatedAtMs > MAX_DATA_AGE_MS;
}

/** Makes no request while the cached data is recent and nothing has invalidated it. */
function fetchStaleQuery(queryClient: QueryClient, query: OfflineQuery): Promise<unknown> {
  const staleTime = isRarelyChanged(query.queryKey)
    ? RARELY_CHANGED_STALE_TIME_MS
    : DAILY_DATA_STALE_TIME_MS;
  return 'fetchPage' in query
    ? queryClient.infiniteQuery({ ...buildInfiniteQueryOptions(query), staleTime })
    : queryClient.query({ ...query, staleTime });
}

/**
 * Keeps the offline data cached. After sign-in, launch, reconnection and return to the foreground,
 * it fetches what is missing within seconds, and what is stale within minutes.
 */
export function useOfflinePrefetch(): void {
  const { api, queryClient } = useSession();
  const account = { user: useCurrentUser(), course: useCourse() };

  const prefetchQueries = useEffectEvent((scope: 'missing' | 'stale') => {
    const queries = listOfflineQueries(api, account).filter(
      (query) => scope === 'stale' || isMissing(queryClient, query),
    );
    // A failed query keeps its error and stays stale, so the next prefetch repeats it.
    void Promise.allSettled(queries.map((query) => fetchStaleQuery(queryClient, query)));
  });

  useEffect(() => {
    let timers: ReturnType<typeof setTimeout>[] = [];
    // This outlasts a stay in the background, so that short visits also lead to a refresh.
    let refreshAtMs: number | null = null;

    function refreshQueries(): void {
      refreshAtMs = null;
      prefetchQueries('stale');
    }

    function schedulePrefetch(): void {
      timers.forEach(clearTimeout);
      if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
      refreshAtMs ??= Date.now() + MIN_REFRESH_DELAY_MS + Math.random() * REFRESH_JITTER_MS;
      timers = [
        setTimeout(() => prefetchQueries('missing'), MISSING_DATA_DELAY_MS),
        setTimeout(refreshQueries, Math.max(refreshAtMs - Date.now(), MISSING_DATA_DELAY_MS)),
      ];
    }

    schedulePrefetch();
    const unsubscribeFromNetwork = onlineManager.subscribe(schedulePrefetch);
    const unsubscribeFromFocus = focusManager.subscribe(schedulePrefetch);
    return () => {
      timers.forEach(clearTimeout);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  }, []);
}
