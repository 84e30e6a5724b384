import { useCallback } from 'react';

import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchMachines } from '../../services/machines';
import type { QueuedWrite } from '../../sync/writes';
import type { MachineCreate, MachineLogCreate, MachineRead } from '../../types/api';
import { deriveServiceState } from '../../utils/machines/machines';
import { insertRecord, updateRecord } from '../../utils/records';
import { useWriteQueue } from '../sync/useQueuedWrites';
import {
  NO_ITEMS,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';

function buildUnsyncedMachine(id: string, fields: MachineCreate): MachineRead {
  return deriveServiceState({
    courseId: '',
    category: 'other',
    hourMeter: 0,
    serviceIntervalHours: null,
    nextServiceMeter: null,
    serviceDue: false,
    outOfService: false,
    active: true,
    ...fields,
    id,
    lastServiceMeter: fields.lastServiceMeter ?? fields.hourMeter ?? 0,
  });
}

function updateMachine(
  machines: MachineRead[],
  machineId: string | undefined,
  getChanges: (machine: MachineRead) => Partial<MachineRead>,
): MachineRead[] {
  const machine = machines.find(({ id }) => id === machineId);
  if (!machine) return machines;
  return updateRecord(
    machines,
    machine.id,
    deriveServiceState({ ...machine, ...getChanges(machine) }),
  );
}

type MeterReading = Pick<MachineLogCreate, 'machineId' | 'meterEnd'>;

function applyReadingWrite(reading: MeterReading, write: QueuedWrite): MeterReading {
  if (write.route === 'PATCH /machine-logs/{id}') return { ...reading, ...write.body };
  return write.route === 'DELETE /machine-logs/{id}' ? { ...reading, meterEnd: null } : reading;
}

function applyMachineWrite(
  machines: MachineRead[],
  write: QueuedWrite,
  queuedWrites: QueuedWrite[],
): MachineRead[] {
  switch (write.route) {
    case 'POST /machines':
      return insertRecord(machines, buildUnsyncedMachine(write.recordId, write.body));
    case 'PATCH /machines/{id}':
      return updateMachine(machines, write.recordId, () => write.body);
    case 'POST /machine-logs': {
      // A maximum cannot be undone, so the log's queued edits and deletion are applied first.
      const { machineId, meterEnd } = queuedWrites
        .filter(({ recordId }) => recordId === write.recordId)
        .reduce<MeterReading>(applyReadingWrite, write.body);
      return updateMachine(machines, machineId, ({ hourMeter }) => ({
        hourMeter: Math.max(hourMeter, meterEnd ?? 0),
      }));
    }
    case 'POST /machines/{id}/services':
      return updateMachine(machines, write.pathParams?.id, ({ lastServiceMeter }) => ({
        lastServiceMeter: Math.max(lastServiceMeter, write.body.hourMeter),
      }));
    default:
      return machines;
  }
}

export function buildMachinesQuery(api: ApiClient): QueryDefinition<MachineRead[]> {
  return { queryKey: ['machines'], queryFn: () => fetchMachines(api) };
}

/** Returns every machine of the course, inactive ones included. */
export function useMachines(): SyncedQuery<MachineRead[]> {
  const api = useApi();
  const queue = useWriteQueue();
  const applyWrite = useCallback(
    (machines: MachineRead[], write: QueuedWrite) =>
      applyMachineWrite(machines, write, queue.getWrites()),
    [queue],
  );
  return useSyncedQuery({
    ...buildMachinesQuery(api),
    fallbackData: NO_ITEMS,
    applyWrite,
  });
}

export function useMachine(
  machineId: string | null | undefined,
): SyncedQuery<MachineRead | undefined> {
  const machines = useMachines();
  return { ...machines, data: machines.data.find(({ id }) => id === machineId) };
}
