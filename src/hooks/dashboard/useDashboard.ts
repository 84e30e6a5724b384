import { useIsFocused } from '@react-navigation/native';

import { useCourse } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import { fetchDashboard } from '../../services/dashboard';
import type { DashboardRead } from '../../types/api';
import { useSyncedQuery, type SyncedQuery } from '../sync/useSyncedQuery';

const REFETCH_INTERVAL_MS = 30_000;
/** The server fetches the first forecast seconds after the course gets its location. */
const FIRST_FORECAST_INTERVAL_MS = 5000;

/** Polls while its screen is focused, because a clock-in or a finished task sends no push. */
export function useDashboard(): SyncedQuery<DashboardRead | null> {
  const api = useApi();
  const isFocused = useIsFocused();
  const hasLocation = useCourse().lat !== null;
  return useSyncedQuery<DashboardRead | null>({
    queryKey: ['dashboard'],
    queryFn: () => fetchDashboard(api),
    fallbackData: null,
    enabled: isFocused,
    refetchInterval: ({ state }) =>
      hasLocation && state.data?.weather.fetchedAt === null
        ? FIRST_FORECAST_INTERVAL_MS
        : REFETCH_INTERVAL_MS,
  });
}
