import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { HoursSummary } from '../../types/api';
import type { DateRange } from '../../utils/periods';
import type { RecordFilter } from '../../utils/recordFilters';
import { listWeekTotals } from '../../utils/summaries/summarySeries';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { HorizontalBarChart, type HorizontalBar } from '../charts/HorizontalBarChart';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { NoteBox } from '../common/NoteBox';
import { Segments } from '../common/Segments';
import { HoursChart } from './HoursChart';
import { SummaryFigure } from './SummaryParts';

const GROUPINGS = ['person', 'week', 'taskType'] as const;

type Grouping = (typeof GROUPINGS)[number];

interface HoursSummaryCardsProps {
  summary: HoursSummary;
  filters: RecordFilter & DateRange;
  onSelectUser: (userId: string) => void;
}

export function HoursSummaryCards({ summary, filters, onSelectUser }: HoursSummaryCardsProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatDuration } = useFormat();
  const [selectedGrouping, setSelectedGrouping] = useState<Grouping>();
  const grouping = selectedGrouping ?? getDefaultGrouping(filters);
  const weeks = listWeekTotals(summary.weeks, filters);

  function buildBar(id: string, label: string, minutes: number): HorizontalBar {
    return { id, label, value: minutes, valueText: formatDuration(minutes) };
  }

  function listBars(): HorizontalBar[] {
    switch (grouping) {
      case 'person':
        return summary.people
          .map(({ userId, userName, minutes }) => ({
            ...buildBar(userId, userName, minutes),
            onPress: () => onSelectUser(userId),
          }))
          .sort((first, second) => second.value - first.value);
      case 'week':
        return weeks
          .map(({ from, to, minutes }) => buildBar(from, formatDateRange(from, to), minutes))
          .reverse();
      case 'taskType':
        return summary.taskTypes.map(({ type, minutes }) =>
          buildBar(type, getTaskTypeLabel(type), minutes),
        );
    }
  }

  const bars = listBars();
  return (
    <>
      <Card>
        <SummaryFigure
          label={t('records.hours.total')}
          valueText={formatDuration(summary.totalMinutes)}
        >
          <Badge
            label={t('records.hours.shifts', { count: summary.shiftCount })}
            icon="clock-outline"
            tone="success"
          />
        </SummaryFigure>
        {weeks.length > 1 && (
          <HoursChart
            title={t('records.hours.chart')}
            totals={weeks.map(({ from, minutes }) => ({
              label: formatDate(from, 'short'),
              minutes,
            }))}
          />
        )}
        {filters.areaId ? <NoteBox text={t('records.hours.areaNote')} /> : null}
      </Card>
      <Card>
        <Segments
          role="radio"
          options={GROUPINGS.map((value) => ({
            value,
            label: t(`records.hours.groupings.${value}`),
          }))}
          value={grouping}
          onChange={setSelectedGrouping}
        />
        {bars.length > 0 ? (
          <HorizontalBarChart key={grouping} bars={bars} tone="success" />
        ) : (
          <NoteBox
            text={t(grouping === 'taskType' ? 'records.hours.noTasks' : 'records.hours.noShifts')}
          />
        )}
      </Card>
    </>
  );
}

function getDefaultGrouping({ userId, areaId }: RecordFilter): Grouping {
  if (areaId) return 'taskType';
  return userId ? 'week' : 'person';
}
