import type { RouteHandlers } from './handlers';

export class DraftStore {
  readonly handlers: RouteHandlers = {};
}
