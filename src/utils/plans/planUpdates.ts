/** Applies edits to plans as the server will, so that they show before they have synced. */

import type {
  PlanRead,
  PlanScope,
  SuggestionRead,
  TaskRead,
  TaskStatusUpdate,
  TaskUpsert,
  PlanUpdate,
} from '../../types/api';
import { DAYS_PER_WEEK, listLocalDates } from '../dates';
import { indexById } from '../records';
import { derivePlanId } from './planIds';

export const UNSTARTED_TASK_FIELDS = {
  status: 'todo',
  blockedReason: null,
  startedAt: null,
  finishedAt: null,
} as const;

/** A task that is about to be saved. Saving links it to its issueId. */
export type NewTask = TaskRead & Pick<TaskUpsert, 'issueId'>;

type NewTaskFields = TaskUpsert & Pick<TaskRead, 'id' | 'type' | 'start' | 'durationMin'>;

export function listCoveredDates(scope: PlanScope, firstDate: string): string[] {
  return listLocalDates(firstDate, scope === 'week' ? DAYS_PER_WEEK : 1);
}

export function buildEmptyPlan(courseId: string, scope: PlanScope, date: string): PlanRead {
  return {
    id: derivePlanId(courseId, scope, date),
    courseId,
    date,
    scope,
    status: 'draft',
    revision: 0,
    publishedAt: null,
    notice: '',
    tasks: [],
    days: [],
  };
}

/** Returns the task that the server stores for a new task's fields. */
export function buildTask(planId: string, fields: NewTaskFields): NewTask {
  return {
    areaId: null,
    assigneeId: null,
    machineId: null,
    notes: '',
    cutDirection: null,
    cutHeightMm: null,
    cleanupPass: null,
    aiSuggested: false,
    originalTaskId: null,
    ...fields,
    ...UNSTARTED_TASK_FIELDS,
    planId,
  };
}

export function buildSuggestedTask({ planId, date, reason, ...fields }: SuggestionRead): NewTask {
  return buildTask(planId, fields);
}

/** Leaves out the task's progress, which a plan edit never changes. */
export function buildTaskUpsert(task: NewTask): TaskUpsert {
  const { planId, status, blockedReason, startedAt, finishedAt, ...plannedFields } = task;
  return plannedFields;
}

function isNewTask(upsert: TaskUpsert): upsert is NewTaskFields {
  return Boolean(upsert.id && upsert.type && upsert.start && upsert.durationMin);
}

/** The tasks of the result are sorted by start time. */
export function applyPlanUpdate(plan: PlanRead, update: PlanUpdate): PlanRead {
  const tasksById = indexById(plan.tasks);
  for (const upsert of update.upsertTasks ?? []) {
    const storedTask = tasksById.get(upsert.id ?? '');
    if (storedTask) tasksById.set(storedTask.id, { ...storedTask, ...upsert });
    else if (isNewTask(upsert)) tasksById.set(upsert.id, buildTask(plan.id, upsert));
  }
  update.removeTaskIds?.forEach((taskId) => tasksById.delete(taskId));
  const tasks = [...tasksById.values()].sort((first, second) =>
    first.start.localeCompare(second.start),
  );
  return { ...plan, tasks, notice: update.notice ?? plan.notice };
}

/** Moving back to an earlier status clears the later timestamps, which undoes a wrong tap. */
export function applyTaskStatus(task: TaskRead, update: TaskStatusUpdate): TaskRead {
  const { status, blockedReason = null, occurredAt = null } = update;
  const startedAt = status === 'inProgress' ? (task.startedAt ?? occurredAt) : task.startedAt;
  return {
    ...task,
    status,
    blockedReason: status === 'blocked' ? blockedReason : null,
    startedAt: status === 'todo' ? null : startedAt,
    finishedAt: status === 'done' ? occurredAt : null,
  };
}
