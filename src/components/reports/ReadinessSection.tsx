import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { ReportFormat, ReportReadiness } from '../../types/api';
import { exceedsRowLimit, type ReportFilter } from '../../utils/reports/reports';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { IncompleteRecordList } from './IncompleteRecordList';
import { ReportSummaryCard } from './ReportSummaryCard';

interface ReadinessSectionProps {
  filter: ReportFilter;
  format: ReportFormat;
  readiness: ReportReadiness;
  onSelectCsv: () => void;
}

/** What the report will hold, and what to correct before sharing it. */
export function ReadinessSection({
  filter,
  format,
  readiness,
  onSelectCsv,
}: ReadinessSectionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (readiness.rowCount === 0) {
    return (
      <EmptyState
        icon="file-search-outline"
        tone="neutral"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    );
  }
  return (
    <>
      {exceedsRowLimit(readiness, format) && (
        <Banner
          tone="warning"
          icon="file-alert-outline"
          title={t('reports.tooLongTitle')}
          message={t('reports.tooLongMessage', { limit: formatNumber(readiness.maxPdfRowCount) })}
          action={{ label: t('reports.useCsv'), onPress: onSelectCsv }}
        />
      )}
      <ReportSummaryCard filter={filter} readiness={readiness} />
      <IncompleteRecordList type={filter.type} readiness={readiness} />
    </>
  );
}
