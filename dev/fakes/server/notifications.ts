import type { RouteHandlers } from './handlers';

export class NotificationStore {
  readonly handlers: RouteHandlers = {};
}
