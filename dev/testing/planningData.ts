import type { TaskRead, UserRead } from '../../src/types/api';
import type { PlanningData } from '../../src/utils/plans/daySchedule';
import { AccountStore } from '../fakes/server/accounts';
import { PlanStore } from '../fakes/server/plans';
import { TODAY } from './clock';

/** Returns a crew member who works every day from 05:30 to 13:30, and whose id is their name. */
export function buildCrewMember(name: string, fields: Partial<UserRead> = {}): UserRead {
  return new AccountStore().addUser({ id: name, name, ...fields });
}

/** The default is an unassigned "Mow greens" from 06:00 to 07:00. */
export function buildPlannedTask(fields: Partial<TaskRead> = {}): TaskRead {
  return new PlanStore().addTask({ start: '06:00', durationMin: 60, ...fields });
}

export function buildPlanningData(fields: Partial<PlanningData> = {}): PlanningData {
  return {
    timezone: 'America/New_York',
    today: TODAY,
    users: [buildCrewMember('maria'), buildCrewMember('tom')],
    areas: [],
    machines: [],
    templates: [],
    absences: [],
    restrictions: [],
    weatherHours: [],
    ...fields,
  };
}
