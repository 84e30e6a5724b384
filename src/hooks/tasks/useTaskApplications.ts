import { useCourse } from '../../context/AccountContext';
import type { ApplicationRecordRead, TaskRead } from '../../types/api';
import { hasSharedMember } from '../../utils/areas/areas';
import { getLocalDate } from '../../utils/dates';
import { findTaskTemplate, isSprayingTask } from '../../utils/tasks/tasks';
import { useApplicationRecords } from '../applications/useApplicationRecords';
import { useArea } from '../areas/useAreas';
import { useMachines } from '../machines/useMachines';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useTaskTemplates } from '../taskTemplates/useTaskTemplates';

export function useIsSpraying(): (task: TaskRead) => boolean {
  const templates = useTaskTemplates().data;
  const machines = useMachines().data;
  return ({ type, machineId }) =>
    isSprayingTask(
      findTaskTemplate(type, templates),
      machines.find(({ id }) => id === machineId),
    );
}

/** Filters the assignee's latest records, which are also cached for offline use. */
export function useTaskApplications(
  task: TaskRead,
  date: string,
): SyncedQuery<ApplicationRecordRead[]> {
  const { timezone } = useCourse();
  const area = useArea(task.areaId);
  const isSpraying = useIsSpraying();
  const query = useApplicationRecords({ userId: task.assigneeId ?? undefined });

  // A record that was not logged from a task has no taskId, so its date and area are compared.
  function matchesTask(record: ApplicationRecordRead): boolean {
    if (record.taskId) return record.taskId === task.id;
    return (
      isSpraying(task) &&
      getLocalDate(record.startAt, timezone) === date &&
      (!area || hasSharedMember(area, record.memberAreaIds))
    );
  }

  return { ...query, data: query.data.filter(matchesTask) };
}
