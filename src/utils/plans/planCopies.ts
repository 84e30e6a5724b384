/** Copies tasks between days. */

import { randomUUID } from 'expo-crypto';

import type { PlanRead, TaskRead } from '../../types/api';
import { addLocalDays, combineLocalTime, countMinutesBetween } from '../dates';
import { findLastCut, rotateCutPattern } from '../tasks/mowing';
import { isSameJob } from '../tasks/tasks';
import { assignFreeSlots } from './assignments';
import { buildDayConditions, type DayTasks, type PlanningData } from './daySchedule';
import { UNSTARTED_TASK_FIELDS } from './planUpdates';
import { findUnavailability } from './planWarnings';
import type { EditablePlan } from './stagedUpdates';

export interface DayCopy {
  plan: EditablePlan;
  tasks: TaskRead[];
  /** Source tasks whose job plan already has. */
  skippedCount: number;
  /** Tasks given to someone else, because their assignee is not at work on the target date. */
  reassignedCount: number;
}

interface CopyOptions {
  targets: EditablePlan[];
  sources: DayTasks[];
  /** The number of days from each target to its source; negative for an earlier source. */
  dayOffset: number;
  /** The days before the first of targets, in date order. */
  earlierDays: DayTasks[];
}

function duplicateTask(task: TaskRead, originalTaskId: string | null): TaskRead {
  return {
    ...task,
    ...UNSTARTED_TASK_FIELDS,
    id: randomUUID(),
    aiSuggested: false,
    originalTaskId,
  };
}

function hasJob(day: DayTasks, task: TaskRead): boolean {
  return day.tasks.some((other) => isSameJob(other, task));
}

function copyDay(
  sourceTasks: TaskRead[],
  target: EditablePlan,
  earlierDays: DayTasks[],
  data: PlanningData,
): DayCopy {
  const conditions = buildDayConditions(target.date, data);
  const copies = sourceTasks
    .filter((task) => !hasJob(target, task))
    .map((task) => ({
      ...duplicateTask(task, null),
      ...(task.cutDirection && rotateCutPattern(findLastCut(task, earlierDays) ?? task)),
    }));
  const needsReassignment = ({ assigneeId }: TaskRead): boolean =>
    assigneeId !== null && findUnavailability(assigneeId, conditions) !== null;

  const unchangedTasks = copies.filter((task) => !needsReassignment(task));
  const day = { date: target.date, tasks: [...target.tasks, ...unchangedTasks] };
  const movedTasks = assignFreeSlots(copies.filter(needsReassignment), day, data);
  return {
    plan: target,
    tasks: [...unchangedTasks, ...movedTasks],
    skippedCount: sourceTasks.length - copies.length,
    reassignedCount: movedTasks.filter((task) => task.assigneeId !== null).length,
  };
}

export function copyDays(
  { targets, sources, dayOffset, earlierDays }: CopyOptions,
  data: PlanningData,
): DayCopy[] {
  const cutHistory = [...earlierDays];
  return targets.map((target) => {
    const source = sources.find(({ date }) => date === addLocalDays(target.date, dayOffset));
    const copy = copyDay(source?.tasks ?? [], target, cutHistory, data);
    cutHistory.push({ date: target.date, tasks: [...target.tasks, ...copy.tasks] });
    return copy;
  });
}

/** Returns the last published day of earlierPlans, with the unfinished tasks that target lacks. */
export function findUnfinishedWork(earlierPlans: PlanRead[], target: DayTasks): DayTasks | null {
  const source = earlierPlans.findLast(
    (plan) => plan.status === 'published' && plan.tasks.length > 0,
  );
  const tasks = source?.tasks.filter((task) => task.status !== 'done' && !hasJob(target, task));
  return source && tasks?.length ? { date: source.date, tasks } : null;
}

/** A task that is not blocked may still be finished on its own day, until its planned end. */
export function isOverdue(task: TaskRead, date: string, timezone: string, nowMs: number): boolean {
  const start = combineLocalTime(date, task.start, timezone);
  return task.status === 'blocked' || countMinutesBetween(start, nowMs) >= task.durationMin;
}

/** The copies keep a link to the task as first planned, which an issue may refer to. */
export function carryOverTasks(
  tasks: TaskRead[],
  target: DayTasks,
  data: PlanningData,
): TaskRead[] {
  const copies = tasks.map((task) => duplicateTask(task, task.originalTaskId ?? task.id));
  return assignFreeSlots(copies, target, data);
}
