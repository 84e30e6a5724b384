import type { WeatherHourRead } from '../../types/api';
import { getLocalDate, getLocalTime, MS_PER_HOUR } from '../dates';

/** The server's limits for an hour's sprayRating, repeated here for labels and plan warnings. */
export const GOOD_SPRAY_WIND_KPH = 12;
export const MAX_SPRAY_WIND_KPH = 20;

/** Local hours of the day. The end is exclusive. */
export const DAYTIME_START_HOUR = 5;
export const DAYTIME_END_HOUR = 21;

const MIN_SPRAY_WINDOW_MS = 2 * MS_PER_HOUR;

export interface LocalWeatherHour extends WeatherHourRead {
  date: string;
  hourOfDay: number;
  startMs: number;
  endMs: number;
}

export function localizeHour(hour: WeatherHourRead, timezone: string): LocalWeatherHour {
  const startMs = Date.parse(hour.time);
  return {
    ...hour,
    date: getLocalDate(startMs, timezone),
    hourOfDay: Number.parseInt(getLocalTime(startMs, timezone), 10),
    startMs,
    endMs: startMs + MS_PER_HOUR,
  };
}

export function isDaytime({ hourOfDay }: LocalWeatherHour): boolean {
  return hourOfDay >= DAYTIME_START_HOUR && hourOfDay < DAYTIME_END_HOUR;
}

type SprayWindow = Pick<LocalWeatherHour, 'date' | 'startMs' | 'endMs'>;

/** Returns the first run of at least two good daytime hours, from the current hour on. */
export function findNextSprayWindow(
  hours: LocalWeatherHour[],
  nowMs: number,
): SprayWindow | undefined {
  const windows: SprayWindow[] = [];
  for (const hour of hours) {
    if (hour.sprayRating !== 'good' || !isDaytime(hour) || hour.endMs <= nowMs) continue;
    const previous = windows.at(-1);
    if (previous?.endMs === hour.startMs) previous.endMs = hour.endMs;
    else windows.push({ date: hour.date, startMs: hour.startMs, endMs: hour.endMs });
  }
  return windows.find(({ startMs, endMs }) => endMs - startMs >= MIN_SPRAY_WINDOW_MS);
}
