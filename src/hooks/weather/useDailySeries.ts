import { useTranslation } from 'react-i18next';

import type { ChartPoint } from '../../components/charts/ChartFrame';
import type { WeatherDayRead } from '../../types/api';
import { addLocalDays, DAYS_PER_WEEK, listLocalDates } from '../../utils/dates';
import { findWeatherDay } from '../../utils/weather/weather';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useNow';

interface DailySeries {
  points: ChartPoint[];
  currentIndex: number;
}

/** Returns a chart's points for a week on each side of today, or null if none has a value. */
export function useDailySeries(
  days: WeatherDayRead[],
  getValue: (day: WeatherDayRead) => number | null,
): DailySeries | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const dates = listLocalDates(addLocalDays(today, -DAYS_PER_WEEK), 2 * DAYS_PER_WEEK + 1);
  const points = dates.map((date) => {
    const day = findWeatherDay(days, date);
    return {
      label: date === today ? t('time.today') : formatDate(date, 'short'),
      value: day ? getValue(day) : null,
    };
  });
  return points.some(({ value }) => value !== null)
    ? { points, currentIndex: DAYS_PER_WEEK }
    : null;
}
