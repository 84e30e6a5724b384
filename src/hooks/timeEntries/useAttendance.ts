import { MAX_PAGE_SIZE } from '../../services/apiClient';
import { summarizeAttendance, type CrewAttendance } from '../../utils/timeEntries/attendance';
import { useAbsences } from '../absences/useAbsences';
import { useToday } from '../common/useNow';
import { combineQueryStates } from '../sync/queryState';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useUsers } from '../users/useUsers';
import { useTimeEntries } from './useTimeEntries';

export function useAttendance(): SyncedQuery<CrewAttendance> {
  const date = useToday();
  const users = useUsers();
  const absences = useAbsences();
  const openEntries = useTimeEntries({ clockedIn: true, limit: MAX_PAGE_SIZE });
  const dayEntries = useTimeEntries({ from: date, to: date, limit: MAX_PAGE_SIZE });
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
