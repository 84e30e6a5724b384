import type { RouteHandlers } from './handlers';

export class SpreadsheetStore {
  readonly handlers: RouteHandlers = {};
}
