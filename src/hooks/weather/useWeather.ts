import { useMemo } from 'react';

import { useCourse } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchWeather, fetchWeatherHours } from '../../services/weather';
import type { WeatherHourRead, WeatherRead } from '../../types/api';
import { addLocalDays, DAYS_PER_WEEK, MS_PER_MINUTE } from '../../utils/dates';
import type { DateRange } from '../../utils/periods';
import { NO_WEATHER } from '../../utils/weather/weather';
import { localizeHour, type LocalWeatherHour } from '../../utils/weather/weatherHours';
import { useToday } from '../common/useNow';
import {
  NO_ITEMS,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';

// The query keys hold no date, so that yesterday's forecast is still found offline.
const REFETCH_INTERVAL_MS = 15 * MS_PER_MINUTE;

export function getWeatherRange(today: string): DateRange {
  return { from: addLocalDays(today, -DAYS_PER_WEEK), to: addLocalDays(today, DAYS_PER_WEEK) };
}

export function buildWeatherQuery(api: ApiClient, today: string): QueryDefinition<WeatherRead> {
  return {
    queryKey: ['weather', 'days'],
    queryFn: () => fetchWeather(api, getWeatherRange(today)),
  };
}

/** Returns the current conditions, and the days from a week ago to a week ahead. */
export function useWeather(): SyncedQuery<WeatherRead> {
  const api = useApi();
  const today = useToday();
  return useSyncedQuery({
    ...buildWeatherQuery(api, today),
    fallbackData: NO_WEATHER,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function buildWeatherHoursQuery(
  api: ApiClient,
  today: string,
): QueryDefinition<WeatherHourRead[]> {
  return {
    queryKey: ['weather', 'hours'],
    queryFn: () => fetchWeatherHours(api, { from: today, to: addLocalDays(today, DAYS_PER_WEEK) }),
  };
}

/** Returns the hours from the start of today to a week ahead. */
export function useWeatherHours(): SyncedQuery<LocalWeatherHour[]> {
  const api = useApi();
  const today = useToday();
  const { timezone } = useCourse();
  const query = useSyncedQuery<WeatherHourRead[]>({
    ...buildWeatherHoursQuery(api, today),
    fallbackData: NO_ITEMS,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const data = useMemo(
    () => query.data.map((hour) => localizeHour(hour, timezone)),
    [query.data, timezone],
  );
  return { ...query, data };
}
