import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { getQueryState } from './queryState';
import { useDataWithWrites, type ApplyWrite, type SyncedQuery } from './useSyncedQuery';

/** The first page has no cursor. */
const FIRST_PAGE_PARAM = '';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PagesDefinition<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
}

interface SyncedPagesOptions<Item> extends PagesDefinition<Item> {
  applyWrite?: ApplyWrite<Item[]>;
  enabled?: boolean;
}

export interface SyncedPages<Item> extends SyncedQuery<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
}

export function buildInfiniteQueryOptions<Item>({ queryKey, fetchPage }: PagesDefinition<Item>) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: FIRST_PAGE_PARAM,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Returns the cache data of a list whose first page was fetched by other means. */
export function buildFirstPageData<Item>(page: Page<Item>): InfiniteData<Page<Item>> {
  return { pages: [page], pageParams: [FIRST_PAGE_PARAM] };
}

/** The paginated counterpart of useSyncedQuery: data holds the items of every loaded page. */
export function useSyncedPages<Item>({
  applyWrite,
  enabled,
  ...definition
}: SyncedPagesOptions<Item>): SyncedPages<Item> {
  const query = useInfiniteQuery({ ...buildInfiniteQueryOptions(definition), enabled });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return {
    ...getQueryState(query),
    data: useDataWithWrites(items, query.dataUpdatedAt, applyWrite),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
