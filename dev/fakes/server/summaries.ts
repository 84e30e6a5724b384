import type { RouteHandlers } from './handlers';

export class SummaryStore {
  readonly handlers: RouteHandlers = {};
}
