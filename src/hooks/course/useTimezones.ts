import { useApi } from '../../context/SessionContext';
import { fetchTimezones } from '../../services/course';
import { NO_ITEMS, useSyncedQuery, type SyncedQuery } from '../sync/useSyncedQuery';

export function useTimezones(): SyncedQuery<string[]> {
  const api = useApi();
  return useSyncedQuery<string[]>({
    queryKey: ['timezones'],
    queryFn: () => fetchTimezones(api),
    fallbackData: NO_ITEMS,
    staleTime: Infinity,
  });
}
