import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useHoursSummary } from '../../hooks/records/useSummaries';
import { useTimeEntries } from '../../hooks/timeEntries/useTimeEntries';
import type { DateRange } from '../../utils/periods';
import type { RecordFilter } from '../../utils/recordFilters';
import { Banner } from '../common/Banner';
import { TimeEntryRow } from '../timeEntries/TimeEntryRow';
import { HoursSummaryCards } from './HoursSummaryCards';
import { RecordList } from './RecordList';
import { SummaryBoundary } from './SummaryParts';

function ReviewBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, hasNextPage } = useTimeEntries({ needsReview: true });
  const count = data.length;
  if (count === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={
        hasNextPage
          ? t('records.hours.reviewMany', { total: count })
          : t('records.hours.review', { count })
      }
      onPress={() => navigation.navigate('ClockInReview')}
    />
  );
}

interface HoursTabProps extends PropsWithChildren {
  filters: RecordFilter & DateRange;
  onSelectUser: (userId: string) => void;
}

export function HoursTab({ filters, onSelectUser, children }: HoursTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormat();
  const entries = useTimeEntries(filters);
  const summaryQuery = useHoursSummary(filters);

  return (
    <RecordList
      kind="hours"
      query={entries}
      emptyMessage={t('records.emptyMessage')}
      getSectionTitle={({ workDate }) => formatRelativeDate(workDate)}
      renderRow={(entry) => <TimeEntryRow entry={entry} isDateHidden />}
      onAdd={() => navigation.navigate('TimeEntryForm', { userId: filters.userId ?? undefined })}
    >
      {children}
      <ReviewBanner />
      <SummaryBoundary
        query={summaryQuery}
        rowCount={entries.data.length}
        renderSummary={(summary) => (
          <HoursSummaryCards summary={summary} filters={filters} onSelectUser={onSelectUser} />
        )}
      />
    </RecordList>
  );
}
