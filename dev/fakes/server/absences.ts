import { randomUUID } from 'expo-crypto';

import type { AbsenceRead } from '../../../src/types/api';
import { TODAY } from '../../testing/clock';
import { buildPage, deleteRecord, getRecord, type RouteHandlers } from './handlers';

export class AbsenceStore {
  readonly records: AbsenceRead[] = [];

  readonly handlers: RouteHandlers = {
    'GET /absences': () => buildPage(this.records),
    'POST /absences': ({ body }) => this.addAbsence(body),
    'PATCH /absences/{id}': ({ id, body }) => Object.assign(getRecord(this.records, id), body),
    'DELETE /absences/{id}': ({ id }) => deleteRecord(this.records, id),
  };

  addAbsence(fields: Partial<AbsenceRead> & { userId: string }): AbsenceRead {
    const absence = { id: randomUUID(), startDate: TODAY, endDate: TODAY, ...fields };
    this.records.push(absence);
    return absence;
  }
}
