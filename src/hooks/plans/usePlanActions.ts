import { useCourse } from '../../context/AccountContext';
import { useStagedUpdates } from '../../context/StagedUpdatesContext';
import { buildPlanCreation, buildPlanPublication } from '../../services/plans';
import { findRejectedPlanWrite, savePlanUpdate } from '../../sync/planEdits';
import type { PlanUpdate } from '../../types/api';
import { buildEmptyPlan } from '../../utils/plans/planUpdates';
import {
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
  /** Publishes the range's drafts, and the staged or rejected updates of its plans. */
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

  async function sendEdit(edit: PlanEdit): Promise<void> {
    const { plan } = edit;
    const summary = formatDate(plan.date);
    if (!plan.savedPlan) await queue.enqueueWrite(buildPlanCreation(plan, summary));
    await savePlanUpdate(queue, plan, combineWithStaged(edit), summary);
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
      const isRejected = findRejectedPlanWrite(queue.getWrites(), plan.id) !== undefined;
      if (isRejected || getPlanState(plan) === 'changed') await sendEdit({ plan, update: {} });
    }
    if (!plans.some((plan) => getPlanState(plan) === 'draft')) return;

    const rangePlan = { ...buildEmptyPlan(courseId, scope, startDate), days: plans };
    const summary = formatDate(startDate);
    if (scope === 'week') await queue.enqueueWrite(buildPlanCreation(rangePlan, summary));
    await queue.enqueueWrite(buildPlanPublication(rangePlan, summary));
  }

  return { editPlans, sendEdits, publishPlans };
}
