import type { WriteQueue } from './writeQueue';
import { getResourceName, type Write } from './writes';

/**
 * Saves the PATCH or DELETE of a record whose fields are flat.
 * Such a write would wait behind a rejected write of its record, so it resolves that write instead.
 */
export async function saveRecordEdit(queue: WriteQueue, edit: Write): Promise<void> {
  const resourceName = getResourceName(edit.route);
  const creationRoute = `POST /${resourceName}`;
  const mergeableRoutes = [creationRoute, `PATCH /${resourceName}/{id}`, edit.route];
  const rejectedWrite = queue
    .getWrites()
    .find(
      ({ rejection, recordId, route }) =>
        rejection && recordId === edit.recordId && mergeableRoutes.includes(route),
    );
  if (!rejectedWrite) {
    // An edit without changes would only add an empty entry to the audit trail.
    if (JSON.stringify(edit.body) !== '{}') await queue.enqueueWrite(edit);
    return;
  }

  if (edit.route.startsWith('DELETE')) {
    await queue.discardRejectedWrite(rejectedWrite.id);
    if (rejectedWrite.route !== creationRoute) await queue.enqueueWrite(edit);
    return;
  }
  const body = { ...rejectedWrite.body, ...edit.body };
  const mediaKeys = [...new Set([...(rejectedWrite.mediaKeys ?? []), ...(edit.mediaKeys ?? [])])];
  const mergedFields = {
    body,
    // An image that the edit replaces may be the cause of the rejection.
    mediaKeys: mediaKeys.filter((mediaKey) => JSON.stringify(body).includes(mediaKey)),
    summary: edit.summary,
  };
  await queue.replaceRejectedWrite(
    rejectedWrite.id,
    Object.assign({}, rejectedWrite, mergedFields),
  );
}
