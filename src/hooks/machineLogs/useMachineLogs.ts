import { useCallback, useMemo } from 'react';

import { useCurrentUser } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchMachineLog, fetchMachineLogs } from '../../services/machineLogs';
import type { QueuedWrite } from '../../sync/writes';
import type { MachineLogRead, MachineRead, UserRead } from '../../types/api';
import type { QueryParams } from '../../types/apiRoutes';
import { matchesFilterValue, matchesRecordFilter } from '../../utils/recordFilters';
import { insertRecord, removeRecord, updateRecord } from '../../utils/records';
import { useToday } from '../common/useNow';
import { useMachines } from '../machines/useMachines';
import { useSyncedPages, type PagesDefinition, type SyncedPages } from '../sync/useSyncedPages';
import type { ApplyWrite, SyncedQuery } from '../sync/useSyncedQuery';
import { useSyncedRecord } from '../sync/useSyncedRecord';

type MachineLogFilters = Omit<NonNullable<QueryParams<'GET /machine-logs'>>, 'cursor'>;

/** Supplies the fields that the server adds to a log. */
interface WriteContext {
  user: UserRead;
  machines: MachineRead[];
  today: string;
}

function applyMachineLogWrite(
  logs: MachineLogRead[],
  write: QueuedWrite,
  { user, machines, today }: WriteContext,
): MachineLogRead[] {
  const getMachineName = (machineId: string): string =>
    machines.find(({ id }) => id === machineId)?.name ?? '';

  switch (write.route) {
    case 'POST /machine-logs':
      return insertRecord(logs, {
        taskId: null,
        taskType: null,
        areaId: null,
        meterStart: null,
        meterEnd: null,
        note: '',
        correctedAt: null,
        ...write.body,
        id: write.recordId,
        machineName: getMachineName(write.body.machineId),
        userId: user.id,
        userName: user.name,
        date: write.body.date ?? today,
        minutes: write.body.minutes ?? 0,
        createdAt: write.createdAt,
      });
    case 'PATCH /machine-logs/{id}': {
      const { reason, ...changes } = write.body;
      return updateRecord(logs, write.recordId, {
        ...changes,
        ...(changes.machineId && { machineName: getMachineName(changes.machineId) }),
        ...(reason && { correctedAt: write.createdAt }),
      });
    }
    case 'DELETE /machine-logs/{id}':
      return removeRecord(logs, write.recordId);
    default:
      return logs;
  }
}

function useApplyWrite(): ApplyWrite<MachineLogRead[]> {
  const user = useCurrentUser();
  const machines = useMachines().data;
  const today = useToday();
  return useCallback(
    (logs, write) => applyMachineLogWrite(logs, write, { user, machines, today }),
    [user, machines, today],
  );
}

export function buildMachineLogsQuery(
  api: ApiClient,
  filters: MachineLogFilters,
): PagesDefinition<MachineLogRead> {
  return {
    queryKey: ['machine-logs', 'list', filters],
    fetchPage: (cursor) => fetchMachineLogs(api, { ...filters, cursor }),
  };
}

/** Returns the logs that match filters, newest first. Crew get only their own. */
export function useMachineLogs(filters: MachineLogFilters = {}): SyncedPages<MachineLogRead> {
  const api = useApi();
  const pages = useSyncedPages({
    ...buildMachineLogsQuery(api, filters),
    applyWrite: useApplyWrite(),
  });

  // Queued writes reach every list, so the server's filter and order are repeated here.
  const { from, to, userId, machineId, taskId, areaId } = filters;
  const data = useMemo(
    () =>
      pages.data
        .filter(
          (log) =>
            matchesRecordFilter(
              { localDate: log.date, userId: log.userId },
              { from, to, userId },
            ) &&
            matchesFilterValue(log.machineId, machineId) &&
            matchesFilterValue(log.taskId, taskId) &&
            // A log takes its area from its task, on the server.
            (!areaId || log.areaId !== null),
        )
        .sort((first, second) => Date.parse(second.date) - Date.parse(first.date)),
    [pages.data, from, to, userId, machineId, taskId, areaId],
  );
  return { ...pages, data };
}

export function useMachineLog(logId: string | undefined): SyncedQuery<MachineLogRead | undefined> {
  const api = useApi();
  return useSyncedRecord({
    resourceName: 'machine-logs',
    recordId: logId,
    fetchRecord: (id) => fetchMachineLog(api, id),
    applyWrite: useApplyWrite(),
  });
}
