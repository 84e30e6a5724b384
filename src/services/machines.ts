import type { Write } from '../sync/writes';
import type { MachineCreate, MachineRead, MachineUpdate } from '../types/api';
import type { ApiClient } from './apiClient';

export async function fetchMachines(api: ApiClient): Promise<MachineRead[]> {
  return (await api.sendRequest('GET /machines')).items;
}

export function buildMachineCreation(id: string, fields: MachineCreate): Write {
  return { route: 'POST /machines', recordId: id, body: { ...fields, id }, summary: fields.name };
}

export function buildMachineUpdate(machine: MachineRead, changes: MachineUpdate): Write {
  return {
    route: 'PATCH /machines/{id}',
    recordId: machine.id,
    body: changes,
    summary: machine.name,
  };
}
