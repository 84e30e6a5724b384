import { randomUUID } from 'expo-crypto';

import type { MachineLogRead } from '../../../src/types/api';
import { NOW, TODAY } from '../../testing/clock';
import { buildPage, deleteRecord, getRecord, type RouteHandlers } from './handlers';

export class MachineLogStore {
  readonly records: MachineLogRead[] = [];

  readonly handlers: RouteHandlers = {
    'GET /machine-logs': () => buildPage(this.records),
    'POST /machine-logs': ({ body, getUser }) =>
      this.addMachineLog({ ...body, date: body.date ?? TODAY, minutes: body.minutes ?? 0, userId: getUser().id, userName: getUser().name }),
    'GET /machine-logs/{id}': ({ id }) => getRecord(this.records, id),
    'PATCH /machine-logs/{id}': ({ id, body }) => Object.assign(getRecord(this.records, id), body),
    'DELETE /machine-logs/{id}': ({ id }) => deleteRecord(this.records, id),
  };

  addMachineLog(fields: Partial<MachineLogRead> = {}): MachineLogRead {
    const log: MachineLogRead = {
      id: randomUUID(),
      machineId: randomUUID(),
      machineName: 'Triplex 1',
      userId: randomUUID(),
      userName: 'Tom Olsen',
      taskId: null,
      taskType: null,
      areaId: null,
      date: TODAY,
      minutes: 90,
      meterStart: 100,
      meterEnd: 101.5,
      note: '',
      createdAt: NOW,
      correctedAt: null,
      ...fields,
    };
    this.records.push(log);
    return log;
  }
}
