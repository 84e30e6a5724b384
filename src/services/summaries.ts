import type {
  ApplicationSummary,
  HoursSummary,
  MachineSummary,
  MeasurementSummary,
} from '../types/api';
import type { QueryParams } from '../types/apiRoutes';
import { ApiClient } from './apiClient';

/** The filters that every record list and summary takes. */
export type SummaryFilters = NonNullable<QueryParams<'GET /summaries/hours'>>;

export function fetchHoursSummary(api: ApiClient, query: SummaryFilters): Promise<HoursSummary> {
  return api.sendRequest('GET /summaries/hours', { query });
}

export function fetchMachineSummary(
  api: ApiClient,
  query: SummaryFilters,
): Promise<MachineSummary> {
  return api.sendRequest('GET /summaries/machines', { query });
}

export function fetchApplicationSummary(
  api: ApiClient,
  query: SummaryFilters,
): Promise<ApplicationSummary> {
  return api.sendRequest('GET /summaries/applications', { query });
}

export function fetchMeasurementSummary(
  api: ApiClient,
  query: QueryParams<'GET /summaries/measurements'>,
): Promise<MeasurementSummary> {
  return api.sendRequest('GET /summaries/measurements', { query });
}
