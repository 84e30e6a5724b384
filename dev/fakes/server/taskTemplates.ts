import type { RouteHandlers } from './handlers';

export class TaskTemplateStore {
  readonly handlers: RouteHandlers = {};
}
