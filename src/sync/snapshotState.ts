/** The state of GET /snapshot, the one request that refreshes the queries of the first screen. */

import type { QueryClient, QueryKey } from '@tanstack/react-query';

export const SNAPSHOT_KEY = ['snapshot'];

/** A snapshot has only the version of these lists, which change a few times a season. */
export const SETUP_RESOURCES = ['areas', 'products', 'task-templates'];
const SNAPSHOT_RESOURCES = [
  ...SETUP_RESOURCES,
  'course',
  'machines',
  'me',
  'notifications',
  'plans',
  'restrictions',
  'time-entries',
  'weather',
];

/** The data of SNAPSHOT_KEY. The snapshot's other parts are stored in their own queries. */
export interface SnapshotSummary {
  requestedAtMs: number;
  setupVersion: string;
  /** The other parts include the changes that these notifications report. */
  notificationIds: string[];
}

export function isSetupResource(queryKey: QueryKey): boolean {
  return SETUP_RESOURCES.includes(String(queryKey[0]));
}

export function isSnapshotResource(queryKey: QueryKey): boolean {
  return SNAPSHOT_RESOURCES.includes(String(queryKey[0]));
}

export function getSnapshotSummary(queryClient: QueryClient): SnapshotSummary | undefined {
  return queryClient.getQueryData(SNAPSHOT_KEY);
}

/** Also true while the request waits for a connection. */
export function isSnapshotPending(queryClient: QueryClient): boolean {
  return (queryClient.getQueryState(SNAPSHOT_KEY)?.fetchStatus ?? 'idle') !== 'idle';
}

export async function waitForSnapshot(queryClient: QueryClient): Promise<void> {
  await Promise.allSettled([queryClient.getQueryCache().find({ queryKey: SNAPSHOT_KEY })?.promise]);
}
