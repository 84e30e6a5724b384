import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useNow } from '../../hooks/common/useNow';
import {
  findNextSprayWindow,
  GOOD_SPRAY_WIND_KPH,
  MAX_SPRAY_WIND_KPH,
  type LocalWeatherHour,
} from '../../utils/weather/weatherHours';
import { OutlookCard } from './OutlookCard';
import { SprayRatingGrid } from './SprayRatingGrid';

const GOOD_MINIMUM_C = 5;
const GOOD_MAXIMUM_C = 28;

export function SprayWindowCard({ hours }: { hours: LocalWeatherHour[] }) {
  const { t } = useTranslation();
  const { formatQuantity, formatRelativeDate, formatTime } = useFormat();
  const nowMs = useNow();
  const sprayWindow = findNextSprayWindow(hours, nowMs);
  const limits = {
    goodWind: formatQuantity('speed', GOOD_SPRAY_WIND_KPH),
    maxWind: formatQuantity('speed', MAX_SPRAY_WIND_KPH),
    minimum: formatQuantity('temperature', GOOD_MINIMUM_C),
    maximum: formatQuantity('temperature', GOOD_MAXIMUM_C),
  };
  const cardProps = {
    title: t('turf.spray.title'),
    explanation: t('turf.spray.explanation', limits),
  };
  if (!hours.some((hour) => hour.endMs > nowMs)) {
    return <OutlookCard {...cardProps} summary={t('weather.unavailable')} />;
  }
  return (
    <OutlookCard
      {...cardProps}
      summary={
        sprayWindow
          ? `${formatRelativeDate(sprayWindow.date)} ${formatTime(sprayWindow.startMs)}–${formatTime(sprayWindow.endMs)}`
          : t('turf.spray.noWindow')
      }
      advice={t('turf.spray.advice', limits)}
    >
      <SprayRatingGrid hours={hours} nowMs={nowMs} />
    </OutlookCard>
  );
}
