import { object, string } from 'yup';

import { i18n } from '../../i18n';
import type { TaskRead } from '../../types/api';
import { updateRecord } from '../records';
import { proposeAssignment } from './assignments';
import { indexWarnings, type PlanningData } from './daySchedule';
import type { PlanWarning } from './planWarnings';
import type { EditablePlan, PlanEdit } from './stagedUpdates';

export interface AbsenceFormValues {
  userId: string | null;
  startDate: string;
  endDate: string;
  /** The manager's own choices, which replace the proposals. Null is nobody. */
  assigneeIdsByTaskId: Record<string, string | null>;
}

/** The absent user's unfinished tasks on one day, with their new assignees and start times. */
export interface Reassignment {
  plan: EditablePlan;
  tasks: TaskRead[];
  warningsByTaskId: Map<string, PlanWarning[]>;
}

export const ABSENCE_SCHEMA = object({
  userId: string().required(),
  endDate: string()
    .required()
    .test(
      'order',
      () => i18n.t('absences.endBeforeStart'),
      (endDate, { parent }) => endDate >= parent.startDate,
    ),
});

function reassignDay(
  plan: EditablePlan,
  values: AbsenceFormValues,
  data: PlanningData,
): Reassignment {
  const otherUsers = data.users.filter(({ id }) => id !== values.userId);
  const day = { date: plan.date, tasks: plan.tasks };
  const tasks: TaskRead[] = [];
  for (const task of plan.tasks) {
    if (task.assigneeId !== values.userId || task.status === 'done') continue;
    const chosenId = values.assigneeIdsByTaskId[task.id];
    const proposal = proposeAssignment(task, day, { ...data, users: otherUsers });
    const usesProposal = proposal && (chosenId === undefined || chosenId === proposal.assigneeId);
    const changes = usesProposal
      ? { assigneeId: proposal.assigneeId, start: proposal.start }
      : { assigneeId: chosenId ?? null };
    day.tasks = updateRecord(day.tasks, task.id, changes);
    tasks.push({ ...task, ...changes });
  }
  return { plan, tasks, warningsByTaskId: indexWarnings(day, data) };
}

export function listReassignments(
  values: AbsenceFormValues,
  plans: EditablePlan[],
  data: PlanningData,
): Reassignment[] {
  if (values.userId === null) return [];
  return plans
    .filter(({ date }) => values.startDate <= date && date <= values.endDate)
    .map((plan) => reassignDay(plan, values, data))
    .filter(({ tasks }) => tasks.length > 0);
}

/** A published plan cannot have an unassigned task, so a task that nobody takes is removed. */
export function buildReassignmentEdit({ plan, tasks }: Reassignment): PlanEdit {
  const isRemoved = (task: TaskRead): boolean => plan.status === 'published' && !task.assigneeId;
  const upsertTasks = tasks
    .filter((task) => !isRemoved(task))
    .map(({ id, assigneeId, start }) => ({ id, assigneeId, start }));
  return {
    plan,
    update: { upsertTasks, removeTaskIds: tasks.filter(isRemoved).map(({ id }) => id) },
  };
}
