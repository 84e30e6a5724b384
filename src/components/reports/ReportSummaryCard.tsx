import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../../theme/metrics';
import type { ReportReadiness } from '../../types/api';
import { REPORT_ICONS, type ReportFilter } from '../../utils/reports/reports';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { FlexColumn, Row } from '../common/Row';

interface ReportSummaryCardProps {
  filter: ReportFilter;
  readiness: ReportReadiness;
}

export function ReportSummaryCard({ filter, readiness }: ReportSummaryCardProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatNumber } = useFormat();
  const { rowCount, incompleteCount } = readiness;
  const hasRequiredFields = filter.type === 'sprayRegister' || filter.type === 'hours';
  return (
    <Card>
      <Row gap={spacing.gap}>
        <IconTile icon={REPORT_ICONS[filter.type]} size={52} />
        <FlexColumn>
          <AppText variant="header">
            {t('reports.rowCount', { count: rowCount, amount: formatNumber(rowCount) })}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {formatDateRange(filter.from, filter.to)}
          </AppText>
        </FlexColumn>
      </Row>
      <AppText variant="secondary" color="textSecondary">
        {t(`reports.contents.${filter.type}`)}
      </AppText>
      {hasRequiredFields && (
        <Row>
          {incompleteCount > 0 ? (
            <Badge
              tone="warning"
              icon="alert-outline"
              label={t('reports.incompleteCount', { count: incompleteCount })}
            />
          ) : (
            <Badge tone="success" icon="check-circle-outline" label={t('reports.complete')} />
          )}
        </Row>
      )}
    </Card>
  );
}
