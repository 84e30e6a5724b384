import type { RouteHandlers } from './handlers';

export class MeasurementStore {
  readonly handlers: RouteHandlers = {};
}
