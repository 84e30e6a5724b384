import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useNextMorning } from '../../hooks/weather/useNextMorning';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import type { WeatherDayRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { FROST_TEMPERATURE_C } from '../../utils/weather/turfOutlook';
import { findWeatherDay, listWeekAhead } from '../../utils/weather/weather';
import { DailyAlertCard } from './DailyAlertCard';

export function FrostCard({ days }: { days: WeatherDayRead[] }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { describeFrost, formatTemperature } = useWeatherText();
  const morning = useNextMorning();
  const day = findWeatherDay(days, morning.date);
  return (
    <DailyAlertCard
      title={t('turf.frost.title')}
      summary={joinDetails(morning.label, day && describeFrost(day))}
      advice={t(day?.frostAlert ? 'turf.frost.alertAdvice' : 'turf.frost.advice')}
      explanation={t('turf.frost.explanation', {
        limit: formatQuantity('temperature', FROST_TEMPERATURE_C),
      })}
      alerts={listWeekAhead(days, morning.date).map(({ date, morningMinC, frostAlert }) => ({
        date,
        isAlert: morningMinC === null ? null : frostAlert,
        value: formatTemperature(morningMinC),
      }))}
    />
  );
}
