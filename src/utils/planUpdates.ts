/** Applies edits to plans as the server will, so that they show before they have synced. */

import type {
  PlanRead,
  PlanScope,
  TaskRead,
  TaskStatusUpdate,
  TaskUpsert,
  PlanUpdate,
} from '../types/api';
import { DAYS_PER_WEEK, listLocalDates } from './dates';
import { derivePlanId } from './planIds';
import { indexById } from './records';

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

/** Returns null for the partial upsert of a task that no longer exists. */
function buildNewTask(planId: string, upsert: TaskUpsert): TaskRead | null {
  const { id, type, start, durationMin } = upsert;
  if (!id || !type || !start || !durationMin) return null;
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
    ...upsert,
    id,
    planId,
    type,
    start,
    durationMin,
    status: 'todo',
    blockedReason: null,
    startedAt: null,
    finishedAt: null,
  };
}

/** The tasks of the result are sorted by start time. */
export function applyPlanUpdate(plan: PlanRead, update: PlanUpdate): PlanRead {
  const tasksById = indexById(plan.tasks);
  for (const upsert of update.upsertTasks ?? []) {
    const storedTask = tasksById.get(upsert.id ?? '');
    const task = storedTask ? { ...storedTask, ...upsert } : buildNewTask(plan.id, upsert);
    if (task) tasksById.set(task.id, task);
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
