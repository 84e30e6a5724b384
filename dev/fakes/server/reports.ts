import type { RouteHandlers } from './handlers';

export class ReportStore {
  readonly handlers: RouteHandlers = {};
}
