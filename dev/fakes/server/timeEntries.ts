import { randomUUID } from 'expo-crypto';

import type { TimeEntryRead } from '../../../src/types/api';
import { countMinutesBetween } from '../../../src/utils/dates';
import { buildPage, deleteRecord, getRecord, type RouteHandlers } from './handlers';

function setTimes(entry: TimeEntryRead, times: Partial<TimeEntryRead>): TimeEntryRead {
  const { clockIn = entry.clockIn, clockOut = entry.clockOut } = times;
  const minutes = clockOut ? countMinutesBetween(clockIn, clockOut) : null;
  return Object.assign(entry, { clockIn, clockOut, minutes });
}

export class TimeEntryStore {
  readonly records: TimeEntryRead[] = [];

  readonly handlers: RouteHandlers = {
    'GET /time-entries': ({ query }) =>
      buildPage(this.records.filter(({ userId }) => !query.userId || userId === query.userId)),
    'GET /time-entries/{id}': ({ id }) => getRecord(this.records, id),
    'POST /time-entries': ({ body, getUser }) =>
      this.addTimeEntry({ lat: null, lon: null, accuracyM: null, ...body, userId: body.userId ?? getUser().id, userName: getUser().name }),
    'POST /time-entries/{id}/clock-out': ({ id, body }) => setTimes(getRecord(this.records, id), body),
    'PATCH /time-entries/{id}': ({ id, body }) =>
      Object.assign(setTimes(getRecord(this.records, id), body), {
        correctedAt: new Date().toISOString(),
      }),
    'POST /time-entries/{id}/review': ({ id, body }) =>
      Object.assign(getRecord(this.records, id), { reviewedFlags: body.flags ?? [], needsReview: false }),
    'DELETE /time-entries/{id}': ({ id }) => deleteRecord(this.records, id),
  };

  /** The default is an open shift that began on site at 05:28 on 15 June 2027. */
  addTimeEntry(fields: Partial<TimeEntryRead> = {}): TimeEntryRead {
    const { clockIn = '2027-06-15T09:28:00Z' } = fields;
    const entry: TimeEntryRead = {
      id: randomUUID(),
      userId: randomUUID(),
      userName: 'Tom Olsen',
      workDate: clockIn.slice(0, 10),
      clockIn,
      clockOut: null,
      minutes: null,
      lat: 41.3243,
      lon: -73.8921,
      accuracyM: 5,
      boundaryDistanceM: 0,
      flags: [],
      reviewedFlags: [],
      needsReview: false,
      addedByManager: false,
      correctedAt: null,
      ...fields,
    };
    this.records.push(entry);
    return setTimes(entry, fields);
  }
}
