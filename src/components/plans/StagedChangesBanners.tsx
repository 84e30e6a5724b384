import { useTranslation } from 'react-i18next';

import { useStagedUpdates } from '../../context/StagedUpdatesContext';
import { useFormat } from '../../hooks/common/useFormat';
import { joinDetails } from '../../utils/lists';
import { countChanges } from '../../utils/plans/stagedUpdates';
import { Banner } from '../common/Banner';

interface StagedChangesBannersProps {
  /** The date whose day view is on screen, if any. */
  openDate: string | null;
  onOpenDay: (date: string) => void;
}

/** One banner for each day with staged changes, so that none is forgotten in another week. */
export function StagedChangesBanners({ openDate, onOpenDay }: StagedChangesBannersProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  return Object.entries(useStagedUpdates().updatesByDate).map(([date, update]) => {
    const isOpen = date === openDate;
    const title = t('plans.stagedCount', { count: countChanges(update) });
    return (
      <Banner
        key={date}
        tone="warning"
        icon="circle-edit-outline"
        title={joinDetails(!isOpen && formatRelativeDate(date), title)}
        message={isOpen ? t('plans.stagedHint') : undefined}
        onPress={isOpen ? undefined : () => onOpenDay(date)}
      />
    );
  });
}
