import type { WeekMinutes } from '../../types/api';
import { addLocalDays, countDaysBetween, DAYS_PER_WEEK, getWeekEnd } from '../dates';
import { groupItems } from '../lists';
import { sumValues } from '../numbers';
import type { DateRange } from '../periods';

/** A phone-wide chart cannot show more points apart. */
const MAX_TREND_POINT_COUNT = 92;

export interface WeekTotal extends DateRange {
  minutes: number;
}

/** Returns every week from the first of weeks to the last, with its dates limited to range. */
export function listWeekTotals(weeks: WeekMinutes[], range: DateRange): WeekTotal[] {
  const firstDate = weeks[0]?.startDate;
  const lastDate = weeks.at(-1)?.startDate;
  if (!firstDate || !lastDate) return [];

  const minutesByStartDate = new Map(weeks.map(({ startDate, minutes }) => [startDate, minutes]));
  const weekCount = countDaysBetween(firstDate, lastDate) / DAYS_PER_WEEK + 1;
  return Array.from({ length: weekCount }, (_, index) => {
    const startDate = addLocalDays(firstDate, index * DAYS_PER_WEEK);
    const endDate = getWeekEnd(startDate);
    return {
      from: startDate < range.from ? range.from : startDate,
      to: endDate > range.to ? range.to : endDate,
      minutes: minutesByStartDate.get(startDate) ?? 0,
    };
  });
}

interface TrendSeries {
  daysPerPoint: number;
  /** Evenly spaced. value is null where nothing was measured. */
  points: { date: string; value: number | null }[];
}

/** days are in ascending order. Over a long period, each point is the mean of several days. */
export function buildTrendSeries(days: { date: string; value: number }[]): TrendSeries {
  const firstDate = days[0]?.date;
  const lastDate = days.at(-1)?.date;
  if (!firstDate || !lastDate) return { daysPerPoint: 1, points: [] };

  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  const daysPerPoint = Math.ceil(dayCount / MAX_TREND_POINT_COUNT);
  const daysByIndex = groupItems(days, ({ date }) =>
    Math.floor(countDaysBetween(firstDate, date) / daysPerPoint),
  );
  const points = Array.from({ length: Math.ceil(dayCount / daysPerPoint) }, (_, index) => {
    const values = daysByIndex.get(index)?.map(({ value }) => value);
    return {
      date: addLocalDays(firstDate, index * daysPerPoint),
      value: values ? sumValues(values) / values.length : null,
    };
  });
  return { daysPerPoint, points };
}
