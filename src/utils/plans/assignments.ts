/** Proposes who takes a task, when, and on which machine. */

import type { MachineCategory, TaskRead } from '../../types/api';
import { buildLocalTime, getMinuteOfDay } from '../dates';
import { sortByName } from '../search';
import {
  buildDayConditions,
  buildScheduledTask,
  type DayTasks,
  type PlanningData,
} from './daySchedule';
import {
  getEndMinute,
  listMachineWarnings,
  listTaskWarnings,
  type PlanWarning,
  type ScheduledTask,
} from './planWarnings';
import { isAvailableForTasks, listWorkloads, type Workload } from './workload';

/** The warnings that a change of assignee or start time is expected to avoid. */
const AVOIDABLE_WARNINGS: PlanWarning[] = ['assigneeOverlap', 'shiftExceeded', 'machineOverlap'];

interface Assignment {
  assigneeId: string;
  start: string;
  /** True when nobody has time for the task, so that the assignee is overbooked. */
  hasConflict: boolean;
}

function excludeTask(day: DayTasks, task: TaskRead): DayTasks {
  return { date: day.date, tasks: day.tasks.filter(({ id }) => id !== task.id) };
}

/** Returns the task's own assignee first, and then the others by ascending workload. */
function listCandidates(task: TaskRead, day: DayTasks, data: PlanningData): Workload[] {
  const getRank = ({ user, plannedMinutes }: Workload): number =>
    user.id === task.assigneeId ? -1 : plannedMinutes;
  return listWorkloads(day, data)
    .filter(isAvailableForTasks)
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the planned start, and then each later minute at which another task ends. */
function listStartMinutes(task: ScheduledTask, otherTasks: ScheduledTask[]): number[] {
  const laterMinutes = otherTasks.map(getEndMinute).filter((minute) => minute > task.startMinute);
  return [...new Set([task.startMinute, ...laterMinutes])].sort((first, second) => first - second);
}

/** Returns the earliest free slot, or null if nobody at work on day may do task. */
export function proposeAssignment(
  task: TaskRead,
  day: DayTasks,
  data: PlanningData,
): Assignment | null {
  const remainingDay = excludeTask(day, task);
  const conditions = buildDayConditions(day.date, data);
  const otherTasks = remainingDay.tasks.map((other) => buildScheduledTask(other, data));
  const scheduledTask = buildScheduledTask(task, data);
  const listWarnings = (assigneeId: string, startMinute: number): PlanWarning[] =>
    listTaskWarnings({ ...scheduledTask, assigneeId, startMinute }, otherTasks, conditions);

  const qualifiedUsers = listCandidates(task, remainingDay, data)
    .map(({ user }) => user)
    .filter(
      ({ id }) => !listWarnings(id, scheduledTask.startMinute).includes('missingCertificate'),
    );

  for (const earliestMinute of listStartMinutes(scheduledTask, otherTasks)) {
    for (const user of qualifiedUsers) {
      const startMinute = Math.max(earliestMinute, getMinuteOfDay(user.shiftStart));
      const isFree =
        startMinute + task.durationMin <= getMinuteOfDay(user.shiftEnd) &&
        !listWarnings(user.id, startMinute).some((code) => AVOIDABLE_WARNINGS.includes(code));
      if (isFree)
        return { assigneeId: user.id, start: buildLocalTime(startMinute), hasConflict: false };
    }
  }
  const [firstUser] = qualifiedUsers;
  return firstUser ? { assigneeId: firstUser.id, start: task.start, hasConflict: true } : null;
}

/** Gives each of tasks a free slot in day, or no assignee when nobody has time for it. */
export function assignFreeSlots(tasks: TaskRead[], day: DayTasks, data: PlanningData): TaskRead[] {
  const assignedTasks: TaskRead[] = [];
  for (const task of tasks) {
    const currentDay = { date: day.date, tasks: [...day.tasks, ...assignedTasks] };
    const assignment = proposeAssignment(task, currentDay, data);
    assignedTasks.push(
      assignment && !assignment.hasConflict
        ? { ...task, assigneeId: assignment.assigneeId, start: assignment.start }
        : { ...task, assigneeId: null },
    );
  }
  return assignedTasks;
}

/** Returns a working machine of category that no other task uses during task. */
export function findFreeMachineId(
  category: MachineCategory,
  task: TaskRead,
  day: DayTasks,
  data: PlanningData,
): string | null {
  const conditions = buildDayConditions(day.date, data);
  const otherTasks = excludeTask(day, task).tasks.map((other) => buildScheduledTask(other, data));
  const scheduledTask = buildScheduledTask(task, data);
  const isFree = (machineId: string): boolean =>
    listMachineWarnings({ ...scheduledTask, machineId }, otherTasks, conditions).length === 0;
  const machines = sortByName(data.machines).filter((machine) => machine.category === category);
  return machines.find(({ id }) => isFree(id))?.id ?? null;
}
