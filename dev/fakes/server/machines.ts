import { randomUUID } from 'expo-crypto';

import type { MachineRead, MachineServiceRead } from '../../../src/types/api';
import { TODAY } from '../../testing/clock';
import { COURSE_ID } from './course';
import { buildPage, deleteRecord, getRecord, type RouteHandlers } from './handlers';

export class MachineStore {
  readonly records: MachineRead[] = [];
  readonly services: MachineServiceRead[] = [];

  readonly handlers: RouteHandlers = {
    'GET /machines': () => buildPage(this.records),
    'POST /machines': ({ body }) => this.addMachine({ ...body, lastServiceMeter: body.lastServiceMeter ?? 0 }),
    'PATCH /machines/{id}': ({ id, body }) => Object.assign(getRecord(this.records, id), body),
    'GET /machines/{id}/services': ({ id }) => buildPage(this.services.filter(({ machineId }) => machineId === id)),
    'POST /machines/{id}/services': ({ id, body, getUser }) => this.addService({ ...body, machineId: id, userId: getUser().id, userName: getUser().name }),
    'DELETE /machines/{id}/services/{service_id}': ({ id }) => deleteRecord(this.services, id),
  };

  addMachine(fields: Partial<MachineRead> = {}): MachineRead {
    const machine: MachineRead = {
      id: randomUUID(),
      courseId: COURSE_ID,
      name: 'Triplex 1',
      category: 'other',
      hourMeter: 100,
      serviceIntervalHours: null,
      lastServiceMeter: 0,
      nextServiceMeter: null,
      serviceDue: false,
      outOfService: false,
      active: true,
      ...fields,
    };
    this.records.push(machine);
    return machine;
  }

  addService(fields: Partial<MachineServiceRead> = {}): MachineServiceRead {
    const service: MachineServiceRead = {
      id: randomUUID(),
      machineId: randomUUID(),
      userId: randomUUID(),
      userName: 'Tom Olsen',
      date: TODAY,
      hourMeter: 100,
      note: '',
      ...fields,
    };
    this.services.push(service);
    return service;
  }
}
