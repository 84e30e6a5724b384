import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useMeasurementFormat } from '../../hooks/measurements/useMeasurementFormat';
import { useMeasurementTarget } from '../../hooks/measurements/useMeasurementTargets';
import type { MeasurementTrend } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { buildTrendSeries } from '../../utils/summaries/summarySeries';
import { convertToDisplay } from '../../utils/units';
import type { ChartProps } from '../charts/ChartFrame';
import { LineChart } from '../charts/LineChart';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { TargetBadge } from '../measurements/TargetBadge';
import { SummaryFigure, SummaryStatistics } from './SummaryParts';

/** Clipping yield is reported in this unit in the US too. */
const YIELD_SYMBOL = 'mL/m²';
const STATISTIC_NAMES = ['minimum', 'mean', 'maximum'] as const;

interface TrendChartProps extends Pick<ChartProps, 'targetBand'> {
  /** Values are in the unit that unitSymbol names. */
  days: { date: string; value: number }[];
  unitSymbol: string;
  fractionDigits: number;
}

function TrendChart({ days, unitSymbol, fractionDigits, targetBand }: TrendChartProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const { daysPerPoint, points } = buildTrendSeries(days);
  const dateStyle = daysPerPoint === 1 ? 'short' : 'withYear';
  const title = joinDetails(
    daysPerPoint === 1
      ? t('records.turf.chart')
      : t('records.turf.groupedChart', { dayCount: daysPerPoint }),
    unitSymbol,
  );

  return (
    <>
      <AppText variant="caption">{title}</AppText>
      <LineChart
        title={title}
        tone="success"
        isContinuous
        points={points.map(({ date, value }) => ({ label: formatDate(date, dateStyle), value }))}
        formatValue={(value) => formatNumber(value, fractionDigits)}
        targetBand={targetBand}
      />
    </>
  );
}

function LatestAverage({
  date,
  valueText,
  children,
}: PropsWithChildren<{ date: string; valueText: string }>) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const label =
    date === useToday()
      ? t('records.turf.averageToday')
      : t('records.turf.averageOn', { date: formatDateRange(date, date) });

  return (
    <SummaryFigure label={label} valueText={valueText}>
      {children}
    </SummaryFigure>
  );
}

export function TrendCard({ trend }: { trend: MeasurementTrend }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getScale, formatAverage, formatTarget } = useMeasurementFormat();
  const { type, days } = trend;
  const { unit } = getScale(type);
  const target = useMeasurementTarget(type);
  const latestDay = days.at(-1);
  if (!latestDay) return null;

  return (
    <Card>
      <LatestAverage date={latestDay.date} valueText={formatAverage(type, latestDay.mean)}>
        <TargetBadge value={latestDay.mean} target={target} />
      </LatestAverage>
      <TrendChart
        days={days.map(({ date, mean }) => ({ date, value: convertToDisplay(mean, unit) }))}
        unitSymbol={unit.symbol}
        fractionDigits={Math.max(unit.fractionDigits, 2)}
        targetBand={
          target && {
            minimum: convertToDisplay(target.minimum, unit),
            maximum: convertToDisplay(target.maximum, unit),
            label: t('measurementTargets.band', { band: formatTarget(target) }),
          }
        }
      />
      <SummaryStatistics
        statistics={STATISTIC_NAMES.map((name) => ({
          label: t(`records.turf.${name}`),
          value: formatAverage(type, trend[name]),
        }))}
      />
      <Button
        label={t(target ? 'measurementTargets.edit' : 'measurementTargets.set')}
        icon="target"
        variant="outline"
        isCompact
        onPress={() => navigation.navigate('MeasurementTargetForm', { type })}
      />
    </Card>
  );
}

/** Clipping volume per square metre, which compares areas of different sizes. */
export function ClippingYieldCard({ trend }: { trend: MeasurementTrend }) {
  const { formatNumber } = useFormat();
  const days = trend.days.flatMap(({ date, mlPerM2 }) =>
    mlPerM2 === null ? [] : { date, value: mlPerM2 },
  );
  const latestDay = days.at(-1);
  if (!latestDay) return null;

  return (
    <Card>
      <LatestAverage
        date={latestDay.date}
        valueText={`${formatNumber(latestDay.value, 1)} ${YIELD_SYMBOL}`}
      />
      <TrendChart days={days} unitSymbol={YIELD_SYMBOL} fractionDigits={1} />
    </Card>
  );
}
