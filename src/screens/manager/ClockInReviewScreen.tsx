import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { TimeEntryRow } from '../../components/timeEntries/TimeEntryRow';
import { useFormat } from '../../hooks/common/useFormat';
import { useTimeEntries } from '../../hooks/timeEntries/useTimeEntries';
import type { StackScreenProps } from '../../navigation/routes';

export function ClockInReviewScreen({ navigation }: StackScreenProps<'ClockInReview'>) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const entries = useTimeEntries({ needsReview: true });
  return (
    <ListScreen
      title={t('timeEntries.review.title')}
      subtitle={t('timeEntries.review.subtitle')}
      query={entries}
      items={entries.data}
      getSectionTitle={(entry) => formatRelativeDate(entry.workDate)}
      renderRow={(entry) => <TimeEntryRow entry={entry} isDateHidden />}
      emptyState={
        <EmptyState
          icon="clock-check-outline"
          title={t('timeEntries.review.emptyTitle')}
          message={t('timeEntries.review.emptyMessage')}
        />
      }
      actions={
        <Button
          label={t('timeEntries.form.addTitle')}
          icon="plus"
          variant="outline"
          flex={1}
          onPress={() => navigation.navigate('TimeEntryForm')}
        />
      }
    />
  );
}
