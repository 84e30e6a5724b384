import { useCourse } from '../../context/AccountContext';
import { useStagedUpdates } from '../../context/StagedUpdatesContext';
import {
  buildPlanCreation,
  buildPlanPublication,
  buildPlanUpdateBatch,
} from '../../services/plans';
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
  const { formatDate, formatDateRange } = useFormat();

  function isRejected(planId: string): boolean {
    return findRejectedPlanWrite(queue.getWrites(), planId) !== undefined;
  }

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

  /** Several days are one write, so that each affected person gets one notification. */
  async function sendRevisions(edits: PlanEdit[]): Promise<void> {
    const [firstEdit, lastEdit] = [edits[0], edits.at(-1)];
    if (!firstEdit || !lastEdit) return;
    if (firstEdit === lastEdit) return sendEdit(firstEdit);

    const updates = Object.fromEntries(
      edits.map((edit) => [edit.plan.id, combineWithStaged(edit)]),
    );
    const summary = formatDateRange(firstEdit.plan.date, lastEdit.plan.date);
    await queue.enqueueWrite(buildPlanUpdateBatch(firstEdit.plan.id, updates, summary));
    for (const { plan } of edits) setStagedUpdate(plan.date, {});
  }

  async function sendEdits(edits: PlanEdit[]): Promise<void> {
    const revisions: PlanEdit[] = [];
    for (const edit of edits) {
      if (edit.plan.status === 'draft' || isRejected(edit.plan.id)) await sendEdit(edit);
      else revisions.push(edit);
    }
    await sendRevisions(revisions);
  }

  async function publishPlans({ scope, startDate, plans }: PlanRange): Promise<void> {
    const changedPlans = plans.filter(
      (plan) => isRejected(plan.id) || getPlanState(plan) === 'changed',
    );
    await sendEdits(changedPlans.map((plan) => ({ plan, update: {} })));
    if (!plans.some((plan) => getPlanState(plan) === 'draft')) return;

    const rangePlan = { ...buildEmptyPlan(courseId, scope, startDate), days: plans };
    const summary = formatDate(startDate);
    if (scope === 'week') await queue.enqueueWrite(buildPlanCreation(rangePlan, summary));
    await queue.enqueueWrite(buildPlanPublication(rangePlan, summary));
  }

  return { editPlans, sendEdits, publishPlans };
}
