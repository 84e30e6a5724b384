import { useMemo } from 'react';

import { useCurrentUser } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchCertificateHolders } from '../../services/applications';
import type { CertificateHolderRead } from '../../types/api';
import type { ApplicationReferences } from '../../utils/applications/recordChanges';
import { indexById } from '../../utils/records';
import { useAreas } from '../areas/useAreas';
import { useMachines } from '../machines/useMachines';
import { useProducts } from '../products/useProducts';
import { NO_ITEMS, useSyncedQuery, type QueryDefinition } from '../sync/useSyncedQuery';

export function buildCertificateHoldersQuery(
  api: ApiClient,
): QueryDefinition<CertificateHolderRead[]> {
  return { queryKey: ['certificate-holders'], queryFn: () => fetchCertificateHolders(api) };
}

export function useApplicationReferences(): ApplicationReferences {
  const api = useApi();
  const operator = useCurrentUser();
  const products = useProducts().data;
  const areas = useAreas().data;
  const machines = useMachines().data;
  const supervisors = useSyncedQuery<CertificateHolderRead[]>({
    ...buildCertificateHoldersQuery(api),
    fallbackData: NO_ITEMS,
  }).data;
  return useMemo(
    () => ({
      operator,
      products: indexById(products),
      areas: indexById(areas),
      machines: indexById(machines),
      supervisors: indexById(supervisors),
    }),
    [operator, products, areas, machines, supervisors],
  );
}
