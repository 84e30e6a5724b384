import { randomUUID } from 'expo-crypto';

import {
  buildApplicationAmendment,
  buildApplicationDeletion,
  buildApplicationUpdate,
  buildTankMixCreation,
} from '../../services/applications';
import { saveWrite } from '../../sync/recordEdits';
import type { Write } from '../../sync/writes';
import type {
  AmendmentCreate,
  ApplicationRecordRead,
  ApplicationRecordUpdate,
  TankMixCreate,
} from '../../types/api';
import { useUnsentWrite, useWriteQueue } from '../sync/useQueuedWrites';

interface ApplicationActions {
  saveTankMix: (tank: TankMixCreate, summary: string) => Promise<void>;
  updateRecord: (record: ApplicationRecordRead, changes: ApplicationRecordUpdate) => Promise<void>;
  /** Resolves to the amendment's id. */
  amendRecord: (record: ApplicationRecordRead, changes: AmendmentCreate) => Promise<string>;
  deleteRecord: (record: ApplicationRecordRead, reason: string | undefined) => Promise<void>;
}

/** If the record or tank mix editedId has a rejected write, each action replaces that write. */
export function useApplicationActions(editedId: string | undefined): ApplicationActions {
  const queue = useWriteQueue();
  const unsentWrite = useUnsentWrite(editedId);

  function saveApplicationWrite(write: Write): Promise<void> {
    // A rejected write that only creates the record, such as its tank mix, must stay queued.
    const isReplacement = unsentWrite?.rejection && unsentWrite.recordId === editedId;
    return saveWrite(queue, write, isReplacement ? unsentWrite : undefined);
  }

  return {
    saveTankMix: (tank, summary) =>
      saveApplicationWrite(buildTankMixCreation(editedId ?? randomUUID(), tank, summary)),
    updateRecord: (record, changes) =>
      saveApplicationWrite(buildApplicationUpdate(record, changes)),
    async amendRecord(record, changes) {
      const amendmentId = randomUUID();
      await saveApplicationWrite(buildApplicationAmendment(record, amendmentId, changes));
      return amendmentId;
    },
    deleteRecord: (record, reason) =>
      saveApplicationWrite(buildApplicationDeletion(record, reason)),
  };
}
