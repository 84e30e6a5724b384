import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeasurements } from '../../hooks/measurements/useMeasurements';
import { useMeasurementSummary } from '../../hooks/records/useSummaries';
import type { MeasurementType } from '../../types/api';
import type { RecordFilter } from '../../utils/recordFilters';
import { MeasurementList } from './LogLists';
import { SummaryBoundary } from './SummaryParts';
import { ClippingYieldCard, TrendCard } from './TrendCard';

interface TurfTabProps extends PropsWithChildren {
  filters: RecordFilter & { type: MeasurementType };
}

export function TurfTab({ filters, children }: TurfTabProps) {
  const { t } = useTranslation();
  const measurements = useMeasurements(filters);
  const summaryQuery = useMeasurementSummary(filters);

  return (
    <MeasurementList
      query={measurements}
      type={filters.type}
      emptyMessage={t('records.emptyMessage')}
    >
      {children}
      <SummaryBoundary
        query={summaryQuery}
        rowCount={measurements.data.length}
        renderSummary={({ trends: [trend] }) =>
          trend && (
            <>
              <TrendCard trend={trend} />
              <ClippingYieldCard trend={trend} />
            </>
          )
        }
      />
    </MeasurementList>
  );
}
