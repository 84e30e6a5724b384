import type { RouteHandlers } from './handlers';

export class MediaStore {
  readonly keys: string[] = [];

  readonly handlers: RouteHandlers = {
    'POST /media': ({ formData }) => {
      const key = String(formData?.getAll('id')[0]);
      this.keys.push(key);
      return { key, width: 1536, height: 2048 };
    },
  };
}
