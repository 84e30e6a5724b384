import { randomUUID } from 'expo-crypto';

import { buildMachineCreation, buildMachineUpdate } from '../../services/machines';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { MachineCreate, MachineRead, MachineUpdate } from '../../types/api';
import { useWriteQueue } from '../sync/useQueuedWrites';

interface MachineActions {
  createMachine: (fields: MachineCreate) => Promise<void>;
  updateMachine: (machine: MachineRead, changes: MachineUpdate) => Promise<void>;
}

export function useMachineActions(): MachineActions {
  const queue = useWriteQueue();
  return {
    createMachine: (fields) => queue.enqueueWrite(buildMachineCreation(randomUUID(), fields)),
    updateMachine: (machine, changes) =>
      saveRecordEdit(queue, buildMachineUpdate(machine, changes)),
  };
}
