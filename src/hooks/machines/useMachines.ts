import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchMachines } from '../../services/machines';
import type { QueuedWrite } from '../../sync/writes';
import type { MachineCreate, MachineRead } from '../../types/api';
import { deriveServiceState } from '../../utils/machines/machines';
import { insertRecord, updateRecord } from '../../utils/records';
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

function applyMachineWrite(machines: MachineRead[], write: QueuedWrite): MachineRead[] {
  switch (write.route) {
    case 'POST /machines':
      return insertRecord(machines, buildUnsyncedMachine(write.recordId, write.body));
    case 'PATCH /machines/{id}':
      return updateMachine(machines, write.recordId, () => write.body);
    case 'POST /machine-logs':
      return updateMachine(machines, write.body.machineId, ({ hourMeter }) => ({
        hourMeter: Math.max(hourMeter, write.body.meterEnd ?? 0),
      }));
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
  return useSyncedQuery({
    ...buildMachinesQuery(api),
    fallbackData: NO_ITEMS,
    applyWrite: applyMachineWrite,
  });
}

export function useMachine(
  machineId: string | null | undefined,
): SyncedQuery<MachineRead | undefined> {
  const machines = useMachines();
  return { ...machines, data: machines.data.find(({ id }) => id === machineId) };
}
