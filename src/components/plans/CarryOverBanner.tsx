import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useEarlierPlans } from '../../hooks/plans/useEarlierPlans';
import { findUnfinishedWork } from '../../utils/plans/planCopies';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import { Banner } from '../common/Banner';

/** Reminds the manager, on a draft, of the work that an ended day left unfinished. */
export function CarryOverBanner({ plan, onPress }: { plan: EditablePlan; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const unfinished = findUnfinishedWork(useEarlierPlans(plan.date), plan);
  const isUpcomingDraft = plan.status === 'draft' && plan.date >= today;
  if (!isUpcomingDraft || !unfinished || unfinished.date >= today) return null;
  return (
    <Banner
      tone="info"
      icon="calendar-arrow-right"
      title={t('carryOver.reminder', {
        count: unfinished.tasks.length,
        date: formatDate(unfinished.date),
      })}
      onPress={onPress}
    />
  );
}
