import type { SnapshotRead } from '../types/api';
import type { QueryParams } from '../types/apiRoutes';
import type { ApiClient } from './apiClient';

export function fetchSnapshot(
  api: ApiClient,
  query: QueryParams<'GET /snapshot'>,
): Promise<SnapshotRead> {
  return api.sendRequest('GET /snapshot', { query });
}
