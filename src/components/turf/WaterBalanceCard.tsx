import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useDailySeries } from '../../hooks/weather/useDailySeries';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import type { WeatherDayRead } from '../../types/api';
import { DAYS_PER_WEEK } from '../../utils/dates';
import { convertToDisplay } from '../../utils/units';
import { summarizeWaterBalance } from '../../utils/weather/turfOutlook';
import { BarChart } from '../charts/BarChart';
import { AppText } from '../common/AppText';
import { OutlookCard } from './OutlookCard';

export function WaterBalanceCard({ days }: { days: WeatherDayRead[] }) {
  const { t } = useTranslation();
  const { formatQuantity, getUnit } = useFormat();
  const { formatChartValue } = useWeatherText();
  const unit = getUnit('rainfall');
  const balance = summarizeWaterBalance(days, useToday());
  const series = useDailySeries(days, ({ precipMm }) =>
    precipMm === null ? null : convertToDisplay(precipMm, unit),
  );
  const cardProps = { title: t('turf.water.title'), explanation: t('turf.water.explanation') };
  if (!balance || !series) return <OutlookCard {...cardProps} summary={t('weather.unavailable')} />;

  const { balanceMm, rainMm, evapotranspirationMm } = balance;
  const isDeficit = balanceMm < 0;
  return (
    <OutlookCard
      {...cardProps}
      value={`${isDeficit ? '−' : '+'}${formatQuantity('rainfall', Math.abs(balanceMm))}`}
      badge={
        isDeficit
          ? { label: t('turf.water.deficit'), icon: 'water-minus', tone: 'warning' }
          : { label: t('turf.water.surplus'), icon: 'water-plus', tone: 'info' }
      }
      advice={t('turf.water.advice', {
        rain: formatQuantity('rainfall', rainMm),
        loss: formatQuantity('rainfall', evapotranspirationMm),
      })}
    >
      <AppText variant="badge" color="textSecondary">
        {t('turf.water.dailyRain')}
      </AppText>
      <BarChart
        {...series}
        title={t('turf.water.dailyRain')}
        tone="info"
        formatValue={(value) => formatChartValue(value, unit)}
        threshold={{
          value: convertToDisplay(evapotranspirationMm / DAYS_PER_WEEK, unit),
          label: t('turf.water.dailyLoss'),
        }}
      />
    </OutlookCard>
  );
}
