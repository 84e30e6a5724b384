import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCurrentUser } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchRestrictions } from '../../services/applications';
import { getResourceName, type QueuedWrite } from '../../sync/writes';
import type { ApplicationRecordRead } from '../../types/api';
import { listActiveRestrictions, type Restriction } from '../../utils/applications/restrictions';
import { indexById } from '../../utils/records';
import { useAreas } from '../areas/useAreas';
import { useNow } from '../common/useNow';
import { useProducts } from '../products/useProducts';
import {
  NO_ITEMS,
  useDataWithWrites,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';
import { getRecordKey } from '../sync/useSyncedRecord';
import { applyRestrictionWrites } from './applyRestrictionWrites';

export function buildRestrictionsQuery(api: ApiClient): QueryDefinition<Restriction[]> {
  return { queryKey: ['restrictions'], queryFn: () => fetchRestrictions(api) };
}

function appendApplicationWrite(writes: QueuedWrite[], write: QueuedWrite): QueuedWrite[] {
  const isApplicationWrite = ['tank-mixes', 'application-records'].includes(
    getResourceName(write.route),
  );
  return isApplicationWrite ? [...writes, write] : writes;
}

/** An edited record is in the query cache, because its detail screen or form has loaded it. */
function listEditedRecords(
  queryClient: QueryClient,
  writes: QueuedWrite[],
): ApplicationRecordRead[] {
  const recordIds = writes.filter(({ rejection }) => !rejection).map(({ recordId }) => recordId);
  return [...new Set(recordIds)].flatMap(
    (id) =>
      queryClient.getQueryData<ApplicationRecordRead>(getRecordKey('application-records', id)) ??
      [],
  );
}

/** Returns the re-entry restrictions that have not ended, with the user's queued writes applied. */
export function useRestrictions(): SyncedQuery<Restriction[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const nowMs = useNow();
  const operator = useCurrentUser();
  const areas = useAreas().data;
  const products = useProducts().data;
  const query = useSyncedQuery<Restriction[]>({
    ...buildRestrictionsQuery(api),
    fallbackData: NO_ITEMS,
  });
  const writes = useDataWithWrites<QueuedWrite[]>(
    NO_ITEMS,
    query.updatedAtMs,
    appendApplicationWrite,
  );

  const restrictions = useMemo(() => {
    if (writes.length === 0) return query.data;
    return applyRestrictionWrites(query.data, writes, listEditedRecords(queryClient, writes), {
      operator,
      areas: indexById(areas),
      products: indexById(products),
      // A restriction has no machine or supervisor.
      machines: new Map(),
      supervisors: new Map(),
    });
  }, [query.data, writes, queryClient, operator, areas, products]);
  const data = useMemo(() => listActiveRestrictions(restrictions, nowMs), [restrictions, nowMs]);
  return { ...query, data };
}
