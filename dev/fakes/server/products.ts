import { randomUUID } from 'expo-crypto';

import type { ProductRead } from '../../../src/types/api';
import { COURSE_ID } from './course';
import { buildPage, getRecord, type RouteHandlers } from './handlers';

export class ProductStore {
  readonly records: ProductRead[] = [];

  readonly handlers: RouteHandlers = {
    'GET /products': () => buildPage(this.records),
    'POST /products': ({ body }) => this.addProduct(body),
    'PATCH /products/{id}': ({ id, body }) => Object.assign(getRecord(this.records, id), body),
  };

  addProduct(fields: Partial<ProductRead> = {}): ProductRead {
    const product: ProductRead = {
      id: randomUUID(),
      courseId: COURSE_ID,
      name: 'Greens fungicide',
      category: 'fungicide',
      manufacturer: 'Example Turf',
      regNumber: '12345-67',
      activeIngredient: 'Azoxystrobin',
      resistanceGroups: [],
      unit: 'L',
      maxRatePerHa: 10,
      labelRateUnit: null,
      reEntryHours: 4,
      regulatorBaseC: null,
      regulatorTargetDegreeDays: null,
      active: true,
      ...fields,
    };
    this.records.push(product);
    return product;
  }
}
