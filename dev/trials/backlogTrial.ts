import { randomUUID } from 'node:crypto';

import { WriteQueue } from '../../src/sync/writeQueue';
import type { QueuedWrite } from '../../src/sync/writes';
import { createWriteSender, type WriteSender } from '../../src/sync/writeSender';
import { WriteStorage } from '../../src/sync/writeStorage';
import { MS_PER_DAY } from '../../src/utils/dates';
import { FakeFileStore } from '../fakes/files';
import { buildIssueWrite, buildShiftWrites } from './generatedWrites';
import { createMemoryStorage } from './memoryStorage';
import type { TrialCourse } from './trialCourse';

const WRITE_COUNT = 200;
const PHOTO_COUNT = 20;

interface Backlog {
  storage: WriteStorage;
  sender: WriteSender;
}

/** Saves a day's writes with no connection. Its shifts are on the days before endMs. */
export async function saveBacklog(
  course: TrialCourse,
  photo: Uint8Array<ArrayBuffer>,
  endMs: number,
): Promise<Backlog> {
  const files = new FakeFileStore();
  const writes = Array.from({ length: PHOTO_COUNT }, () => buildIssueWrite(files, photo));
  while (writes.length < WRITE_COUNT) {
    writes.push(...buildShiftWrites(course, endMs - writes.length * MS_PER_DAY, 2));
  }
  const backlog = {
    storage: new WriteStorage(createMemoryStorage(), randomUUID()),
    sender: createWriteSender(course.admin, files),
  };
  const queue = new WriteQueue({ ...backlog, createId: randomUUID, onWriteSent: () => {} });
  queue.stopQueue();
  for (const write of writes.slice(0, WRITE_COUNT)) await queue.enqueueWrite(write);
  return backlog;
}

export function sendThroughQueue(backlog: Backlog): Promise<void> {
  return new Promise((resolve, reject) => {
    const sentWrites: QueuedWrite[] = [];
    const onWriteSent = (write: QueuedWrite): void => {
      sentWrites.push(write);
      if (sentWrites.length === WRITE_COUNT) resolve();
    };
    new WriteQueue({ ...backlog, createId: randomUUID, onWriteSent }).startQueue().catch(reject);
  });
}

export async function sendDirectly({ storage, sender }: Backlog): Promise<void> {
  for (const write of await storage.loadWrites()) {
    for (const mediaKey of write.mediaKeys ?? []) await sender.uploadFile(mediaKey);
    await sender.sendWrite(write);
  }
}
