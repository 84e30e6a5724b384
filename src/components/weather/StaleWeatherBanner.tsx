import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useNow } from '../../hooks/common/useNow';
import type { WeatherRead } from '../../types/api';
import { isWeatherStale } from '../../utils/weather/weather';
import { Banner } from '../common/Banner';

export function StaleWeatherBanner({ weather }: { weather: WeatherRead }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const nowMs = useNow();
  if (weather.fetchedAt === null || !isWeatherStale(weather, nowMs)) return null;
  return (
    <Banner
      tone="warning"
      icon="weather-cloudy-clock"
      title={t('weather.staleTitle')}
      message={t('weather.staleMessage', { age: formatAge(weather.fetchedAt, nowMs) })}
    />
  );
}
