import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import {
  fetchApplicationSummary,
  fetchHoursSummary,
  fetchMachineSummary,
  fetchMeasurementSummary,
} from '../../services/summaries';
import type {
  ApplicationSummary,
  HoursSummary,
  MachineSummary,
  MeasurementSummary,
  MeasurementType,
} from '../../types/api';
import type { RecordFilter } from '../../utils/recordFilters';
import { useSyncedQuery, type SyncedQuery } from '../sync/useSyncedQuery';

/** The server computes a summary, so it leaves out queued writes. data is null until it loads. */
function useSummary<Filters, Summary>(
  name: string,
  filters: Filters,
  fetchSummary: (api: ApiClient, filters: Filters) => Promise<Summary>,
): SyncedQuery<Summary | null> {
  const api = useApi();
  return useSyncedQuery<Summary | null>({
    queryKey: ['summaries', name, filters],
    queryFn: () => fetchSummary(api, filters),
    fallbackData: null,
  });
}

export function useHoursSummary(filters: RecordFilter): SyncedQuery<HoursSummary | null> {
  return useSummary('hours', filters, fetchHoursSummary);
}

export function useMachineSummary(filters: RecordFilter): SyncedQuery<MachineSummary | null> {
  return useSummary('machines', filters, fetchMachineSummary);
}

export function useApplicationSummary(
  filters: RecordFilter,
): SyncedQuery<ApplicationSummary | null> {
  return useSummary('applications', filters, fetchApplicationSummary);
}

export function useMeasurementSummary(
  filters: RecordFilter & { type: MeasurementType },
): SyncedQuery<MeasurementSummary | null> {
  return useSummary('measurements', filters, fetchMeasurementSummary);
}
