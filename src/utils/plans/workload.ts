import type { TaskRead, UserRead } from '../../types/api';
import { groupItems } from '../lists';
import { sumValues } from '../numbers';
import { sortByName } from '../search';
import { getShiftMinutes } from '../users/users';
import { buildDayConditions, type DayTasks, type PlanningData } from './daySchedule';
import { findUnavailability, type Unavailability } from './planWarnings';

/** One user's part of a day. */
export interface Workload {
  user: UserRead;
  tasks: TaskRead[];
  plannedMinutes: number;
  shiftMinutes: number;
  unavailability: Unavailability | null;
}

export function sumDurations(tasks: { durationMin: number }[]): number {
  return sumValues(tasks.map((task) => task.durationMin));
}

export function listUnassignedTasks(day: Pick<DayTasks, 'tasks'>): TaskRead[] {
  return day.tasks.filter((task) => task.assigneeId === null);
}

export function countAssignees(tasks: TaskRead[]): number {
  return new Set(tasks.flatMap((task) => task.assigneeId ?? [])).size;
}

/** Returns the workload of every user, sorted by name. */
export function listWorkloads(day: DayTasks, data: PlanningData): Workload[] {
  const conditions = buildDayConditions(day.date, data);
  const tasksByAssigneeId = groupItems(day.tasks, (task) => task.assigneeId);
  return sortByName(data.users).map((user) => {
    const tasks = tasksByAssigneeId.get(user.id) ?? [];
    return {
      user,
      tasks,
      plannedMinutes: sumDurations(tasks),
      shiftMinutes: getShiftMinutes(user),
      unavailability: findUnavailability(user.id, conditions),
    };
  });
}

/** A manager counts as labour only on a day on which they have a task. */
export function isAvailableForTasks({ user, tasks, unavailability }: Workload): boolean {
  return unavailability === null && (user.role === 'crew' || tasks.length > 0);
}

export function sumAvailableMinutes(workloads: Workload[]): number {
  return sumValues(workloads.filter(isAvailableForTasks).map(({ shiftMinutes }) => shiftMinutes));
}
