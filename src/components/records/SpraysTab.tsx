import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApplicationRecords } from '../../hooks/applications/useApplicationRecords';
import { useFormat } from '../../hooks/common/useFormat';
import { useApplicationSummary } from '../../hooks/records/useSummaries';
import type { ApplicationSummary, ProductTotal, ProductUnit } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import type { RecordFilter } from '../../utils/recordFilters';
import { HorizontalBarChart } from '../charts/HorizontalBarChart';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { NoteBox } from '../common/NoteBox';
import { Segments } from '../common/Segments';
import { ApplicationList } from './LogLists';
import { SummaryBoundary, SummaryFigure } from './SummaryParts';

const GROUPINGS = ['products', 'activeIngredients'] as const;
const PRODUCT_UNITS: ProductUnit[] = ['L', 'kg'];

/** A volume cannot be compared with a mass, so each unit has its own chart. */
function UnitTotals({ unit, totals }: { unit: ProductUnit; totals: ProductTotal[] }) {
  const { t } = useTranslation();
  const { formatArea, formatQuantity } = useFormat();
  const bars = totals
    .filter((total) => total.unit === unit)
    .sort((first, second) => second.totalQty - first.totalQty)
    .map(({ name, totalQty, areaTreatedM2, recordCount }) => ({
      id: name,
      label: name,
      value: totalQty,
      valueText: formatQuantity(unit === 'L' ? 'volume' : 'mass', totalQty),
      footer: (
        <AppText variant="secondary">
          {joinDetails(
            t('records.sprays.count', { count: recordCount }),
            formatArea(areaTreatedM2),
          )}
        </AppText>
      ),
    }));
  if (bars.length === 0) return null;

  return (
    <View>
      <AppText role="heading" variant="label" color="textSecondary">
        {t(`records.sprays.units.${unit}`)}
      </AppText>
      <HorizontalBarChart bars={bars} tone={unit === 'L' ? 'success' : 'info'} />
    </View>
  );
}

function ProductTotalsCard({ summary }: { summary: ApplicationSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('products');

  return (
    <Card>
      <SummaryFigure
        label={t('records.sprays.total')}
        valueText={formatNumber(summary.recordCount)}
      >
        <Badge
          label={t('records.sprays.products', { count: summary.products.length })}
          icon="flask-outline"
          tone="success"
        />
      </SummaryFigure>
      <Segments
        role="radio"
        options={GROUPINGS.map((value) => ({
          value,
          label: t(`records.sprays.groupings.${value}`),
        }))}
        value={grouping}
        onChange={setGrouping}
      />
      {PRODUCT_UNITS.map((unit) => (
        <UnitTotals key={unit} unit={unit} totals={summary[grouping]} />
      ))}
      {grouping === 'activeIngredients' && <NoteBox text={t('records.sprays.ingredientNote')} />}
    </Card>
  );
}

export function SpraysTab({ filters, children }: PropsWithChildren<{ filters: RecordFilter }>) {
  const { t } = useTranslation();
  const records = useApplicationRecords(filters);
  const summaryQuery = useApplicationSummary(filters);

  return (
    <ApplicationList query={records} emptyMessage={t('records.emptyMessage')}>
      {children}
      <SummaryBoundary
        query={summaryQuery}
        rowCount={records.data.length}
        renderSummary={(summary) => <ProductTotalsCard summary={summary} />}
      />
    </ApplicationList>
  );
}
