import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import type { TaskRead } from '../../types/api';
import { buildTaskUpsert } from '../../utils/plans/planUpdates';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import { useErrorToast } from '../common/useErrorToast';
import { usePlanActions } from './usePlanActions';

interface TaskAddition {
  plan: EditablePlan;
  tasks: TaskRead[];
}

/** The returned function reports its outcome in a toast. */
export function useTaskAddition(): (additions: TaskAddition[]) => void {
  const { t } = useTranslation();
  const { editPlans } = usePlanActions();
  const showToast = useToast();
  const showError = useErrorToast();

  return (additions) => {
    const edits = additions
      .filter(({ tasks }) => tasks.length > 0)
      .map(({ plan, tasks }) => ({ plan, update: { upsertTasks: tasks.map(buildTaskUpsert) } }));
    const count = additions.flatMap(({ tasks }) => tasks).length;
    editPlans(edits).then(
      () => showToast({ message: t('plans.tasksAdded', { count }) }),
      showError,
    );
  };
}
