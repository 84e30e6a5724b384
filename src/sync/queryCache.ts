import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistedQueryClientSaveOptions,
} from '@tanstack/react-query-persist-client';

import { ApiError } from '../utils/apiError';
import { MS_PER_DAY, MS_PER_HOUR } from '../utils/dates';
import { logError } from '../utils/logError';
import { isReferenceData } from './queryRefresh';
import {
  isSetupResource,
  isSnapshotPending,
  isSnapshotResource,
  SETUP_RESOURCES,
} from './snapshotState';

export const QUERY_CACHE_KEY = 'query-cache';
/** Change this when a cached response changes shape; the cache is then fetched anew. */
const CACHE_FORMAT_VERSION = '1';
const CACHE_LIFETIME_MS = 14 * MS_PER_DAY;
const STALE_TIME_MS = 30_000;
/** Serializing the cache takes several frames, so it waits until a screen transition has ended. */
const SAVE_DELAY_MS = 500;
/** Resources that change a few times a season. */
const RARELY_CHANGED_RESOURCES = [
  ...SETUP_RESOURCES,
  'certificate-holders',
  'measurement-targets',
  'users',
];
export const RARELY_CHANGED_STALE_TIME_MS = MS_PER_HOUR;
/** Android reads at most 2 MB per value and stores 6 MB in all; the rest is for the queue. */
const MAX_CACHE_CHARACTERS = 1_700_000;
/** No single query may crowd out the day's tasks. */
const MAX_QUERY_CHARACTERS = 1_200_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

export function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the last good data of a query whose refetch failed, and only a list's first page. */
function trimQuery(query: StoredQuery): StoredQuery {
  const data = isPaged(query.state.data)
    ? {
        pages: query.state.data.pages.slice(0, 1),
        pageParams: query.state.data.pageParams.slice(0, 1),
      }
    : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function comparePriority(first: StoredQuery, second: StoredQuery): number {
  return (
    Number(isReferenceData(second.queryKey)) - Number(isReferenceData(first.queryKey)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Keeps reference data, then the most recently fetched queries that fit. */
export function serializeCache({ buster, timestamp, clientState }: PersistedClient): string {
  const serializedQueries: string[] = [];
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const query of clientState.queries.map(trimQuery).sort(comparePriority)) {
    const json = JSON.stringify(query);
    if (json.length > Math.min(remainingCharacters, MAX_QUERY_CHARACTERS)) continue;
    remainingCharacters -= json.length;
    serializedQueries.push(json);
  }
  // Joining the measured strings avoids serializing each query a second time.
  const stateJson = `{"mutations":[],"queries":[${serializedQueries.join(',')}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${stateJson}}`;
}

export function isRarelyChanged(queryKey: QueryKey): boolean {
  return RARELY_CHANGED_RESOURCES.includes(String(queryKey[0]));
}

export interface QueryCache {
  queryClient: QueryClient;
  closeCache: () => void;
  deleteCache: () => Promise<void>;
}

function createQueryClient(): QueryClient {
  const canRefetch = ({ queryKey }: Query): boolean =>
    !(isSnapshotResource(queryKey) && isSnapshotPending(queryClient));
  const canRefetchOnResume = (query: Query): boolean =>
    canRefetch(query) &&
    (!isRarelyChanged(query.queryKey) || query.isStaleByTime(RARELY_CHANGED_STALE_TIME_MS));

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) => failureCount < 1 && !(error instanceof ApiError),
        refetchOnMount: canRefetch,
        refetchOnWindowFocus: canRefetchOnResume,
        refetchOnReconnect: canRefetchOnResume,
      },
      // A mutation needs its answer now, so it fails while offline instead of pausing.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // Most screens read the areas, whose polygons are the API's largest response.
  queryClient.setQueryDefaults(['areas'], { staleTime: RARELY_CHANGED_STALE_TIME_MS });
  return queryClient;
}

/** Saves the cache after each response or invalidation. Returns the function that stops this. */
function startPersisting(options: PersistedQueryClientSaveOptions): () => void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): void {
    saveTimer = undefined;
    persistQueryClientSave(options).catch(logError);
  }

  const unsubscribe = options.queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && ['success', 'invalidate'].includes(event.action.type)) {
      saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(saveTimer);
  };
}

export async function openQueryCache(userId: string): Promise<QueryCache> {
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
  });
  const options = { queryClient, persister, buster: `${CACHE_FORMAT_VERSION}:${userId}` };
  await persistQueryClientRestore({ ...options, maxAge: CACHE_LIFETIME_MS }).catch(logError);
  // Anything may have changed while the app was closed. The snapshot checks the setup lists.
  await queryClient.invalidateQueries({ predicate: ({ queryKey }) => !isSetupResource(queryKey) });
  const stopPersisting = startPersisting({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  return {
    queryClient,
    closeCache() {
      stopPersisting();
      queryClient.clear();
    },
    deleteCache: async () => persister.removeClient(),
  };
}
