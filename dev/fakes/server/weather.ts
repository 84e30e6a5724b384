import type { RouteHandlers } from './handlers';

export class WeatherStore {
  readonly handlers: RouteHandlers = {};
}
