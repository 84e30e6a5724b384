import type { RouteHandlers } from './handlers';

export class IssueStore {
  readonly handlers: RouteHandlers = {};
}
