import { listBlockedEdits } from './corrections';
import type { WriteQueue } from './writeQueue';
import { getResourceName, isDeletion, isUnsent, type QueuedWrite, type Write } from './writes';

function mergeEdits(rejectedWrite: Write, blockedEdits: Write[], edit: Write): Write {
  const body = Object.assign(
    {},
    ...[rejectedWrite, ...blockedEdits, edit].map((write) => write.body),
  );
  const mediaKeys = [rejectedWrite, ...blockedEdits, edit].flatMap(
    (write) => write.mediaKeys ?? [],
  );
  return Object.assign({}, rejectedWrite, {
    body,
    // An image that an edit replaces may be the cause of the rejection.
    mediaKeys: [...new Set(mediaKeys)].filter((key) => JSON.stringify(body).includes(key)),
    summary: edit.summary,
  });
}

/** An edit without changes would only add an empty entry to the audit trail. */
async function enqueueEdit(queue: WriteQueue, edit: Write): Promise<void> {
  if (JSON.stringify(edit.body) !== '{}') await queue.enqueueWrite(edit);
}

/**
 * Saves the PATCH or DELETE of a record whose fields are flat.
 * Such a write would wait behind a rejected write of its record, so it resolves that write instead.
 */
export async function saveRecordEdit(queue: WriteQueue, edit: Write): Promise<void> {
  const creationRoute = `POST /${getResourceName(edit.route)}`;
  const unsentWrites = queue
    .getWrites()
    .filter((write) => isUnsent(write) && write.recordId === edit.recordId);
  // Any other POST is an action, such as a clock-out, which an edit does not replace.
  const rejectedWrite = unsentWrites.find(
    ({ rejection, route }) => rejection && (route === creationRoute || !route.startsWith('POST')),
  );
  if (!rejectedWrite) return enqueueEdit(queue, edit);

  if (isDeletion(edit) || isDeletion(rejectedWrite)) {
    await queue.discardRejectedWrite(rejectedWrite.id);
    if (rejectedWrite.route !== creationRoute) await enqueueEdit(queue, edit);
    return;
  }
  // PATCH /me and PATCH /users/{id} change one record, but take different fields.
  if (![creationRoute, edit.route].includes(rejectedWrite.route)) return enqueueEdit(queue, edit);

  // The form showed the blocked edits too, and one of them may hold the correction.
  const blockedEdits = listBlockedEdits(queue, rejectedWrite).filter(
    ({ route }) => route === edit.route,
  );
  await queue.replaceRejectedWrite(rejectedWrite.id, mergeEdits(rejectedWrite, blockedEdits, edit));
  // They stay queued, since a creation ignores some of their fields, and must not overwrite edit.
  if (blockedEdits.length > 0) await enqueueEdit(queue, edit);
}

/** Saves write in place of rejectedWrite, or as a new write without one. */
export function saveWrite(
  queue: WriteQueue,
  write: Write,
  rejectedWrite: QueuedWrite | undefined,
): Promise<void> {
  return rejectedWrite
    ? queue.replaceRejectedWrite(rejectedWrite.id, write)
    : queue.enqueueWrite(write);
}
