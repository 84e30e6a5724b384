import type { Write } from '../sync/writes';
import type { MachineLogCreate, MachineLogRead, MachineLogUpdate } from '../types/api';
import type { QueryParams, ResponseBody } from '../types/apiRoutes';
import type { ApiClient } from './apiClient';

export function fetchMachineLogs(
  api: ApiClient,
  query: QueryParams<'GET /machine-logs'>,
): Promise<ResponseBody<'GET /machine-logs'>> {
  return api.sendRequest('GET /machine-logs', { query });
}

export function fetchMachineLog(api: ApiClient, id: string): Promise<MachineLogRead> {
  return api.sendRequest('GET /machine-logs/{id}', { id });
}

export function buildMachineLogCreation(
  id: string,
  fields: MachineLogCreate,
  summary: string,
): Write {
  return {
    route: 'POST /machine-logs',
    recordId: id,
    body: { ...fields, id },
    summary,
    // The server adds minutes to the hour meter only when they arrive after its highest reading.
    orderKey: fields.machineId,
  };
}

export function buildMachineLogUpdate(
  id: string,
  changes: MachineLogUpdate,
  summary: string,
): Write {
  return { route: 'PATCH /machine-logs/{id}', recordId: id, body: changes, summary };
}

export function buildMachineLogDeletion(
  id: string,
  reason: string | undefined,
  summary: string,
): Write {
  return { route: 'DELETE /machine-logs/{id}', recordId: id, query: { reason }, summary };
}
