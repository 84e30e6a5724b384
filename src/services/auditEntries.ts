import type { QueryParams, ResponseBody } from '../types/apiRoutes';
import type { ApiClient } from './apiClient';

export function fetchAuditEntries(
  api: ApiClient,
  query: QueryParams<'GET /audit-entries'>,
): Promise<ResponseBody<'GET /audit-entries'>> {
  return api.sendRequest('GET /audit-entries', { query });
}
