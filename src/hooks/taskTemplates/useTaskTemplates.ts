import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchTaskTemplates } from '../../services/taskTemplates';
import type { QueuedWrite } from '../../sync/writes';
import type { TaskTemplateRead } from '../../types/api';
import { insertRecord, updateRecord } from '../../utils/records';
import { DEFAULT_TEMPLATE_FIELDS } from '../../utils/tasks/taskTemplates';
import {
  NO_ITEMS,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';

function applyTemplateWrite(templates: TaskTemplateRead[], write: QueuedWrite): TaskTemplateRead[] {
  switch (write.route) {
    case 'POST /task-templates':
      return insertRecord(templates, {
        ...DEFAULT_TEMPLATE_FIELDS,
        ...write.body,
        id: write.recordId,
      });
    case 'PATCH /task-templates/{id}':
      return updateRecord(templates, write.recordId, write.body);
    default:
      return templates;
  }
}

export function buildTaskTemplatesQuery(api: ApiClient): QueryDefinition<TaskTemplateRead[]> {
  return { queryKey: ['task-templates'], queryFn: () => fetchTaskTemplates(api) };
}

/** Returns every task template of the course, inactive ones included. */
export function useTaskTemplates(): SyncedQuery<TaskTemplateRead[]> {
  const api = useApi();
  return useSyncedQuery({
    ...buildTaskTemplatesQuery(api),
    fallbackData: NO_ITEMS,
    applyWrite: applyTemplateWrite,
  });
}
