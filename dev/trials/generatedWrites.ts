import { randomUUID } from 'node:crypto';

import { buildMachineLogCreation } from '../../src/services/machineLogs';
import { buildMeasurementCreation, buildMeasurementUpdate } from '../../src/services/measurements';
import { buildClockIn, buildClockOut } from '../../src/services/timeEntries';
import { getQueuedFilePath, type Write } from '../../src/sync/writes';
import { MS_PER_HOUR } from '../../src/utils/dates';
import type { FakeFileStore } from '../fakes/files';
import type { TrialCourse } from './trialCourse';

const POSITION = { lat: 41.3243, lon: -73.8921 };
const SHIFT_MS = 8 * MS_PER_HOUR;

export function buildIssueWrite(files: FakeFileStore, photo: Uint8Array<ArrayBuffer>): Write {
  const [id, photoKey] = [randomUUID(), randomUUID()];
  files.contentsByUri.set(files.getStoredFileUri(getQueuedFilePath(photoKey)), photo);
  return {
    route: 'POST /issues',
    recordId: id,
    body: { id, ...POSITION, category: 'irrigation', photoKeys: [photoKey] },
    mediaKeys: [photoKey],
    summary: 'Issue',
  };
}

function buildApplicationWrite(course: TrialCourse, time: string, rate: number): Write {
  const id = randomUUID();
  return {
    route: 'POST /tank-mixes',
    recordId: id,
    body: {
      id,
      areaIds: [course.areaId],
      products: [{ productId: course.productId, rate, rateUnit: 'L/ha' }],
      startAt: time,
      endAt: time,
      windKph: 8,
      tempC: 16,
      acknowledgedWarnings: ['missingCertificate'],
    },
    summary: 'Application',
  };
}

/** The writes of one shift, from clock-in to clock-out. The server rejects a rate above 10. */
export function buildShiftWrites(course: TrialCourse, startMs: number, rate: number): Write[] {
  const { areaId, machineId } = course;
  const [entryId, id] = [randomUUID(), randomUUID()];
  const time = new Date(startMs).toISOString();
  return [
    buildClockIn({ id: entryId, clockIn: time, ...POSITION, accuracyM: 5 }, 'Clock-in'),
    buildMeasurementCreation({ id, areaId, type: 'moisturePercent', value: 20, takenAt: time }, ''),
    buildMachineLogCreation(randomUUID(), { machineId, minutes: 1 }, 'Machine log'),
    buildMeasurementUpdate(id, { value: 21 }, 'First edit'),
    buildApplicationWrite(course, time, rate),
    buildMeasurementUpdate(id, { value: 22 }, 'Second edit'),
    buildClockOut(entryId, new Date(startMs + SHIFT_MS).toISOString(), 'Clock-out'),
  ];
}
