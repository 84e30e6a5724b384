import type { RouteHandlers } from './handlers';

export class AreaStore {
  readonly handlers: RouteHandlers = {};
}
