import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { usePeriod } from '../../hooks/records/usePeriod';
import { useTimeEntries } from '../../hooks/timeEntries/useTimeEntries';
import type { TimeEntryRead } from '../../types/api';
import { DAYS_PER_WEEK, getWeekEnd, getWeekStart, listLocalDates } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import { countMinutesByDate, sumWeekMinutes } from '../../utils/summaries/workedMinutes';
import { Card } from '../common/Card';
import { NoteBox } from '../common/NoteBox';
import { Segments } from '../common/Segments';
import { TimeEntryRow } from '../timeEntries/TimeEntryRow';
import { HoursChart } from './HoursChart';
import { RecordList } from './RecordList';
import { SummaryFigure } from './SummaryParts';

const WEEKS = ['thisWeek', 'lastWeek'] as const;

interface WeekHoursCardProps {
  minutesByDate: Map<string, number>;
  hasOpenShift: boolean;
}

function WeekHoursCard({ minutesByDate, hasOpenShift }: WeekHoursCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatDuration } = useFormat();
  const [week, setWeek] = useState<(typeof WEEKS)[number]>('thisWeek');
  const { from, to } = usePeriod(week);
  const totals = listLocalDates(from, DAYS_PER_WEEK).map((date) => ({
    label: formatDate(date, 'shortWeekday'),
    minutes: minutesByDate.get(date) ?? 0,
  }));

  return (
    <Card>
      <Segments
        role="radio"
        options={WEEKS.map((value) => ({ value, label: t(`periods.presets.${value}`) }))}
        value={week}
        onChange={setWeek}
      />
      <SummaryFigure
        label={formatDateRange(from, to)}
        valueText={formatDuration(sumWeekMinutes(minutesByDate, from))}
      />
      <HoursChart title={t('myLogs.chart')} totals={totals} />
      {hasOpenShift && <NoteBox text={t('myLogs.openShiftNote')} />}
    </Card>
  );
}

/** The totals come from the listed shifts, so they include those that are pending sync. */
export function OwnHoursList({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { firstDayOfWeek } = useCourse();
  const { formatDateRange, formatDuration } = useFormat();
  const entries = useTimeEntries({ userId });
  const minutesByDate = useMemo(() => countMinutesByDate(entries.data), [entries.data]);
  const oldestEntry = entries.data.at(-1);

  function isWeekLoaded(weekStart: string): boolean {
    if (entries.status !== 'ready' || !oldestEntry) return false;
    return !entries.hasNextPage || oldestEntry.workDate < weekStart;
  }

  function getWeekTitle({ workDate }: TimeEntryRead): string {
    const weekStart = getWeekStart(workDate, firstDayOfWeek);
    return joinDetails(
      formatDateRange(weekStart, getWeekEnd(weekStart)),
      isWeekLoaded(weekStart) && formatDuration(sumWeekMinutes(minutesByDate, weekStart)),
    );
  }

  return (
    <RecordList
      kind="hours"
      query={entries}
      emptyMessage={t('myLogs.emptyShifts')}
      getSectionTitle={getWeekTitle}
      renderRow={(entry) => <TimeEntryRow entry={entry} isPersonHidden />}
    >
      {entries.status === 'ready' && oldestEntry && (
        <WeekHoursCard
          minutesByDate={minutesByDate}
          hasOpenShift={entries.data.some(({ clockOut }) => clockOut === null)}
        />
      )}
    </RecordList>
  );
}
