import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { OptionTiles } from '../../components/common/OptionTiles';
import { Segments } from '../../components/common/Segments';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import {
  RecordFilterChips,
  type FilterSelection,
} from '../../components/records/RecordFilterChips';
import { ReadinessSection } from '../../components/reports/ReadinessSection';
import { ReportActions } from '../../components/reports/ReportActions';
import { UnsentWritesBanner } from '../../components/reports/UnsentWritesBanner';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { usePeriod } from '../../hooks/records/usePeriod';
import { useReportReadiness } from '../../hooks/reports/useReportReadiness';
import type { StackScreenProps } from '../../navigation/routes';
import type { ReportFormat, ReportType } from '../../types/api';
import { exceedsRowLimit, REPORT_ICONS, type ReportFilter } from '../../utils/reports/reports';

/** The job board opens from the Plan Editor instead. */
const REPORT_TYPES: ReportType[] = [
  'sprayRegister',
  'hours',
  'machineUsage',
  'measurements',
  'issues',
];
const REPORT_FORMATS: ReportFormat[] = ['pdf', 'csv'];

function buildInitialSelection({
  from,
  to,
  userId,
  areaId,
}: Partial<ReportFilter> = {}): FilterSelection {
  return {
    period: from && to ? { from, to } : 'thisYear',
    userId: userId ?? undefined,
    areaId: areaId ?? undefined,
  };
}

export function ReportsScreen({ route }: StackScreenProps<'Reports'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [type, setType] = useState(route.params?.type ?? 'sprayRegister');
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [selection, setSelection] = useState(buildInitialSelection(route.params));
  const { from, to } = usePeriod(selection.period);
  const isAreaIgnored = type === 'hours' && selection.areaId !== undefined;
  const areaId = isAreaIgnored ? undefined : selection.areaId;
  const filter: ReportFilter = { type, from, to, userId: selection.userId, areaId };
  const readiness = useReportReadiness(filter);

  return (
    <ScrollScreen
      title={t('reports.title')}
      query={isOnline ? readiness : undefined}
      controls={
        <>
          <OptionTiles
            accessibilityLabel={t('reports.type')}
            options={REPORT_TYPES.map((value) => ({
              value,
              label: t(`reports.types.${value}`),
              icon: REPORT_ICONS[value],
            }))}
            value={type}
            onChange={setType}
          />
          <RecordFilterChips filters={selection} onChange={setSelection} />
          <Segments
            role="radio"
            options={REPORT_FORMATS.map((value) => ({
              value,
              label: t(`reports.formats.${value}`),
            }))}
            value={format}
            onChange={setFormat}
          />
          {isAreaIgnored && (
            <Banner tone="info" icon="information-outline" title={t('reports.areaIgnored')} />
          )}
          <UnsentWritesBanner />
        </>
      }
      actions={
        <ReportActions
          filter={filter}
          format={format}
          isDisabled={!isOnline || exceedsRowLimit(readiness.data, format)}
        />
      }
    >
      {isOnline ? (
        <ReadinessSection
          filter={filter}
          format={format}
          readiness={readiness.data}
          onSelectCsv={() => setFormat('csv')}
        />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t('states.offlineTitle')}
          message={t('reports.offlineMessage')}
        />
      )}
    </ScrollScreen>
  );
}
