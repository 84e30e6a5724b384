import { randomUUID } from 'expo-crypto';

import type { TaskTemplateRead } from '../../../src/types/api';
import { DEFAULT_TEMPLATE_FIELDS } from '../../../src/utils/tasks/taskTemplates';
import { buildPage, getRecord, type RouteHandlers } from './handlers';

export class TaskTemplateStore {
  readonly records: TaskTemplateRead[] = [];

  readonly handlers: RouteHandlers = {
    'GET /task-templates': () => buildPage(this.records),
    'POST /task-templates': ({ body }) => this.addTemplate(body),
    'PATCH /task-templates/{id}': ({ id, body }) => Object.assign(getRecord(this.records, id), body),
  };

  addTemplate(fields: Partial<TaskTemplateRead> = {}): TaskTemplateRead {
    const template = { ...DEFAULT_TEMPLATE_FIELDS, id: randomUUID(), name: 'Mow greens', ...fields };
    this.records.push(template);
    return template;
  }
}
