import type { RouteHandlers } from './handlers';

export class ProductStore {
  readonly handlers: RouteHandlers = {};
}
