import type { RouteHandlers } from './handlers';

export class TimeEntryStore {
  readonly handlers: RouteHandlers = {};
}
