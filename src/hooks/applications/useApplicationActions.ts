import { randomUUID } from 'expo-crypto';

import {
  buildApplicationAmendment,
  buildApplicationDeletion,
  buildApplicationUpdate,
  buildTankMixCreation,
} from '../../services/applications';
import { listChangedFields, saveCorrection, saveMergedCorrection } from '../../sync/corrections';
import type { Write } from '../../sync/writes';
import type {
  AmendmentCreate,
  ApplicationRecordRead,
  ApplicationRecordUpdate,
  TankMixCreate,
} from '../../types/api';
import {
  buildTankRecords,
  type ApplicationReferences,
} from '../../utils/applications/recordChanges';
import { useUnsentWrite, useWriteQueue } from '../sync/useQueuedWrites';

interface ApplicationActions {
  saveTankMix: (
    tank: TankMixCreate,
    summary: string,
    references: ApplicationReferences,
  ) => Promise<void>;
  updateRecord: (record: ApplicationRecordRead, changes: ApplicationRecordUpdate) => Promise<void>;
  /** Resolves to the amendment's id. */
  amendRecord: (record: ApplicationRecordRead, changes: AmendmentCreate) => Promise<string>;
  deleteRecord: (record: ApplicationRecordRead, reason: string | undefined) => Promise<void>;
}

/** If the record or tank mix editedId has a rejected write, each action replaces that write. */
export function useApplicationActions(editedId: string | undefined): ApplicationActions {
  const queue = useWriteQueue();
  const unsentWrite = useUnsentWrite(editedId);
  // A rejected write that only creates the record, such as its tank mix, must stay queued.
  const rejectedWrite =
    unsentWrite?.rejection && unsentWrite.recordId === editedId ? unsentWrite : undefined;

  function saveRecordWrite(write: Write): Promise<void> {
    if (!rejectedWrite) return queue.enqueueWrite(write);
    return saveMergedCorrection(queue, rejectedWrite, write);
  }

  return {
    saveTankMix(tank, summary, references) {
      const write = buildTankMixCreation(editedId ?? randomUUID(), tank, summary);
      if (rejectedWrite?.route !== 'POST /tank-mixes') return queue.enqueueWrite(write);
      const rejectedRecords = buildTankRecords(rejectedWrite, references);
      const records = buildTankRecords({ ...rejectedWrite, body: tank }, references);
      return saveCorrection(queue, rejectedWrite, write, (id) =>
        listChangedFields(rejectedRecords, records, id),
      );
    },
    updateRecord: (record, changes) => saveRecordWrite(buildApplicationUpdate(record, changes)),
    async amendRecord(record, changes) {
      const amendmentId = randomUUID();
      await saveRecordWrite(buildApplicationAmendment(record, amendmentId, changes));
      return amendmentId;
    },
    deleteRecord: (record, reason) => saveRecordWrite(buildApplicationDeletion(record, reason)),
  };
}
