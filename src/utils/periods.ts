import { addLocalDays, getWeekStart } from './dates';

const RECENT_DAY_COUNT = 30;

export const PERIOD_PRESETS = [
  'today',
  'last30Days',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;

/** Local dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export type Period = (typeof PERIOD_PRESETS)[number] | DateRange;

function getMonthStart(localDate: string): string {
  return `${localDate.slice(0, 'YYYY-MM'.length)}-01`;
}

function getYearStart(localDate: string): string {
  return `${localDate.slice(0, 'YYYY'.length)}-01-01`;
}

/** The current week, month and year end today. */
export function resolvePeriod(period: Period, today: string, firstDayOfWeek: number): DateRange {
  const getCourseWeekStart = (date: string): string => getWeekStart(date, firstDayOfWeek);

  function getPreviousRange(getStart: (localDate: string) => string): DateRange {
    const to = addLocalDays(getStart(today), -1);
    return { from: getStart(to), to };
  }

  switch (period) {
    case 'today':
      return { from: today, to: today };
    case 'last30Days':
      return { from: addLocalDays(today, 1 - RECENT_DAY_COUNT), to: today };
    case 'thisWeek':
      return { from: getCourseWeekStart(today), to: today };
    case 'lastWeek':
      return getPreviousRange(getCourseWeekStart);
    case 'thisMonth':
      return { from: getMonthStart(today), to: today };
    case 'lastMonth':
      return getPreviousRange(getMonthStart);
    case 'thisYear':
      return { from: getYearStart(today), to: today };
    case 'lastYear':
      return getPreviousRange(getYearStart);
    default:
      return period;
  }
}
