import {
  buildAbsenceCreation,
  buildAbsenceDeletion,
  buildAbsenceUpdate,
} from '../../services/absences';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { AbsenceRead, AbsenceUpdate } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { pickChangedFields } from '../../utils/records';
import { useFormat } from '../common/useFormat';
import { useWriteQueue } from '../sync/useQueuedWrites';
import { useUsers } from '../users/useUsers';

interface AbsenceActions {
  createAbsence: (absence: AbsenceRead) => Promise<void>;
  updateAbsence: (absence: AbsenceRead, fields: AbsenceUpdate) => Promise<void>;
  deleteAbsence: (absence: AbsenceRead) => Promise<void>;
}

export function useAbsenceActions(): AbsenceActions {
  const queue = useWriteQueue();
  const users = useUsers().data;
  const { formatDateRange } = useFormat();

  function summarizeAbsence({ userId, startDate, endDate }: AbsenceRead): string {
    const userName = users.find(({ id }) => id === userId)?.name;
    return joinDetails(userName, formatDateRange(startDate, endDate));
  }

  return {
    createAbsence: (absence) =>
      queue.enqueueWrite(buildAbsenceCreation(absence, summarizeAbsence(absence))),
    updateAbsence(absence, fields) {
      const changes = pickChangedFields(absence, fields);
      const summary = summarizeAbsence({ ...absence, ...fields });
      return saveRecordEdit(queue, buildAbsenceUpdate(absence.id, changes, summary));
    },
    deleteAbsence: (absence) =>
      saveRecordEdit(queue, buildAbsenceDeletion(absence.id, summarizeAbsence(absence))),
  };
}
