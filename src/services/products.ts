import type { Write } from '../sync/writes';
import type { ProductCreate, ProductRead, ProductUpdate } from '../types/api';
import type { ApiClient } from './apiClient';

export async function fetchProducts(api: ApiClient): Promise<ProductRead[]> {
  return (await api.sendRequest('GET /products')).items;
}

export function buildProductCreation(id: string, fields: ProductCreate): Write {
  return { route: 'POST /products', recordId: id, body: { ...fields, id }, summary: fields.name };
}

export function buildProductUpdate(product: ProductRead, changes: ProductUpdate): Write {
  return {
    route: 'PATCH /products/{id}',
    recordId: product.id,
    body: changes,
    summary: product.name,
  };
}
