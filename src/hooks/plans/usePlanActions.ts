import { useCourse } from '../../context/AccountContext';
import { useStagedUpdates } from '../../context/StagedUpdatesContext';
import { buildPlanCreation, buildPlanPublication, buildPlanUpdate } from '../../services/plans';
import { listChangedIds, type QueuedWrite } from '../../sync/writes';
import type { PlanRead, PlanUpdate } from '../../types/api';
import { buildEmptyPlan } from '../../utils/plans/planUpdates';
import {
  countChanges,
  getPlanState,
  mergePlanUpdates,
  pickPlanChanges,
  type PlanEdit,
  type PlanRange,
} from '../../utils/plans/stagedUpdates';
import { useFormat } from '../common/useFormat';
import { useWriteQueue } from '../sync/useQueuedWrites';

interface PlanActions {
  /** Saves the edit of a draft, and stages the edit of a published plan. */
  editPlans: (edits: PlanEdit[]) => Promise<void>;
  /** Saves each edit now. On a published plan, it makes one revision with whatever was staged. */
  sendEdits: (edits: PlanEdit[]) => Promise<void>;
  /** Publishes the range's drafts, and the staged updates of its published plans. */
  publishPlans: (range: PlanRange) => Promise<void>;
}

function combineWithStaged({ plan, update }: PlanEdit): PlanUpdate {
  return pickPlanChanges(plan.savedPlan ?? plan, mergePlanUpdates(plan.stagedUpdate, update));
}

export function usePlanActions(): PlanActions {
  const courseId = useCourse().id;
  const queue = useWriteQueue();
  const { setStagedUpdate } = useStagedUpdates();
  const { formatDate } = useFormat();

  function findRejectedWrite(plan: PlanRead): QueuedWrite | undefined {
    return queue
      .getWrites()
      .find((write) => write.rejection && listChangedIds(write).includes(plan.id));
  }

  /** The plan shows as a draft again, and its rejected publication would block later writes. */
  async function discardRejectedPublication(plan: PlanRead): Promise<void> {
    const write = findRejectedWrite(plan);
    if (write?.route === 'POST /plans/{id}/publish') await queue.discardRejectedWrite(write.id);
  }

  /** After a rejected update, edit is its correction, so the two are sent as one. */
  async function sendEdit(edit: PlanEdit): Promise<void> {
    const { plan } = edit;
    const update = combineWithStaged(edit);
    const summary = formatDate(plan.date);
    if (!plan.savedPlan) await queue.enqueueWrite(buildPlanCreation(plan, summary));
    await discardRejectedPublication(plan);

    const rejectedWrite = findRejectedWrite(plan);
    if (rejectedWrite?.route === 'PATCH /plans/{id}') {
      const correction = mergePlanUpdates(rejectedWrite.body, update);
      await queue.replaceRejectedWrite(
        rejectedWrite.id,
        buildPlanUpdate(plan, correction, summary),
      );
    } else if (countChanges(update) > 0) {
      await queue.enqueueWrite(buildPlanUpdate(plan, update, summary));
    }
    setStagedUpdate(plan.date, {});
  }

  async function editPlans(edits: PlanEdit[]): Promise<void> {
    for (const edit of edits) {
      if (edit.plan.status === 'draft') await sendEdit(edit);
      else setStagedUpdate(edit.plan.date, combineWithStaged(edit));
    }
  }

  async function sendEdits(edits: PlanEdit[]): Promise<void> {
    for (const edit of edits) await sendEdit(edit);
  }

  async function publishPlans({ scope, startDate, plans }: PlanRange): Promise<void> {
    for (const plan of plans) {
      await discardRejectedPublication(plan);
      if (getPlanState(plan) === 'changed') await sendEdit({ plan, update: {} });
    }
    if (!plans.some((plan) => getPlanState(plan) === 'draft')) return;

    const rangePlan = { ...buildEmptyPlan(courseId, scope, startDate), days: plans };
    const summary = formatDate(startDate);
    if (scope === 'week') await queue.enqueueWrite(buildPlanCreation(rangePlan, summary));
    await queue.enqueueWrite(buildPlanPublication(rangePlan, summary));
  }

  return { editPlans, sendEdits, publishPlans };
}
