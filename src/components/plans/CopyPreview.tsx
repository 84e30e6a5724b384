import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { joinDetails } from '../../utils/lists';
import { sumValues } from '../../utils/numbers';
import type { DayCopy } from '../../utils/plans/planCopies';
import { countAssignees, listUnassignedTasks, sumDurations } from '../../utils/plans/workload';
import { Banner } from '../common/Banner';

/** Says what a copy will add, and where it differs from its source. */
export function CopyPreview({ copies }: { copies: DayCopy[] }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const tasks = copies.flatMap((copy) => copy.tasks);
  const skippedCount = sumValues(copies.map((copy) => copy.skippedCount));
  const reassignedCount = sumValues(copies.map((copy) => copy.reassignedCount));
  const unassignedCount = listUnassignedTasks({ tasks }).length;

  if (tasks.length === 0) {
    const message = t(skippedCount > 0 ? 'planCopy.allPlanned' : 'planCopy.emptySource');
    return (
      <Banner
        tone="neutral"
        icon="calendar-blank-outline"
        title={t('planCopy.nothing')}
        message={message}
      />
    );
  }
  const differences = [
    tasks.some((task) => task.cutDirection) && t('planCopy.rotated'),
    skippedCount > 0 && t('planCopy.skipped', { count: skippedCount }),
    reassignedCount > 0 && t('planCopy.reassigned', { count: reassignedCount }),
  ];
  return (
    <>
      <Banner
        tone="success"
        icon="clipboard-check-outline"
        title={joinDetails(
          t('plans.taskCount', { count: tasks.length }),
          t('plans.personCount', { count: countAssignees(tasks) }),
          formatDuration(sumDurations(tasks)),
        )}
        message={differences.filter(Boolean).join(' ')}
      />
      {unassignedCount > 0 && (
        <Banner
          tone="warning"
          icon="account-question-outline"
          title={t('planCopy.unassigned', { count: unassignedCount })}
        />
      )}
    </>
  );
}
