import { randomUUID } from 'expo-crypto';

import type { MachineRead } from '../../../src/types/api';
import { COURSE_ID } from './course';
import { buildPage, getRecord, type RouteHandlers } from './handlers';

export class MachineStore {
  readonly records: MachineRead[] = [];

  readonly handlers: RouteHandlers = {
    'GET /machines': () => buildPage(this.records),
    'POST /machines': ({ body }) => this.addMachine({ ...body, lastServiceMeter: body.lastServiceMeter ?? 0 }),
    'PATCH /machines/{id}': ({ id, body }) => Object.assign(getRecord(this.records, id), body),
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
}
