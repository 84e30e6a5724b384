import { findRejectedPlanWrite } from '../../sync/planEdits';
import { getPlanState, type EditablePlan } from '../../utils/plans/stagedUpdates';
import { useQueuedWrites } from '../sync/useQueuedWrites';

/** Returns those of plans that are a draft, or that have a staged or a rejected update. */
export function usePublishablePlans(plans: EditablePlan[]): EditablePlan[] {
  const writes = useQueuedWrites();
  return plans.filter((plan) => {
    const state = getPlanState(plan);
    if (state === 'published') return findRejectedPlanWrite(writes, plan.id) !== undefined;
    return state !== 'empty';
  });
}
