import type { ConditionsRead, WeatherDayRead, WeatherRead } from '../../types/api';
import { DAYS_PER_WEEK, MS_PER_HOUR } from '../dates';

const STALE_AGE_MS = 12 * MS_PER_HOUR;

export const NO_WEATHER: WeatherRead = {
  currentConditions: null,
  days: [],
  fetchedAt: null,
  isStale: false,
};

/** weather.isStale describes the time of the response, so a cached copy also needs its age checked. */
export function isWeatherStale(weather: WeatherRead, nowMs: number): boolean {
  if (weather.fetchedAt === null) return false;
  return weather.isStale || nowMs - Date.parse(weather.fetchedAt) > STALE_AGE_MS;
}

/** Returns null when weather is missing or stale. */
export function getFreshConditions(weather: WeatherRead, nowMs: number): ConditionsRead | null {
  return isWeatherStale(weather, nowMs) ? null : weather.currentConditions;
}

export function findWeatherDay(days: WeatherDayRead[], date: string): WeatherDayRead | undefined {
  return days.find((day) => day.date === date);
}

/** Returns up to 7 of days, from startDate on. */
export function listWeekAhead(days: WeatherDayRead[], startDate: string): WeatherDayRead[] {
  return days.filter((day) => day.date >= startDate).slice(0, DAYS_PER_WEEK);
}
