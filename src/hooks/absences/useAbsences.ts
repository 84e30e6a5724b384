import { useApi } from '../../context/SessionContext';
import { fetchAbsences } from '../../services/absences';
import type { ApiClient } from '../../services/apiClient';
import type { QueuedWrite } from '../../sync/writes';
import type { AbsenceRead } from '../../types/api';
import { addLocalDays } from '../../utils/dates';
import { insertRecord, removeRecord, updateRecord } from '../../utils/records';
import { useToday } from '../common/useNow';
import {
  NO_ITEMS,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';

const HISTORY_DAYS = 30;

function applyAbsenceWrite(absences: AbsenceRead[], write: QueuedWrite): AbsenceRead[] {
  switch (write.route) {
    case 'POST /absences':
      return insertRecord(absences, { ...write.body, id: write.recordId });
    case 'PATCH /absences/{id}':
      return updateRecord(absences, write.recordId, write.body);
    case 'DELETE /absences/{id}':
      return removeRecord(absences, write.recordId);
    default:
      return absences;
  }
}

export function buildAbsencesQuery(api: ApiClient, today: string): QueryDefinition<AbsenceRead[]> {
  return {
    // The key holds no date, so that yesterday's list is still found offline.
    queryKey: ['absences'],
    queryFn: () => fetchAbsences(api, addLocalDays(today, -HISTORY_DAYS)),
  };
}

/** Returns the course's absences from HISTORY_DAYS ago onwards. */
export function useAbsences(): SyncedQuery<AbsenceRead[]> {
  const api = useApi();
  const today = useToday();
  return useSyncedQuery({
    ...buildAbsencesQuery(api, today),
    fallbackData: NO_ITEMS,
    applyWrite: applyAbsenceWrite,
  });
}
