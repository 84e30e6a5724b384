/**
 * The Plan Editor's warning rules, which the server's scheduler shares.
 * Every time is a number of minutes from the course-local midnight that starts the plan's date.
 */

import { getIsoWeekday, MINUTES_PER_HOUR } from '../dates';
import { sumValues } from '../numbers';
import { MAX_SPRAY_WIND_KPH } from '../weather/weatherHours';

export type Unavailability = 'assigneeInactive' | 'assigneeAbsent' | 'assigneeDayOff';

export type PlanWarning =
  | Unavailability
  | 'assigneeOverlap'
  | 'shiftExceeded'
  | 'missingCertificate'
  | 'machineOutOfService'
  | 'machineOverlap'
  | 'areaRestricted'
  | 'highWind';

export interface ScheduledTask {
  id: string;
  startMinute: number;
  durationMin: number;
  assigneeId: string | null;
  machineId: string | null;
  areaId: string | null;
  isSpraying: boolean;
  maxWindKph: number | null;
  isDone: boolean;
}

export interface Worker {
  /** ISO weekdays. */
  workingDays: number[];
  shiftMinutes: number;
  active: boolean;
  isAbsent: boolean;
  hasCertificate: boolean;
  certificateExpiry: string | null;
}

export interface DayConditions {
  date: string;
  workersById: Record<string, Worker>;
  /** Out of service or deactivated. */
  unavailableMachineIds: string[];
  /** Includes every group that has a restricted member. */
  restrictionEndMinuteByAreaId: Record<string, number>;
  windKphByHour: Record<number, number>;
}

export function getEndMinute(task: ScheduledTask): number {
  return task.startMinute + task.durationMin;
}

/** A task that is done no longer occupies its assignee or its machine. */
function hasOverlap(task: ScheduledTask, otherTasks: ScheduledTask[]): boolean {
  return otherTasks.some(
    (other) =>
      !other.isDone &&
      other.startMinute < getEndMinute(task) &&
      task.startMinute < getEndMinute(other),
  );
}

export function findUnavailability(
  userId: string,
  conditions: DayConditions,
): Unavailability | null {
  const worker = conditions.workersById[userId];
  if (!worker?.active) return 'assigneeInactive';
  if (worker.isAbsent) return 'assigneeAbsent';
  return worker.workingDays.includes(getIsoWeekday(conditions.date)) ? null : 'assigneeDayOff';
}

function hasValidCertificate(worker: Worker, date: string): boolean {
  return worker.hasCertificate && date <= (worker.certificateExpiry ?? date);
}

function listAssigneeWarnings(
  task: ScheduledTask,
  otherTasks: ScheduledTask[],
  conditions: DayConditions,
): PlanWarning[] {
  const worker = task.assigneeId && conditions.workersById[task.assigneeId];
  if (!task.assigneeId || !worker) return [];
  const assigneeTasks = otherTasks.filter((other) => other.assigneeId === task.assigneeId);
  const earlierTasks = assigneeTasks.filter((other) => other.startMinute <= task.startMinute);
  const earlierMinutes = sumValues(earlierTasks.map((other) => other.durationMin));
  const unavailability = findUnavailability(task.assigneeId, conditions);

  const warnings: PlanWarning[] = unavailability ? [unavailability] : [];
  if (hasOverlap(task, assigneeTasks)) warnings.push('assigneeOverlap');
  if (earlierMinutes + task.durationMin > worker.shiftMinutes) warnings.push('shiftExceeded');
  if (task.isSpraying && !hasValidCertificate(worker, conditions.date)) {
    warnings.push('missingCertificate');
  }
  return warnings;
}

export function listMachineWarnings(
  task: ScheduledTask,
  otherTasks: ScheduledTask[],
  conditions: DayConditions,
): PlanWarning[] {
  if (!task.machineId) return [];
  const machineTasks = otherTasks.filter((other) => other.machineId === task.machineId);
  const warnings: PlanWarning[] = [];
  if (conditions.unavailableMachineIds.includes(task.machineId)) {
    warnings.push('machineOutOfService');
  }
  if (hasOverlap(task, machineTasks)) warnings.push('machineOverlap');
  return warnings;
}

function isAreaRestricted(task: ScheduledTask, conditions: DayConditions): boolean {
  if (!task.areaId) return false;
  return task.startMinute < (conditions.restrictionEndMinuteByAreaId[task.areaId] ?? 0);
}

function exceedsWindLimit(task: ScheduledTask, conditions: DayConditions): boolean {
  const limitKph = task.maxWindKph ?? (task.isSpraying ? MAX_SPRAY_WIND_KPH : null);
  if (limitKph === null) return false;
  const endHour = Math.ceil(getEndMinute(task) / MINUTES_PER_HOUR);
  for (let hour = Math.floor(task.startMinute / MINUTES_PER_HOUR); hour < endHour; hour++) {
    if ((conditions.windKphByHour[hour] ?? 0) > limitKph) return true;
  }
  return false;
}

/** Returns the warnings of task, which may or may not be one of dayTasks. */
export function listTaskWarnings(
  task: ScheduledTask,
  dayTasks: ScheduledTask[],
  conditions: DayConditions,
): PlanWarning[] {
  if (task.isDone) return [];
  const otherTasks = dayTasks.filter((other) => other.id !== task.id);
  const warnings = [
    ...listAssigneeWarnings(task, otherTasks, conditions),
    ...listMachineWarnings(task, otherTasks, conditions),
  ];
  if (isAreaRestricted(task, conditions)) warnings.push('areaRestricted');
  if (exceedsWindLimit(task, conditions)) warnings.push('highWind');
  return warnings;
}
