import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { usePublishablePlans } from '../../hooks/plans/usePublishablePlans';
import { usePublishedToast } from '../../hooks/plans/usePublishedToast';
import type { PlanningData } from '../../utils/plans/daySchedule';
import { listFlaggedTasks, type FlaggedTask } from '../../utils/plans/planPublishing';
import type { PlanRange } from '../../utils/plans/stagedUpdates';
import { listUnassignedTasks } from '../../utils/plans/workload';
import { Button } from '../common/Button';
import { FlaggedTasksSheet } from './FlaggedTasksSheet';

interface PublishButtonProps {
  range: PlanRange;
  data: PlanningData;
  /** Called instead of publishing, with the first date that has an unassigned task. */
  onUnassigned: (date: string) => void;
}

/** Publishes in one tap, unless a task has no assignee or has a warning. */
export function PublishButton({ range, data, onUnassigned }: PublishButtonProps) {
  const { t } = useTranslation();
  const { publishPlans } = usePlanActions();
  const showToast = useToast();
  const showError = useErrorToast();
  const showPublishedToast = usePublishedToast();
  const [flaggedTasks, setFlaggedTasks] = useState<FlaggedTask[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const plans = usePublishablePlans(range.plans);
  const isRevision = plans.length > 0 && plans.every((plan) => plan.status === 'published');
  const kind = isRevision ? 'revision' : range.scope;

  function publishRange(): void {
    setIsConfirming(false);
    publishPlans(range).then(() => showPublishedToast(t(`plans.published.${kind}`)), showError);
  }

  function requestPublication(): void {
    const incompletePlan = plans.find((plan) => listUnassignedTasks(plan).length > 0);
    if (incompletePlan) {
      const count = plans.flatMap(listUnassignedTasks).length;
      showToast({ tone: 'danger', message: t('plans.assignFirst', { count }) });
      return onUnassigned(incompletePlan.date);
    }
    const tasks = plans.flatMap((plan) => listFlaggedTasks(plan, data));
    if (tasks.length === 0) return publishRange();
    setFlaggedTasks(tasks);
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label={t(`plans.publish.${kind}`)}
        flex={1}
        isDisabled={plans.length === 0}
        onPress={requestPublication}
      />
      <FlaggedTasksSheet
        isOpen={isConfirming}
        tasks={flaggedTasks}
        data={data}
        onConfirm={publishRange}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
