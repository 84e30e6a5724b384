import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useDailySeries } from '../../hooks/weather/useDailySeries';
import { useTurfFigures } from '../../hooks/weather/useTurfFigures';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import type { GrassType, WeatherDayRead } from '../../types/api';
import { convertToPercent, getGrowthLevel } from '../../utils/weather/turfOutlook';
import { findWeatherDay } from '../../utils/weather/weather';
import { LineChart } from '../charts/LineChart';
import { OutlookCard } from './OutlookCard';

const OPTIMUM_TEMPERATURES_C: Record<GrassType, number> = { cool: 20, warm: 31 };
const AXIS_PERCENTS = [0, 100];

export function GrowthPotentialCard({ days }: { days: WeatherDayRead[] }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { formatPercent } = useWeatherText();
  const { grassType } = useCourse();
  const day = findWeatherDay(days, useToday());
  const figure = useTurfFigures(day).growthPotential;
  const series = useDailySeries(days, ({ growthPotential }) => convertToPercent(growthPotential));
  const percent = convertToPercent(day?.growthPotential);
  const title = t('turf.growth.title');
  return (
    <OutlookCard
      {...figure}
      title={title}
      source={t('turf.growth.source')}
      advice={percent === null ? undefined : t(`turf.growth.advice.${getGrowthLevel(percent)}`)}
      explanation={t('turf.growth.explanation', {
        optimum: formatQuantity('temperature', OPTIMUM_TEMPERATURES_C[grassType]),
      })}
    >
      {series && (
        <LineChart
          {...series}
          title={title}
          tone="success"
          formatValue={formatPercent}
          axisValues={AXIS_PERCENTS}
        />
      )}
    </OutlookCard>
  );
}
