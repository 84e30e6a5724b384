import type { RouteHandlers } from './handlers';

export class AuditEntryStore {
  readonly handlers: RouteHandlers = {};
}
