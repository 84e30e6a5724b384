import { randomUUID } from 'expo-crypto';

import { buildTaskTemplateCreation, buildTaskTemplateUpdate } from '../../services/taskTemplates';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { TaskTemplateCreate, TaskTemplateRead, TaskTemplateUpdate } from '../../types/api';
import { useWriteQueue } from '../sync/useQueuedWrites';

interface TaskTemplateActions {
  createTemplate: (fields: TaskTemplateCreate) => Promise<void>;
  updateTemplate: (template: TaskTemplateRead, changes: TaskTemplateUpdate) => Promise<void>;
}

export function useTaskTemplateActions(): TaskTemplateActions {
  const queue = useWriteQueue();
  return {
    createTemplate: (fields) => queue.enqueueWrite(buildTaskTemplateCreation(randomUUID(), fields)),
    updateTemplate: (template, changes) =>
      saveRecordEdit(queue, buildTaskTemplateUpdate(template, changes)),
  };
}
