import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { applyPlanUpdate } from '../../utils/plans/planUpdates';
import type { PlanEdit } from '../../utils/plans/stagedUpdates';
import { listUnassignedTasks } from '../../utils/plans/workload';
import { usePlanActions } from './usePlanActions';
import { usePublishedToast } from './usePublishedToast';

/**
 * The returned function saves urgent edits without staging them, and confirms with message.
 * A published plan cannot have an unassigned task, so in that case the edits stay staged.
 */
export function usePlanRevision(): (edits: PlanEdit[], message: string) => Promise<void> {
  const { t } = useTranslation();
  const { editPlans, sendEdits } = usePlanActions();
  const showToast = useToast();
  const showPublishedToast = usePublishedToast();

  return async (edits, message) => {
    const revisedPlans = edits
      .filter(({ plan }) => plan.status === 'published')
      .map(({ plan, update }) => applyPlanUpdate(plan, update));
    if (revisedPlans.flatMap(listUnassignedTasks).length > 0) {
      await editPlans(edits);
      return showToast({ tone: 'warning', message: t('plans.revisionStaged') });
    }
    await sendEdits(edits);
    if (revisedPlans.length === 0) return showToast({ message });
    showPublishedToast(`${message} ${t('plans.crewNotified')}`);
  };
}
