import { readFileSync } from 'node:fs';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { iterateUnblockedWrites } from '../../src/sync/writeOrder';
import { isUnsent, type QueuedWrite, type Write } from '../../src/sync/writes';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/utils/dates';
import { FaultyPhone, type Fault } from './faultyPhone';
import { buildIssueWrite, buildShiftWrites } from './generatedWrites';
import { createRandom } from './random';
import { countStoredEffects, describeEffect, fetchAllItems } from './storedEffects';
import { createCrewLogin, type TrialCourse } from './trialCourse';

const CLOCK_OFFSET_HOURS = [0, 0, 0, 3, -7];
const SMALL_IMAGE = readFileSync('assets/notification-icon.png');
const FLUSH_INTERVAL_MS = 20;
/** After the other shifts, the next writes join a backlog. */
const DRAIN_PROBABILITY = 0.3;
/** The product's limit is 10, so about one application in six is rejected. */
const MAX_GENERATED_RATE = 12;

interface FaultTrialOptions {
  course: TrialCourse;
  writeCount: number;
}

export interface FaultTrialResult {
  confirmedCount: number;
  /** The writes left on the phones, where their users see them. */
  rejectedCount: number;
  rejectionCodes: string[];
  faults: Fault[];
  lostCount: number;
  /** Stored more than once, or both stored and shown as rejected. */
  duplicatedCount: number;
  /** Shifts whose clockSkew flag disagrees with their phone's clock. */
  misflaggedCount: number;
}

/** Retries without backoff until every write is sent, rejected, or behind a rejected one. */
async function drainQueue(phone: FaultyPhone): Promise<QueuedWrite[]> {
  for (;;) {
    const queue = await phone.openQueue();
    queue.flushQueue();
    await waitForDelay(FLUSH_INTERVAL_MS);
    const isDrained = iterateUnblockedWrites(queue.getWrites()).next().done;
    if (isDrained && queue === (await phone.openQueue())) return queue.getWrites().filter(isUnsent);
  }
}

interface PhoneRun {
  phone: FaultyPhone;
  confirmedWrites: Write[];
  unsentWrites: QueuedWrite[];
}

async function runPhone(
  { course, writeCount }: FaultTrialOptions,
  phoneIndex: number,
): Promise<PhoneRun> {
  const getRandom = createRandom(phoneIndex + 1);
  const clockOffsetMs = (CLOCK_OFFSET_HOURS[phoneIndex] ?? 0) * MS_PER_HOUR;
  const login = await createCrewLogin(course);
  const phone = new FaultyPhone(course.admin.baseUrl, login, clockOffsetMs, getRandom);
  const confirmedWrites: Write[] = [];
  let shiftStartMs = Date.now() + clockOffsetMs;

  while (confirmedWrites.length < writeCount / CLOCK_OFFSET_HOURS.length) {
    shiftStartMs -= MS_PER_DAY;
    const rate = Math.ceil(getRandom() * MAX_GENERATED_RATE);
    const writes = buildShiftWrites(course, shiftStartMs, rate);
    for (const write of [...writes, buildIssueWrite(phone.files, SMALL_IMAGE)]) {
      // A user whose save fails sees the error and saves again.
      while (!(await phone.saveWrite(write))) await waitForDelay(FLUSH_INTERVAL_MS);
      confirmedWrites.push(write);
    }
    if (getRandom() < DRAIN_PROBABILITY) await drainQueue(phone);
  }
  return { phone, confirmedWrites, unsentWrites: await drainQueue(phone) };
}

export async function runFaultTrial(options: FaultTrialOptions): Promise<FaultTrialResult> {
  const { admin } = options.course;
  const runs = await Promise.all(CLOCK_OFFSET_HOURS.map((_, index) => runPhone(options, index)));
  const unsentWrites = runs.flatMap((run) => run.unsentWrites);
  const unsentEffects = new Set(unsentWrites.map(describeEffect));
  const countByEffect = await countStoredEffects(admin);
  const outcomeCounts = runs
    .flatMap((run) => run.confirmedWrites.map(describeEffect))
    .map((effect) => (countByEffect.get(effect) ?? 0) + Number(unsentEffects.has(effect)));

  const entries = await fetchAllItems((query) => admin.sendRequest('GET /time-entries', { query }));
  const misflaggedEntries = runs.flatMap(({ phone, confirmedWrites }) => {
    const recordIds = new Set(confirmedWrites.map(({ recordId }) => recordId));
    return entries.filter(
      ({ id, flags }) =>
        recordIds.has(id) && flags.includes('clockSkew') === (phone.clockOffsetMs === 0),
    );
  });
  return {
    confirmedCount: outcomeCounts.length,
    rejectedCount: unsentWrites.length,
    rejectionCodes: [...new Set(unsentWrites.map(({ rejection }) => rejection?.code ?? 'blocked'))],
    faults: runs.flatMap(({ phone }) => phone.injectedFaults),
    lostCount: outcomeCounts.filter((count) => count === 0).length,
    duplicatedCount: outcomeCounts.filter((count) => count > 1).length,
    misflaggedCount: misflaggedEntries.length,
  };
}
