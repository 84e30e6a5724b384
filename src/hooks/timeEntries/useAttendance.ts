import { summarizeAttendance, type CrewAttendance } from '../../utils/timeEntries/attendance';
import { useAbsences } from '../absences/useAbsences';
import { useToday } from '../common/useNow';
import { combineQueryStates } from '../sync/queryState';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useUsers } from '../users/useUsers';
import { useTimeEntries } from './useTimeEntries';

const MAX_SHIFTS_PER_DAY = 200;

export function useAttendance(): SyncedQuery<CrewAttendance> {
  const date = useToday();
  const users = useUsers();
  const absences = useAbsences();
  const openEntries = useTimeEntries({ clockedIn: true, limit: MAX_SHIFTS_PER_DAY });
  const dayEntries = useTimeEntries({ from: date, to: date, limit: MAX_SHIFTS_PER_DAY });
  return {
    ...combineQueryStates(users, absences, openEntries, dayEntries),
    data: summarizeAttendance({
      date,
      users: users.data,
      absences: absences.data,
      openEntries: openEntries.data,
      dayEntries: dayEntries.data,
    }),
  };
}
