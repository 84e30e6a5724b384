import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

import type { NotificationRead } from '../types/api';
import { isInWeek } from '../utils/dates';
import { addToInbox } from './inboxCache';
import { getSnapshotSummary, waitForSnapshot } from './snapshotState';
import { getResourceName, type Write } from './writes';

/** A backlog of writes causes one refetch per interval, not one per write. */
const REFRESH_DELAY_MS = 150;

/**
 * Data that daily work does not change, with the resources whose writes do change it.
 * A query key starts with its resource name. Any write refreshes the queries not listed here.
 */
const REFERENCE_DATA_SOURCES: Record<string, string[]> = {
  ai: [],
  me: ['me', 'users'],
  course: ['course', 'areas'],
  areas: ['areas'],
  users: ['users', 'me'],
  machines: ['machines', 'machine-logs', 'machine-services'],
  products: ['products'],
  'push-tokens': [],
  snapshot: [],
  'task-templates': ['task-templates', 'areas'],
  timezones: [],
  weather: ['course'],
};

/** Whole crews clock in together, so the clock does not refetch the rest of Today. */
const CLOCK_INDEPENDENT_RESOURCES = ['notifications', 'plans', 'restrictions'];
/** Likewise for a plan's notification, which reaches a whole crew at once. */
const PLAN_INDEPENDENT_RESOURCES = ['restrictions', 'time-entries'];

export function isReferenceData(queryKey: readonly unknown[]): boolean {
  return String(queryKey[0]) in REFERENCE_DATA_SOURCES;
}

function isAffected(query: Query, resourceName: string): boolean {
  const queryResourceName = String(query.queryKey[0]);
  if (resourceName === 'time-entries' && CLOCK_INDEPENDENT_RESOURCES.includes(queryResourceName)) {
    return false;
  }
  return REFERENCE_DATA_SOURCES[queryResourceName]?.includes(resourceName) ?? true;
}

function isReportedAsChanged({ queryKey }: Query, { payload }: NotificationRead): boolean {
  // addToInbox updates this query without a request.
  if (queryKey[0] === 'notifications') return false;
  if (isReferenceData(queryKey)) return payload.kind === 'riskAlert' && queryKey[0] === 'weather';
  if (payload.kind !== 'planPublished' && payload.kind !== 'planChanged') return true;
  // The payload names only the first of several days.
  if (queryKey[0] === 'plans') {
    return payload.dayCount > 1 || isInWeek(payload.date, String(queryKey[1]));
  }
  return !PLAN_INDEPENDENT_RESOURCES.includes(String(queryKey[0]));
}

/** A list of shifts applies a sent clock-in by itself, unless a response replaces its data. */
function showsOnlyShiftLists(queryClient: QueryClient, filters: QueryFilters): boolean {
  const activeQueries = queryClient.getQueryCache().findAll({ ...filters, type: 'active' });
  return (
    queryClient.isFetching(filters) === 0 &&
    activeQueries.every(({ queryKey }) => queryKey[0] === 'time-entries')
  );
}

/** Returns the function to call after the API has stored a write. */
export function createQueryRefresher(queryClient: QueryClient): (write: Write) => void {
  const changedResourceNames = new Set<string>();

  function refreshQueries(): void {
    const resourceNames = [...changedResourceNames];
    changedResourceNames.clear();
    void queryClient.invalidateQueries({
      predicate: (query) => resourceNames.some((name) => isAffected(query, name)),
    });
  }

  return (write) => {
    const resourceName = getResourceName(write.route);
    const filters = { predicate: (query: Query) => isAffected(query, resourceName) };
    if (write.route === 'POST /time-entries' && showsOnlyShiftLists(queryClient, filters)) {
      void queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
      return;
    }
    // A response already on its way may predate the write, and would hide it.
    void queryClient.cancelQueries(filters);
    if (changedResourceNames.size === 0) setTimeout(refreshQueries, REFRESH_DELAY_MS);
    changedResourceNames.add(resourceName);
  };
}

/** Refetches the data that notifications report as changed by someone else. */
export async function refreshNotifiedQueries(
  queryClient: QueryClient,
  notifications: NotificationRead[],
): Promise<void> {
  await waitForSnapshot(queryClient);
  const snapshot = getSnapshotSummary(queryClient);
  const laterNotifications = notifications.filter(
    ({ id }) => !snapshot?.notificationIds.includes(id),
  );

  function isOutdated(query: Query): boolean {
    const hasSnapshotData = query.state.dataUpdatedAt === snapshot?.requestedAtMs;
    return (hasSnapshotData ? laterNotifications : notifications).some((notification) =>
      isReportedAsChanged(query, notification),
    );
  }
  void addToInbox(queryClient, notifications);
  await queryClient.cancelQueries({ predicate: isOutdated, type: 'active' });
  await queryClient.invalidateQueries({ predicate: isOutdated });
}
