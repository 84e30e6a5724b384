import type { Write } from '../sync/writes';
import type { TaskTemplateCreate, TaskTemplateRead, TaskTemplateUpdate } from '../types/api';
import { getTaskTypeLabel } from '../utils/tasks/tasks';
import type { ApiClient } from './apiClient';

export async function fetchTaskTemplates(api: ApiClient): Promise<TaskTemplateRead[]> {
  return (await api.sendRequest('GET /task-templates')).items;
}

export function buildTaskTemplateCreation(id: string, fields: TaskTemplateCreate): Write {
  return {
    route: 'POST /task-templates',
    recordId: id,
    body: { ...fields, id },
    summary: fields.name,
  };
}

export function buildTaskTemplateUpdate(
  template: TaskTemplateRead,
  changes: TaskTemplateUpdate,
): Write {
  return {
    route: 'PATCH /task-templates/{id}',
    recordId: template.id,
    body: changes,
    summary: getTaskTypeLabel(changes.name ?? template.name),
  };
}
