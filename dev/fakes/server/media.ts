import type { RouteHandlers } from './handlers';

export class MediaStore {
  readonly handlers: RouteHandlers = {};
}
