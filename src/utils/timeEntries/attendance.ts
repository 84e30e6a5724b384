import type { AbsenceRead, TimeEntryRead, UserRead } from '../../types/api';
import { getIsoWeekday } from '../dates';
import { isUserAbsent } from '../plans/absences';
import { sortByName } from '../search';

interface AttendanceRecords {
  date: string;
  users: UserRead[];
  absences: AbsenceRead[];
  /** The shifts in progress, which may have begun before date. */
  openEntries: TimeEntryRead[];
  /** Every shift that began on date. */
  dayEntries: TimeEntryRead[];
}

export interface CrewAttendance {
  /** The crew due at work, plus anyone else who is clocked in, as on the Dashboard. */
  expectedCount: number;
  openEntries: TimeEntryRead[];
  closedEntries: TimeEntryRead[];
  /** The crew due at work who have no shift yet. */
  missingUsers: UserRead[];
}

function sortByUserName(entries: TimeEntryRead[]): TimeEntryRead[] {
  return [...entries].sort((first, second) => first.userName.localeCompare(second.userName));
}

export function summarizeAttendance({
  date,
  users,
  absences,
  openEntries,
  dayEntries,
}: AttendanceRecords): CrewAttendance {
  const scheduledUsers = users.filter(
    ({ id, active, invitationPending, role, workingDays }) =>
      active &&
      !invitationPending &&
      role === 'crew' &&
      workingDays.includes(getIsoWeekday(date)) &&
      !isUserAbsent(absences, id, date),
  );
  const presentIds = openEntries.map(({ userId }) => userId);
  const arrivedIds = new Set([...presentIds, ...dayEntries.map(({ userId }) => userId)]);
  return {
    expectedCount: new Set([...scheduledUsers.map(({ id }) => id), ...presentIds]).size,
    openEntries: sortByUserName(openEntries),
    closedEntries: sortByUserName(dayEntries.filter(({ clockOut }) => clockOut !== null)),
    missingUsers: sortByName(scheduledUsers.filter(({ id }) => !arrivedIds.has(id))),
  };
}
