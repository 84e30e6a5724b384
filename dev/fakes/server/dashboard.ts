import type { RouteHandlers } from './handlers';

export class DashboardStore {
  readonly handlers: RouteHandlers = {};
}
