import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchProducts } from '../../services/products';
import type { QueuedWrite } from '../../sync/writes';
import type { ProductCreate, ProductRead } from '../../types/api';
import { insertRecord, updateRecord } from '../../utils/records';
import {
  NO_ITEMS,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';

function buildUnsyncedProduct(id: string, fields: ProductCreate): ProductRead {
  return {
    courseId: '',
    category: 'other',
    manufacturer: '',
    regNumber: '',
    activeIngredient: '',
    resistanceGroups: [],
    labelRateUnit: null,
    regulatorBaseC: null,
    regulatorTargetDegreeDays: null,
    active: true,
    ...fields,
    id,
  };
}

function applyProductWrite(products: ProductRead[], write: QueuedWrite): ProductRead[] {
  switch (write.route) {
    case 'POST /products':
      return insertRecord(products, buildUnsyncedProduct(write.recordId, write.body));
    case 'PATCH /products/{id}':
      return updateRecord(products, write.recordId, write.body);
    default:
      return products;
  }
}

export function buildProductsQuery(api: ApiClient): QueryDefinition<ProductRead[]> {
  return { queryKey: ['products'], queryFn: () => fetchProducts(api) };
}

/** Returns every product of the course, inactive ones included. */
export function useProducts(): SyncedQuery<ProductRead[]> {
  const api = useApi();
  return useSyncedQuery({
    ...buildProductsQuery(api),
    fallbackData: NO_ITEMS,
    applyWrite: applyProductWrite,
  });
}
