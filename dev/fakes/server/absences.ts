import type { RouteHandlers } from './handlers';

export class AbsenceStore {
  readonly handlers: RouteHandlers = {};
}
