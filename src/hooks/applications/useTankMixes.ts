import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchRecentTankMixes, fetchTankMix } from '../../services/applications';
import type { QueuedWrite } from '../../sync/writes';
import type { RecentTank } from '../../utils/applications/initialValues';
import { insertRecord } from '../../utils/records';
import {
  NO_ITEMS,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';

function applyTankMixWrite(tanks: RecentTank[], write: QueuedWrite): RecentTank[] {
  if (write.route !== 'POST /tank-mixes' || write.rejection) return tanks;
  return insertRecord(tanks, { ...write.body, id: write.recordId });
}

export function buildRecentTankMixesQuery(api: ApiClient): QueryDefinition<RecentTank[]> {
  return { queryKey: ['tank-mixes', 'recent'], queryFn: () => fetchRecentTankMixes(api) };
}

/** Returns the latest tank mixes, newest first. Crew get only their own. */
export function useRecentTankMixes(): SyncedQuery<RecentTank[]> {
  const api = useApi();
  return useSyncedQuery<RecentTank[]>({
    ...buildRecentTankMixesQuery(api),
    fallbackData: NO_ITEMS,
    applyWrite: applyTankMixWrite,
  });
}

/** A recent tank mix is also found offline. Without a tankMixId, data is undefined. */
export function useTankMix(tankMixId: string | undefined): SyncedQuery<RecentTank | undefined> {
  const api = useApi();
  const recentTank = useRecentTankMixes().data.find(({ id }) => id === tankMixId);
  const isFetchNeeded = tankMixId !== undefined && !recentTank;
  const query = useSyncedQuery<RecentTank | undefined>({
    queryKey: ['tank-mixes', 'record', tankMixId],
    queryFn: () => fetchTankMix(api, tankMixId ?? ''),
    fallbackData: undefined,
    enabled: isFetchNeeded,
  });
  return isFetchNeeded ? query : { ...query, status: 'ready', data: recentTank };
}
