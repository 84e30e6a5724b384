import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchTreatmentStatus } from '../../services/applications';
import type { TreatmentStatusRead } from '../../types/api';
import { useSyncedQuery, type QueryDefinition, type SyncedQuery } from '../sync/useSyncedQuery';

const NO_TREATMENTS: TreatmentStatusRead = { fungicides: [], regulators: [] };

export function buildTreatmentStatusQuery(api: ApiClient): QueryDefinition<TreatmentStatusRead> {
  return { queryKey: ['treatment-status'], queryFn: () => fetchTreatmentStatus(api) };
}

/** Returns the latest fungicide and growth regulator on each area, newest first. */
export function useTreatmentStatus(): SyncedQuery<TreatmentStatusRead> {
  const api = useApi();
  return useSyncedQuery({
    ...buildTreatmentStatusQuery(api),
    fallbackData: NO_TREATMENTS,
  });
}
