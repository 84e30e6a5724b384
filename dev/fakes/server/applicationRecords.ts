import type { RouteHandlers } from './handlers';

export class ApplicationRecordStore {
  readonly handlers: RouteHandlers = {};
}
