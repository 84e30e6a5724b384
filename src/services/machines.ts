import type { Write } from '../sync/writes';
import type {
  MachineCreate,
  MachineRead,
  MachineServiceCreate,
  MachineServiceRead,
  MachineUpdate,
} from '../types/api';
import type { ApiClient } from './apiClient';

export async function fetchMachines(api: ApiClient): Promise<MachineRead[]> {
  return (await api.sendRequest('GET /machines')).items;
}

export function buildMachineCreation(id: string, fields: MachineCreate): Write {
  return {
    route: 'POST /machines',
    recordId: id,
    orderKey: id,
    body: { ...fields, id },
    summary: fields.name,
  };
}

export function buildMachineUpdate(machine: MachineRead, changes: MachineUpdate): Write {
  return {
    route: 'PATCH /machines/{id}',
    recordId: machine.id,
    body: changes,
    summary: machine.name,
  };
}

export async function fetchMachineServices(
  api: ApiClient,
  machineId: string,
): Promise<MachineServiceRead[]> {
  return (await api.sendRequest('GET /machines/{id}/services', { id: machineId })).items;
}

export function buildServiceCreation(
  machine: MachineRead,
  id: string,
  fields: MachineServiceCreate,
): Write {
  return {
    route: 'POST /machines/{id}/services',
    recordId: id,
    pathParams: { id: machine.id },
    // The body does not name the machine, whose own creation may still be queued.
    orderKey: machine.id,
    body: { ...fields, id },
    summary: machine.name,
  };
}

export function buildServiceDeletion(machine: MachineRead, id: string): Write {
  return {
    route: 'DELETE /machines/{id}/services/{service_id}',
    recordId: id,
    pathParams: { id: machine.id },
    summary: machine.name,
  };
}
