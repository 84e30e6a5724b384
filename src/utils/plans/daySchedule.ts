/** Converts the API's records to the input of the warning rules. */

import type {
  AbsenceRead,
  AreaRead,
  MachineRead,
  PlanRead,
  RestrictionRead,
  TaskRead,
  TaskTemplateRead,
  UserRead,
} from '../../types/api';
import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getMinuteOfDay,
  MINUTES_PER_DAY,
} from '../dates';
import { groupItems } from '../lists';
import { findTaskTemplate, isSprayingTask } from '../tasks/tasks';
import { getShiftMinutes } from '../users/users';
import type { LocalWeatherHour } from '../weather/weatherHours';
import { isUserAbsent } from './absences';
import {
  listTaskWarnings,
  type DayConditions,
  type PlanWarning,
  type ScheduledTask,
  type Worker,
} from './planWarnings';

/** Everything about the course that planning depends on. */
export interface PlanningData {
  timezone: string;
  today: string;
  users: UserRead[];
  areas: AreaRead[];
  machines: MachineRead[];
  templates: TaskTemplateRead[];
  absences: AbsenceRead[];
  restrictions: RestrictionRead[];
  weatherHours: LocalWeatherHour[];
}

export type DayTasks = Pick<PlanRead, 'date' | 'tasks'>;

type TaskReferences = Partial<Pick<TaskRead, 'assigneeId' | 'areaId' | 'machineId'>>;

export function getTaskNames(
  task: TaskReferences,
  data: PlanningData,
): Record<'assigneeName' | 'areaName' | 'machineName', string | undefined> {
  return {
    assigneeName: data.users.find(({ id }) => id === task.assigneeId)?.name,
    areaName: data.areas.find(({ id }) => id === task.areaId)?.name,
    machineName: data.machines.find(({ id }) => id === task.machineId)?.name,
  };
}

function buildWorker(user: UserRead, date: string, absences: AbsenceRead[]): Worker {
  return {
    workingDays: user.workingDays,
    shiftMinutes: getShiftMinutes(user),
    active: user.active,
    isAbsent: isUserAbsent(absences, user.id, date),
    hasCertificate: Boolean(user.sprayCertNo),
    certificateExpiry: user.sprayCertExpiry,
  };
}

/** The result is negative before date, and exceeds MINUTES_PER_DAY after it. */
function getMinuteOfDate(instant: string, date: string, timezone: string): number {
  const dayOffset = countDaysBetween(date, getLocalDate(instant, timezone));
  return dayOffset * MINUTES_PER_DAY + getMinuteOfDay(getLocalTime(instant, timezone));
}

function indexRestrictionEnds(date: string, data: PlanningData): Record<string, number> {
  const endMinutes: Record<string, number> = {};
  for (const { restrictedUntil, restrictedAreaIds } of data.restrictions) {
    const endMinute = getMinuteOfDate(restrictedUntil, date, data.timezone);
    for (const areaId of restrictedAreaIds) {
      endMinutes[areaId] = Math.max(endMinutes[areaId] ?? 0, endMinute);
    }
  }
  return endMinutes;
}

function indexWindSpeeds(date: string, data: PlanningData): Record<number, number> {
  const hours = data.weatherHours.filter((hour) => hour.date === date);
  return Object.fromEntries(hours.map(({ hourOfDay, windKph }) => [hourOfDay, windKph ?? 0]));
}

export function buildDayConditions(date: string, data: PlanningData): DayConditions {
  return {
    date,
    workersById: Object.fromEntries(
      data.users.map((user) => [user.id, buildWorker(user, date, data.absences)]),
    ),
    unavailableMachineIds: data.machines
      .filter((machine) => machine.outOfService || !machine.active)
      .map(({ id }) => id),
    restrictionEndMinuteByAreaId: indexRestrictionEnds(date, data),
    windKphByHour: indexWindSpeeds(date, data),
  };
}

export function buildScheduledTask(task: TaskRead, data: PlanningData): ScheduledTask {
  const template = findTaskTemplate(task.type, data.templates);
  const machine = data.machines.find(({ id }) => id === task.machineId);
  return {
    id: task.id,
    startMinute: getMinuteOfDay(task.start),
    durationMin: task.durationMin,
    assigneeId: task.assigneeId,
    machineId: task.machineId,
    areaId: task.areaId,
    isSpraying: isSprayingTask(template, machine),
    maxWindKph: template?.maxWindKph ?? null,
    isDone: task.status === 'done',
  };
}

/** Returns the warnings by task id. A task without warnings, or on a past day, has no entry. */
export function indexWarnings(day: DayTasks, data: PlanningData): Map<string, PlanWarning[]> {
  if (day.date < data.today) return new Map();
  const conditions = buildDayConditions(day.date, data);
  const tasks = day.tasks.map((task) => buildScheduledTask(task, data));
  const tasksByAssigneeId = groupItems(tasks, (task) => task.assigneeId);
  const tasksByMachineId = groupItems(tasks, (task) => task.machineId);
  const warningsByTaskId = new Map<string, PlanWarning[]>();
  for (const task of tasks) {
    // Only tasks with the same assignee or machine can conflict.
    const relatedTasks = new Set([
      ...((task.assigneeId && tasksByAssigneeId.get(task.assigneeId)) || []),
      ...((task.machineId && tasksByMachineId.get(task.machineId)) || []),
    ]);
    const warnings = listTaskWarnings(task, [...relatedTasks], conditions);
    if (warnings.length > 0) warningsByTaskId.set(task.id, warnings);
  }
  return warningsByTaskId;
}
