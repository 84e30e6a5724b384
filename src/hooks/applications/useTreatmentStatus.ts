import { useApi } from '../../context/SessionContext';
import { fetchTreatmentStatus } from '../../services/applications';
import type { TreatmentStatusRead } from '../../types/api';
import { useSyncedQuery, type SyncedQuery } from '../sync/useSyncedQuery';

const NO_TREATMENTS: TreatmentStatusRead = { fungicides: [], regulators: [] };

/** Returns the latest fungicide and growth regulator on each area, newest first. */
export function useTreatmentStatus(): SyncedQuery<TreatmentStatusRead> {
  const api = useApi();
  return useSyncedQuery({
    queryKey: ['treatment-status'],
    queryFn: () => fetchTreatmentStatus(api),
    fallbackData: NO_TREATMENTS,
  });
}
