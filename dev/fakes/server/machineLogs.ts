import type { RouteHandlers } from './handlers';

export class MachineLogStore {
  readonly handlers: RouteHandlers = {};
}
