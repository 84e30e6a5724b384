import { randomUUID } from 'expo-crypto';

import { buildAreaCreation, buildAreaUpdate } from '../../services/areas';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { AreaRead, AreaUpdate } from '../../types/api';
import { pickChangedFields } from '../../utils/records';
import { useWriteQueue } from '../sync/useQueuedWrites';

export type AreaFields = AreaUpdate & { name: string };

interface AreaActions {
  createArea: (fields: AreaFields) => Promise<void>;
  updateArea: (area: AreaRead, fields: AreaUpdate) => Promise<void>;
}

export function useAreaActions(): AreaActions {
  const queue = useWriteQueue();
  return {
    createArea: (fields) => queue.enqueueWrite(buildAreaCreation(randomUUID(), fields)),
    updateArea: (area, fields) =>
      saveRecordEdit(queue, buildAreaUpdate(area, pickChangedFields(area, fields))),
  };
}
