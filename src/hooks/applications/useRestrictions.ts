import { useCallback, useMemo } from 'react';

import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchRestrictions } from '../../services/applications';
import { isUnsent, type QueuedWrite } from '../../sync/writes';
import {
  buildTankRestrictions,
  listActiveRestrictions,
  type Restriction,
} from '../../utils/applications/restrictions';
import { useAreas } from '../areas/useAreas';
import { useNow } from '../common/useNow';
import { useProducts } from '../products/useProducts';
import {
  NO_ITEMS,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';

export function buildRestrictionsQuery(api: ApiClient): QueryDefinition<Restriction[]> {
  return { queryKey: ['restrictions'], queryFn: () => fetchRestrictions(api) };
}

/**
 * Returns the re-entry restrictions that have not ended, including those of queued tank mixes.
 * A queued edit or deletion changes a restriction only once the server has accepted it.
 */
export function useRestrictions(): SyncedQuery<Restriction[]> {
  const api = useApi();
  const nowMs = useNow();
  const areas = useAreas().data;
  const products = useProducts().data;

  const applyWrite = useCallback(
    (restrictions: Restriction[], write: QueuedWrite): Restriction[] => {
      if (write.route !== 'POST /tank-mixes') return restrictions;
      if (restrictions.some(({ tankMixId }) => tankMixId === write.recordId)) return restrictions;
      const tankRestrictions = buildTankRestrictions(write.recordId, write.body, {
        areas,
        products,
      });
      return [
        ...tankRestrictions.map((restriction) => ({ ...restriction, isUnsent: isUnsent(write) })),
        ...restrictions,
      ];
    },
    [areas, products],
  );
  const query = useSyncedQuery<Restriction[]>({
    ...buildRestrictionsQuery(api),
    fallbackData: NO_ITEMS,
    applyWrite,
  });
  const data = useMemo(() => listActiveRestrictions(query.data, nowMs), [query.data, nowMs]);
  return { ...query, data };
}
