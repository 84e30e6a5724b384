import type { UseQueryResult } from '@tanstack/react-query';

import { NetworkError } from '../../utils/apiError';

/** What a screen needs in order to show a query's loading, error and offline states. */
export interface QueryState {
  /** 'ready' means that server data is at hand, however old. */
  status: 'loading' | 'offline' | 'error' | 'ready';
  /** The failure of the latest fetch. */
  error: Error | null;
  /** Epoch milliseconds of the last successful fetch, or 0. */
  updatedAtMs: number;
  refetch: () => Promise<unknown>;
}

type QuerySnapshot = Pick<UseQueryResult, 'data' | 'error' | 'isPaused' | 'dataUpdatedAt'> &
  Pick<QueryState, 'refetch'>;

function getStatus({ data, error, isPaused }: QuerySnapshot): QueryState['status'] {
  if (data !== undefined) return 'ready';
  if (isPaused || error instanceof NetworkError) return 'offline';
  return error ? 'error' : 'loading';
}

export function getQueryState(query: QuerySnapshot): QueryState {
  return {
    status: getStatus(query),
    error: query.error,
    updatedAtMs: query.dataUpdatedAt,
    refetch: query.refetch,
  };
}

/** The state of a screen that needs every one of queries. */
export function combineQueryStates(...queries: QueryState[]): QueryState {
  return {
    status: queries.find(({ status }) => status !== 'ready')?.status ?? 'ready',
    error: queries.find(({ error }) => error)?.error ?? null,
    updatedAtMs: Math.min(...queries.map(({ updatedAtMs }) => updatedAtMs)),
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
