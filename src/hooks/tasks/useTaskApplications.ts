import { useCourse } from '../../context/AccountContext';
import type { ApplicationRecordRead, TaskRead } from '../../types/api';
import { hasSharedMember } from '../../utils/areas/areas';
import { getLocalDate } from '../../utils/dates';
import { findTaskTemplate, isSprayingTask } from '../../utils/tasks/tasks';
import { useApplicationRecords } from '../applications/useApplicationRecords';
import { useToday } from '../common/useNow';
import { useTaskTemplates } from '../taskTemplates/useTaskTemplates';
import { useTaskResources } from './useTaskResources';

interface TaskApplications {
  records: ApplicationRecordRead[];
  /** True for a finished spraying task of today that its assignee has not logged. */
  isRecordMissing: boolean;
}

/** Reads the assignee's latest records, which are also cached for offline use. */
export function useTaskApplications(task: TaskRead, date: string): TaskApplications {
  const { timezone } = useCourse();
  const isToday = date === useToday();
  const { area, machine } = useTaskResources(task, date);
  const isSpraying = isSprayingTask(findTaskTemplate(task.type, useTaskTemplates().data), machine);
  const query = useApplicationRecords({ userId: task.assigneeId ?? undefined });

  // A record that was not logged from a task has no taskId, so its date and area are compared.
  function matchesTask(record: ApplicationRecordRead): boolean {
    if (record.taskId) return record.taskId === task.id;
    return (
      isSpraying &&
      getLocalDate(record.startAt, timezone) === date &&
      (!area || hasSharedMember(area, record.memberAreaIds))
    );
  }

  const records = query.data.filter(matchesTask);
  const isRecordDue = isSpraying && isToday && task.status === 'done';
  return {
    records,
    isRecordMissing: isRecordDue && query.status === 'ready' && records.length === 0,
  };
}
