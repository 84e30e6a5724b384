import { randomUUID } from 'expo-crypto';

import { buildProductCreation, buildProductUpdate } from '../../services/products';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { ProductCreate, ProductRead, ProductUpdate } from '../../types/api';
import { useWriteQueue } from '../sync/useQueuedWrites';

interface ProductActions {
  createProduct: (fields: ProductCreate) => Promise<void>;
  updateProduct: (product: ProductRead, changes: ProductUpdate) => Promise<void>;
}

export function useProductActions(): ProductActions {
  const queue = useWriteQueue();
  return {
    createProduct: (fields) => queue.enqueueWrite(buildProductCreation(randomUUID(), fields)),
    updateProduct: (product, changes) =>
      saveRecordEdit(queue, buildProductUpdate(product, changes)),
  };
}
