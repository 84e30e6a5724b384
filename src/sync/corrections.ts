/** Corrects a rejected write that has later edits of its records queued behind it. */

import { pickChangedFields } from '../utils/records';
import type { WriteQueue } from './writeQueue';
import { isUnsent, listChangedIds, type QueuedWrite, type Write } from './writes';

/** Each of these values is valid only together with the others of its group. */
const DEPENDENT_FIELD_GROUPS = [
  ['rate', 'rateUnit', 'areaTreatedM2', 'totalQty'],
  ['startAt', 'endAt'],
  ['type', 'value'],
];
/** An edit that has only these fields changes nothing. */
const METADATA_FIELDS = ['reason', 'occurredAt'];

/** Returns the names of the fields that differ between two versions of the record recordId. */
export function listChangedFields(
  previousRecords: { id?: string }[],
  nextRecords: { id?: string }[],
  recordId: string,
): string[] {
  const previous = previousRecords.find(({ id }) => id === recordId);
  const next = nextRecords.find(({ id }) => id === recordId);
  return Object.keys(pickChangedFields(previous ?? {}, next ?? {}));
}

/** Returns the later PATCH writes of the records that rejectedWrite changes. */
export function listBlockedEdits(queue: WriteQueue, rejectedWrite: QueuedWrite): QueuedWrite[] {
  return queue
    .getWrites()
    .filter((write) => isUnsent(write) && write.sequenceNumber > rejectedWrite.sequenceNumber)
    .filter(({ recordId }) => listChangedIds(rejectedWrite).includes(recordId))
    .filter(({ route }) => route.startsWith('PATCH'));
}

function omitFields(body: object, fieldNames: string[]): object {
  const groups = DEPENDENT_FIELD_GROUPS.filter((group) =>
    group.some((name) => fieldNames.includes(name)),
  );
  const omittedNames = [...fieldNames, ...groups.flat()];
  return Object.fromEntries(Object.entries(body).filter(([name]) => !omittedNames.includes(name)));
}

/**
 * Saves correction in place of rejectedWrite. The blocked edits are older than correction and are
 * sent after it, so each loses the fields that listCorrectedFields returns for its record.
 */
export async function saveCorrection(
  queue: WriteQueue,
  rejectedWrite: QueuedWrite,
  correction: Write,
  listCorrectedFields: (recordId: string) => string[],
): Promise<void> {
  const obsoleteWrites: QueuedWrite[] = [];
  for (const write of listBlockedEdits(queue, rejectedWrite)) {
    const body = omitFields(write.body ?? {}, listCorrectedFields(write.recordId));
    const hasChanges = Object.keys(body).some((name) => !METADATA_FIELDS.includes(name));
    if (hasChanges) await queue.reviseBlockedWrite(Object.assign({}, write, { body }));
    else obsoleteWrites.push(write);
  }
  await queue.replaceRejectedWrite(rejectedWrite.id, correction, obsoleteWrites);
}

/**
 * Saves correction and the blocked edits as one write, in place of rejectedWrite.
 * correction holds only its differences from the record with those edits applied.
 */
export function saveMergedCorrection(
  queue: WriteQueue,
  rejectedWrite: QueuedWrite,
  correction: Write,
): Promise<void> {
  const blockedEdits = listBlockedEdits(queue, rejectedWrite);
  const bodies = [...blockedEdits, correction].map((write) => write.body);
  const body = correction.body && Object.assign({}, ...bodies);
  return queue.replaceRejectedWrite(rejectedWrite.id, { ...correction, body }, blockedEdits);
}
