import { buildPlanUpdate, buildPlanUpdateBatch } from '../services/plans';
import type { PlanRead, PlanUpdate } from '../types/api';
import { countChanges, mergePlanUpdates } from '../utils/plans/stagedUpdates';
import type { WriteQueue } from './writeQueue';
import { isUnsent, listChangedIds, type QueuedWrite } from './writes';

export function findRejectedPlanWrite(
  writes: QueuedWrite[],
  planId: string,
): QueuedWrite | undefined {
  return writes.find((write) => write.rejection && listChangedIds(write).includes(planId));
}

/** Saves update, which may be empty, and resolves a rejected write of plan that would block it. */
export async function savePlanUpdate(
  queue: WriteQueue,
  plan: PlanRead,
  update: PlanUpdate,
  summary: string,
): Promise<void> {
  const rejectedWrite = findRejectedPlanWrite(queue.getWrites(), plan.id);
  // The editor shows the result of all these updates, and the server must validate only that.
  const blockedWrites = queue
    .getWrites()
    .filter((write) => isUnsent(write) && !write.rejection && write.recordId === plan.id)
    .filter((write) => write.route === 'PATCH /plans/{id}');
  const corrections = [...blockedWrites.map(({ body }) => body), update];

  if (rejectedWrite?.route === 'PATCH /plans/{id}') {
    const correctedUpdate = corrections.reduce(mergePlanUpdates, rejectedWrite.body);
    const replacement = buildPlanUpdate(plan, correctedUpdate, summary);
    return queue.replaceRejectedWrite(rejectedWrite.id, replacement, blockedWrites);
  }
  if (rejectedWrite?.route === 'PATCH /plans') {
    const updates = { ...rejectedWrite.body.updatesByPlanId };
    updates[plan.id] = corrections.reduce(mergePlanUpdates, updates[plan.id] ?? {});
    const replacement = buildPlanUpdateBatch(
      rejectedWrite.recordId,
      updates,
      rejectedWrite.summary,
    );
    return queue.replaceRejectedWrite(rejectedWrite.id, replacement, blockedWrites);
  }

  // After a rejected publication the plan is a draft again, until the manager publishes it anew.
  if (rejectedWrite?.route === 'POST /plans/{id}/publish') {
    await queue.discardRejectedWrite(rejectedWrite.id);
  } else if (rejectedWrite) {
    await queue.replaceRejectedWrite(rejectedWrite.id, rejectedWrite);
  }
  if (countChanges(update) > 0) await queue.enqueueWrite(buildPlanUpdate(plan, update, summary));
}
