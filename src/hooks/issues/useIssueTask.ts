import { useCallback } from 'react';

import { useApi } from '../../context/SessionContext';
import { fetchIssueTask } from '../../services/issues';
import type { QueuedWrite } from '../../sync/writes';
import type { IssueRead, IssueTaskRead, UserRead } from '../../types/api';
import { useSyncedQuery } from '../sync/useSyncedQuery';
import { useUsers } from '../users/useUsers';

/** isPublished is unknown until the task has synced. */
type IssueTask = Omit<IssueTaskRead, 'planId' | 'isPublished'> & { isPublished?: boolean };

function buildUnsyncedTask(write: QueuedWrite, users: UserRead[]): IssueTask | null {
  if (write.route !== 'POST /issues/{id}/task' || write.rejection) return null;
  const { id, date, type, start, assigneeId } = write.body;
  if (!id || !date || !type || !start) return null;
  const assigneeName = users.find((user) => user.id === assigneeId)?.name ?? null;
  return { id, date, type, start, assigneeName, status: 'todo' };
}

/** Returns null when the issue has no task that the user may see. */
export function useIssueTask({ id, taskId }: IssueRead): IssueTask | null {
  const api = useApi();
  const users = useUsers().data;
  const applyWrite = useCallback(
    (task: IssueTask | null, write: QueuedWrite) =>
      write.recordId === id ? (buildUnsyncedTask(write, users) ?? task) : task,
    [id, users],
  );
  const query = useSyncedQuery<IssueTask | null>({
    queryKey: ['issues', 'task', id],
    queryFn: () => fetchIssueTask(api, id),
    enabled: taskId !== null,
    staleTime: 0,
    fallbackData: null,
    applyWrite,
  });
  return taskId ? query.data : null;
}
