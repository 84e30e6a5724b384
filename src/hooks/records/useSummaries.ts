import { useApi } from '../../context/SessionContext';
import { ApiClient } from '../../services/apiClient';
import {
  fetchApplicationSummary,
  fetchHoursSummary,
  fetchMachineSummary,
  fetchMeasurementSummary,
  type SummaryFilters,
} from '../../services/summaries';
import type {
  ApplicationSummary,
  HoursSummary,
  MachineSummary,
  MeasurementSummary,
  MeasurementType,
} from '../../types/api';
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

export function useHoursSummary(filters: SummaryFilters): SyncedQuery<HoursSummary | null> {
  return useSummary('hours', filters, fetchHoursSummary);
}

export function useMachineSummary(filters: SummaryFilters): SyncedQuery<MachineSummary | null> {
  return useSummary('machines', filters, fetchMachineSummary);
}

export function useApplicationSummary(
  filters: SummaryFilters,
): SyncedQuery<ApplicationSummary | null> {
  return useSummary('applications', filters, fetchApplicationSummary);
}

export function useMeasurementSummary(
  filters: SummaryFilters & { type: MeasurementType },
): SyncedQuery<MeasurementSummary | null> {
  return useSummary('measurements', filters, fetchMeasurementSummary);
}
