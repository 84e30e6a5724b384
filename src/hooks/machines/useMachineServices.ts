import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import { useCurrentUser } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import {
  buildServiceCreation,
  buildServiceDeletion,
  fetchMachineServices,
} from '../../services/machines';
import { saveWrite } from '../../sync/recordEdits';
import type { QueuedWrite } from '../../sync/writes';
import type { MachineRead, MachineServiceCreate, MachineServiceRead } from '../../types/api';
import { insertRecord, removeRecord } from '../../utils/records';
import { useUnsentWrite, useWriteQueue } from '../sync/useQueuedWrites';
import { NO_ITEMS, useSyncedQuery, type SyncedQuery } from '../sync/useSyncedQuery';

/** Returns a machine's service history, newest first. */
export function useMachineServices(machineId: string): SyncedQuery<MachineServiceRead[]> {
  const api = useApi();
  const { id: userId, name: userName } = useCurrentUser();
  const applyWrite = useCallback(
    (services: MachineServiceRead[], write: QueuedWrite) => {
      if (write.pathParams?.id !== machineId) return services;
      switch (write.route) {
        case 'POST /machines/{id}/services': {
          const service = {
            note: '',
            ...write.body,
            id: write.recordId,
            machineId,
            userId,
            userName,
          };
          return [...insertRecord(services, service)].sort(
            (first, second) => Date.parse(second.date) - Date.parse(first.date),
          );
        }
        case 'DELETE /machines/{id}/services/{service_id}':
          return removeRecord(services, write.recordId);
        default:
          return services;
      }
    },
    [machineId, userId, userName],
  );
  // The server answers 404 for a machine that so far exists only in the queue.
  const isLocalOnly = useUnsentWrite(machineId)?.route === 'POST /machines';
  const query = useSyncedQuery({
    queryKey: ['machines', machineId, 'services'],
    queryFn: () => fetchMachineServices(api, machineId),
    fallbackData: NO_ITEMS,
    applyWrite,
    enabled: !isLocalOnly,
  });
  return isLocalOnly ? { ...query, status: 'ready', error: null } : query;
}

interface MachineServiceActions {
  createService: (fields: MachineServiceCreate, rejectedWrite?: QueuedWrite) => Promise<void>;
  deleteService: (serviceId: string) => Promise<void>;
}

export function useMachineServiceActions(machine: MachineRead): MachineServiceActions {
  const queue = useWriteQueue();
  return {
    createService(fields, rejectedWrite) {
      const write = buildServiceCreation(machine, rejectedWrite?.recordId ?? randomUUID(), fields);
      return saveWrite(queue, write, rejectedWrite);
    },
    deleteService: (serviceId) => queue.enqueueWrite(buildServiceDeletion(machine, serviceId)),
  };
}
