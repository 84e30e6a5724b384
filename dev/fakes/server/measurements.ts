import { randomUUID } from 'expo-crypto';

import type { MeasurementRead, MeasurementTargetRead } from '../../../src/types/api';
import { MEASUREMENT_TYPES } from '../../../src/utils/measurements/measurements';
import { NOW } from '../../testing/clock';
import { buildApiError, buildPage, deleteRecord, getRecord, type RouteHandlers } from './handlers';

export class MeasurementStore {
  readonly records: MeasurementRead[] = [];
  readonly targetsByType = new Map<string, MeasurementTargetRead>();

  readonly handlers: RouteHandlers = {
    'GET /measurements': () => buildPage(this.records),
    'POST /measurements': ({ body, getUser }) => this.addMeasurement({ ...body, userId: getUser().id, userName: getUser().name }),
    'POST /measurement-batches': ({ body, getUser }) =>
      buildPage(body.items.map((item) => this.addMeasurement({ ...item, userId: getUser().id, userName: getUser().name }))),
    'GET /measurements/{id}': ({ id }) => getRecord(this.records, id),
    'PATCH /measurements/{id}': ({ id, body }) => Object.assign(getRecord(this.records, id), body),
    'DELETE /measurements/{id}': ({ id }) => deleteRecord(this.records, id),
    'GET /measurement-targets': () => buildPage([...this.targetsByType.values()]),
    'PUT /measurement-targets/{type}': ({ id, body }) => {
      const type = MEASUREMENT_TYPES.find((candidate) => candidate === id);
      if (!type) throw buildApiError(422, 'invalid_input');
      return this.addTarget({ type, ...body });
    },
    'DELETE /measurement-targets/{type}': ({ id }) => void this.targetsByType.delete(id),
  };

  addMeasurement(fields: Partial<MeasurementRead> = {}): MeasurementRead {
    const measurement: MeasurementRead = {
      id: randomUUID(),
      areaId: randomUUID(),
      areaName: 'Green 1',
      userId: randomUUID(),
      userName: 'Tom Olsen',
      type: 'greenSpeedFt',
      value: 10.5,
      takenAt: NOW,
      correctedAt: null,
      ...fields,
    };
    this.records.push(measurement);
    return measurement;
  }

  addTarget(target: MeasurementTargetRead): MeasurementTargetRead {
    this.targetsByType.set(target.type, target);
    return target;
  }
}
