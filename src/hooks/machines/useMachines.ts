import { useApi } from '../../context/SessionContext';
import { fetchMachines } from '../../services/machines';
import type { QueuedWrite } from '../../sync/writes';
import type { MachineCreate, MachineRead } from '../../types/api';
import { insertRecord, updateRecord } from '../../utils/records';
import { NO_ITEMS, useSyncedQuery, type SyncedQuery } from '../sync/useSyncedQuery';

function buildUnsyncedMachine(id: string, fields: MachineCreate): MachineRead {
  return {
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
  };
}

function applyMachineWrite(machines: MachineRead[], write: QueuedWrite): MachineRead[] {
  switch (write.route) {
    case 'POST /machines':
      return insertRecord(machines, buildUnsyncedMachine(write.recordId, write.body));
    case 'PATCH /machines/{id}':
      return updateRecord(machines, write.recordId, write.body);
    default:
      return machines;
  }
}

/** Returns every machine of the course, inactive ones included. */
export function useMachines(): SyncedQuery<MachineRead[]> {
  const api = useApi();
  return useSyncedQuery({
    queryKey: ['machines'],
    queryFn: () => fetchMachines(api),
    fallbackData: NO_ITEMS,
    applyWrite: applyMachineWrite,
  });
}
