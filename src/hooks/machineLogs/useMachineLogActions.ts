import { randomUUID } from 'expo-crypto';

import {
  buildMachineLogCreation,
  buildMachineLogDeletion,
  buildMachineLogUpdate,
} from '../../services/machineLogs';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { MachineLogRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import type { MachineLogFields } from '../../utils/machines/machineLogForm';
import { pickChangedFields } from '../../utils/records';
import { useFormat } from '../common/useFormat';
import { useMachines } from '../machines/useMachines';
import { useWriteQueue } from '../sync/useQueuedWrites';

interface MachineLogActions {
  createLog: (fields: MachineLogFields, taskId: string | null) => Promise<void>;
  updateLog: (log: MachineLogRead, fields: MachineLogFields, reason?: string) => Promise<void>;
  deleteLog: (log: MachineLogRead, reason?: string) => Promise<void>;
}

export function useMachineLogActions(): MachineLogActions {
  const queue = useWriteQueue();
  const machines = useMachines().data;
  const { formatDuration } = useFormat();

  function summarizeLog({ machineId, minutes }: MachineLogFields): string {
    return joinDetails(machines.find(({ id }) => id === machineId)?.name, formatDuration(minutes));
  }

  return {
    createLog: (fields, taskId) =>
      queue.enqueueWrite(
        buildMachineLogCreation(randomUUID(), { ...fields, taskId }, summarizeLog(fields)),
      ),
    updateLog(log, fields, reason) {
      const changes = { ...pickChangedFields(log, fields), reason };
      return saveRecordEdit(queue, buildMachineLogUpdate(log.id, changes, summarizeLog(fields)));
    },
    deleteLog: (log, reason) =>
      saveRecordEdit(queue, buildMachineLogDeletion(log.id, reason, summarizeLog(log))),
  };
}
