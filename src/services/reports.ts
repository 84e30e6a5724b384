import type { ReportFormat, ReportReadiness } from '../types/api';
import type { ReportFilter } from '../utils/reports/reports';
import type { ApiClient } from './apiClient';

export function fetchReportReadiness(
  api: ApiClient,
  filter: ReportFilter,
): Promise<ReportReadiness> {
  return api.sendRequest('GET /reports/readiness', { query: filter });
}

export function downloadReport(
  api: ApiClient,
  filter: ReportFilter,
  format: ReportFormat,
): Promise<Uint8Array<ArrayBuffer>> {
  return api.downloadFile('GET /reports', { query: { ...filter, format } });
}
