import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useDailySeries } from '../../hooks/weather/useDailySeries';
import { useTurfFigures } from '../../hooks/weather/useTurfFigures';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import type { WeatherDayRead } from '../../types/api';
import {
  convertToPercent,
  DOLLAR_SPOT_ALERT_PERCENT,
  findDollarSpotPeak,
  roundRiskPercent,
} from '../../utils/weather/turfOutlook';
import { findWeatherDay, listWeekAhead } from '../../utils/weather/weather';
import { LineChart } from '../charts/LineChart';
import { OutlookCard } from './OutlookCard';

const MODEL_MINIMUM_C = 10;
const MODEL_MAXIMUM_C = 35;
const AXIS_PERCENTS = [0, 30];

export function DollarSpotCard({ days }: { days: WeatherDayRead[] }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormat();
  const { formatPercent } = useWeatherText();
  const today = useToday();
  const day = findWeatherDay(days, today);
  const { value, badge } = useTurfFigures(day).dollarSpot;
  const series = useDailySeries(days, ({ dollarSpotRisk }) => convertToPercent(dollarSpotRisk));
  const peak = findDollarSpotPeak(listWeekAhead(days, today), today);
  const peakLabel =
    peak &&
    t('turf.dollarSpot.peak', {
      percent: formatPercent(peak.percent, 1),
      day: formatDate(peak.date, 'weekday'),
    });
  const title = t('turf.dollarSpot.title');
  const limits = {
    limit: formatPercent(DOLLAR_SPOT_ALERT_PERCENT),
    minimum: formatQuantity('temperature', MODEL_MINIMUM_C),
    maximum: formatQuantity('temperature', MODEL_MAXIMUM_C),
  };

  function getAdvice(): string {
    if (typeof day?.dollarSpotRisk !== 'number') return t('turf.dollarSpot.advice.none', limits);
    if (day.dollarSpotAlert) return t('turf.dollarSpot.advice.alert');
    return t(peak ? 'turf.dollarSpot.advice.rising' : 'turf.dollarSpot.advice.low');
  }

  return (
    <OutlookCard
      title={title}
      source={t('turf.dollarSpot.source')}
      value={value}
      badge={peakLabel ? { label: peakLabel, icon: 'trending-up', tone: 'danger' } : badge}
      advice={getAdvice()}
      explanation={t('turf.dollarSpot.explanation', limits)}
    >
      {series && (
        <LineChart
          {...series}
          title={title}
          tone="danger"
          formatValue={(percent) => formatPercent(roundRiskPercent(percent), 1)}
          axisValues={AXIS_PERCENTS}
          threshold={{
            value: DOLLAR_SPOT_ALERT_PERCENT,
            label: t('turf.dollarSpot.threshold', limits),
          }}
        />
      )}
    </OutlookCard>
  );
}
