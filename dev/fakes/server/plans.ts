import type { RouteHandlers } from './handlers';

export class PlanStore {
  readonly handlers: RouteHandlers = {};
}
