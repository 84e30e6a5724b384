import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { isNotFound } from '../../utils/apiError';
import { getQueryState } from './queryState';
import { useDataWithWrites, type ApplyWrite, type SyncedQuery } from './useSyncedQuery';

interface SyncedRecordOptions<Item> {
  /** The resource's useSyncedPages lists have query keys that start [resourceName, 'list']. */
  resourceName: string;
  recordId: string | undefined;
  fetchRecord: (recordId: string) => Promise<Item>;
  applyWrite: ApplyWrite<Item[]>;
}

export function getRecordKey(resourceName: string, recordId: string): string[] {
  return [resourceName, 'record', recordId];
}

function findListedRecord<Item extends { id: string }>(
  queryClient: QueryClient,
  resourceName: string,
  recordId: string,
): { record?: Item; updatedAtMs?: number } {
  const lists = queryClient.getQueriesData<InfiniteData<{ items: Item[] }>>({
    queryKey: [resourceName, 'list'],
  });
  const matches = lists.map(([queryKey, list]) => ({
    record: list?.pages.flatMap((page) => page.items).find(({ id }) => id === recordId),
    updatedAtMs: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
  }));
  return (
    matches
      .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
      .find(({ record }) => record) ?? {}
  );
}

/**
 * One record of a paginated resource. Offline, it comes from a cached list or from the queue.
 * data is undefined without a recordId, until status is 'ready', and after the record's deletion.
 */
export function useSyncedRecord<Item extends { id: string }>({
  resourceName,
  recordId = '',
  fetchRecord,
  applyWrite,
}: SyncedRecordOptions<Item>): SyncedQuery<Item | undefined> {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getRecordKey(resourceName, recordId),
    queryFn: () => fetchRecord(recordId),
    enabled: recordId !== '',
    staleTime: 0,
    initialData: () => findListedRecord<Item>(queryClient, resourceName, recordId).record,
    initialDataUpdatedAt: () => findListedRecord(queryClient, resourceName, recordId).updatedAtMs,
  });
  // The server answers 404 for a deleted record, and for one that exists only in the queue.
  const isMissing = isNotFound(query.error);
  const storedRecords = useMemo(
    () => (query.data && !isMissing ? [query.data] : []),
    [query.data, isMissing],
  );
  const data = useDataWithWrites(storedRecords, query.dataUpdatedAt, applyWrite).find(
    ({ id }) => id === recordId,
  );

  const isLocalOnly = data !== undefined && query.data === undefined;
  return {
    ...getQueryState(query),
    ...((isMissing || isLocalOnly) && { status: 'ready', error: null }),
    data,
  };
}
