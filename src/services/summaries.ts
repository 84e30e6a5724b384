import type {
  ApplicationSummary,
  HoursSummary,
  MachineSummary,
  MeasurementSummary,
} from '../types/api';
import type { QueryParams } from '../types/apiRoutes';
import type { RecordFilter } from '../utils/recordFilters';
import type { ApiClient } from './apiClient';

export function fetchHoursSummary(api: ApiClient, query: RecordFilter): Promise<HoursSummary> {
  return api.sendRequest('GET /summaries/hours', { query });
}

export function fetchMachineSummary(api: ApiClient, query: RecordFilter): Promise<MachineSummary> {
  return api.sendRequest('GET /summaries/machines', { query });
}

export function fetchApplicationSummary(
  api: ApiClient,
  query: RecordFilter,
): Promise<ApplicationSummary> {
  return api.sendRequest('GET /summaries/applications', { query });
}

export function fetchMeasurementSummary(
  api: ApiClient,
  query: QueryParams<'GET /summaries/measurements'>,
): Promise<MeasurementSummary> {
  return api.sendRequest('GET /summaries/measurements', { query });
}
