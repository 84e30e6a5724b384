/** Edits of a published plan are staged on the phone, and sent together as one revision. */

import type { PlanRead, PlanScope, PlanUpdate, TaskUpsert } from '../../types/api';
import { indexById, pickChangedFields } from '../records';
import { applyPlanUpdate, buildEmptyPlan } from './planUpdates';

/** A day plan as the editor shows it, with stagedUpdate applied. */
export interface EditablePlan extends PlanRead {
  /** Undefined until the date has a plan on the server or in the write queue. */
  savedPlan: PlanRead | undefined;
  stagedUpdate: PlanUpdate;
}

/** The day, or the seven days of the week, that the editor shows. */
export interface PlanRange {
  scope: PlanScope;
  startDate: string;
  plans: EditablePlan[];
}

export interface PlanEdit {
  plan: EditablePlan;
  update: PlanUpdate;
}

export type PlanState = 'empty' | 'draft' | 'published' | 'changed';

export function buildEditablePlan(
  courseId: string,
  date: string,
  savedPlan: PlanRead | undefined,
  stagedUpdate: PlanUpdate = {},
): EditablePlan {
  const plan = savedPlan ?? buildEmptyPlan(courseId, 'day', date);
  return { ...applyPlanUpdate(plan, stagedUpdate), savedPlan, stagedUpdate };
}

export function listUpdatedTaskIds({ upsertTasks = [], removeTaskIds = [] }: PlanUpdate): string[] {
  return [...upsertTasks.flatMap(({ id }) => id ?? []), ...removeTaskIds];
}

export function countChanges(update: PlanUpdate): number {
  return listUpdatedTaskIds(update).length + (typeof update.notice === 'string' ? 1 : 0);
}

export function getPlanState(plan: EditablePlan): PlanState {
  if (plan.status === 'draft') return plan.tasks.length > 0 || plan.notice ? 'draft' : 'empty';
  return countChanges(plan.stagedUpdate) > 0 ? 'changed' : 'published';
}

export function isTaskStaged(plan: EditablePlan, taskId: string): boolean {
  return listUpdatedTaskIds(plan.stagedUpdate).includes(taskId);
}

/** Returns one update with the effect of first followed by second. */
export function mergePlanUpdates(first: PlanUpdate, second: PlanUpdate): PlanUpdate {
  const removeTaskIds = [...(first.removeTaskIds ?? []), ...(second.removeTaskIds ?? [])];
  const upsertsById = new Map<string | undefined, TaskUpsert>();
  for (const upsert of [...(first.upsertTasks ?? []), ...(second.upsertTasks ?? [])]) {
    upsertsById.set(upsert.id, { ...upsertsById.get(upsert.id), ...upsert });
  }
  removeTaskIds.forEach((taskId) => upsertsById.delete(taskId));
  return {
    upsertTasks: [...upsertsById.values()],
    removeTaskIds,
    notice: second.notice ?? first.notice,
  };
}

/** Keeps only what differs from plan, so that the update overwrites no other manager's fields. */
export function pickPlanChanges(plan: PlanRead, update: PlanUpdate): PlanUpdate {
  const tasksById = indexById(plan.tasks);
  const upsertTasks = update.upsertTasks?.flatMap((upsert) => {
    const changes = pickChangedFields(tasksById.get(upsert.id ?? '') ?? {}, upsert);
    return Object.keys(changes).length > 0 ? [{ ...changes, id: upsert.id }] : [];
  });
  return {
    upsertTasks,
    removeTaskIds: update.removeTaskIds?.filter((taskId) => tasksById.has(taskId)),
    notice: update.notice === plan.notice ? undefined : update.notice,
  };
}
