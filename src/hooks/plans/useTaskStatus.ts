import { useTranslation } from 'react-i18next';

import { buildTaskStatusUpdate } from '../../services/plans';
import type { TaskRead, TaskStatus } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { useWriteQueue } from '../sync/useQueuedWrites';

/** The status 'blocked' requires blockedReason. */
type SetTaskStatus = (
  task: TaskRead,
  status: TaskStatus,
  blockedReason?: string | null,
) => Promise<void>;

export function useTaskStatus(): SetTaskStatus {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  return (task, status, blockedReason) => {
    const update = { status, blockedReason, occurredAt: new Date().toISOString() };
    const summary = joinDetails(getTaskTypeLabel(task.type), t(`taskStatuses.${status}`));
    return queue.enqueueWrite(buildTaskStatusUpdate(task, update, summary));
  };
}
