import { useApi } from '../../context/SessionContext';
import { fetchReportReadiness } from '../../services/reports';
import type { ReportReadiness } from '../../types/api';
import type { ReportFilter } from '../../utils/reports/reports';
import { useSyncedQuery, type SyncedQuery } from '../sync/useSyncedQuery';

const EMPTY_READINESS: ReportReadiness = {
  rowCount: 0,
  maxPdfRowCount: 0,
  incompleteCount: 0,
  incompleteRecords: [],
};

export function useReportReadiness(filter: ReportFilter): SyncedQuery<ReportReadiness> {
  const api = useApi();
  return useSyncedQuery({
    queryKey: ['reports', 'readiness', filter],
    queryFn: () => fetchReportReadiness(api, filter),
    fallbackData: EMPTY_READINESS,
    // The row count has to match the file, which is generated from current data.
    staleTime: 0,
  });
}
