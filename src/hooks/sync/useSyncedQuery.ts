import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { listWritesMissingFrom, type QueuedWrite } from '../../sync/writes';
import { getQueryState, type QueryState } from './queryState';
import { useWriteQueue } from './useQueuedWrites';

/** The fallbackData of a list. */
export const NO_ITEMS: never[] = [];

/**
 * Returns data with write applied, or data itself when write does not concern it.
 * data may already contain the write. The function's identity must be stable between renders.
 */
export type ApplyWrite<Data> = (data: Data, write: QueuedWrite) => Data;

export interface SyncedQuery<Data> extends QueryState {
  data: Data;
}

export interface QueryDefinition<Data> {
  /** Starts with the resource name, which is the first segment of the route's path. */
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

interface SyncedQueryOptions<Data>
  extends
    QueryDefinition<Data>,
    Pick<UseQueryOptions<Data>, 'enabled' | 'refetchInterval' | 'staleTime'> {
  /** Stands in for server data until status is 'ready'. Its identity must be stable. */
  fallbackData: Data;
  applyWrite?: ApplyWrite<Data>;
}

/** The selector returns the same value until writes change, as useSyncExternalStore requires. */
function createDataSelector<Data>(
  data: Data,
  fetchedAtMs: number,
  applyWrite: ApplyWrite<Data> | undefined,
): (writes: QueuedWrite[]) => Data {
  let appliedWrites: QueuedWrite[] | undefined;
  let result = data;
  return (writes) => {
    if (!applyWrite || writes === appliedWrites) return result;
    appliedWrites = writes;
    result = listWritesMissingFrom(writes, fetchedAtMs).reduce(
      (current, write) => applyWrite(current, write),
      data,
    );
    return result;
  };
}

/** A write that leaves data as it is causes no re-render. */
export function useDataWithWrites<Data>(
  data: Data,
  fetchedAtMs: number,
  applyWrite: ApplyWrite<Data> | undefined,
): Data {
  const queue = useWriteQueue();
  const selectData = useMemo(
    () => createDataSelector(data, fetchedAtMs, applyWrite),
    [data, fetchedAtMs, applyWrite],
  );
  return useSyncExternalStore(queue.subscribe, () => selectData(queue.getWrites()));
}

/** Cached server data with the user's queued writes on top, so that a refetch cannot hide them. */
export function useSyncedQuery<Data>({
  fallbackData,
  applyWrite,
  ...options
}: SyncedQueryOptions<Data>): SyncedQuery<Data> {
  const query = useQuery(options);
  const data = useDataWithWrites(query.data ?? fallbackData, query.dataUpdatedAt, applyWrite);
  return { ...getQueryState(query), data };
}
