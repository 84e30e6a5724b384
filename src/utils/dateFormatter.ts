import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { TFunction } from 'i18next';

import type { UnitSystem } from '../types/api';
import {
  convertToZone,
  countDaysBetween,
  countMinutesBetween,
  getLocalDate,
  getMinuteOfDay,
  HOURS_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  parseLocalDate,
  type Instant,
} from './dates';

const DAY_FIRST_PATTERNS = {
  long: 'EEEE d MMMM',
  medium: 'EEE d MMM',
  short: 'd MMM',
  withYear: 'd MMM yyyy',
  month: 'MMMM yyyy',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  dayOfMonth: 'd',
};
const MONTH_FIRST_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  long: 'EEEE, MMMM d',
  medium: 'EEE, MMM d',
  short: 'MMM d',
  withYear: 'MMM d, yyyy',
};
const SPANISH_PATTERNS = { ...DAY_FIRST_PATTERNS, long: "EEEE d 'de' MMMM" };

export type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

export interface DateFormatter {
  is24Hour: boolean;
  /** The default style gives "Tue 15 Jun", or "15 Jun 2024" outside the current year. */
  formatDate: (localDate: string, style?: DateStyle) => string;
  /** "Today", "Tomorrow" or "Yesterday"; otherwise as formatDate. */
  formatRelativeDate: (localDate: string, style?: DateStyle) => string;
  /** "17 May – 15 Jun" */
  formatDateRange: (startDate: string, endDate: string) => string;
  /** "6:15" for an instant. */
  formatTime: (instant: Instant) => string;
  /** "6:15" for "06:15". */
  formatLocalTime: (localTime: string) => string;
  /** "Today 6:15" */
  formatDateTime: (instant: Instant) => string;
  /** "6:15" today, and "Tue 15 Jun 6:15" on another day. It can follow "until" or "updated". */
  formatShortDateTime: (instant: Instant) => string;
  /** "2 h 30 min" */
  formatDuration: (minuteCount: number) => string;
  /** "12 min ago" */
  formatAge: (instant: Instant, now: Instant) => string;
}

interface DateFormatterOptions {
  t: TFunction;
  language: string;
  timezone: string;
  units: UnitSystem;
}

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatter({
  t,
  language,
  timezone,
  units,
}: DateFormatterOptions): DateFormatter {
  const is24Hour = units === 'metric';
  const englishPatterns = units === 'us' ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
  const patterns = language === 'es' ? SPANISH_PATTERNS : englishPatterns;
  const options = { locale: language === 'es' ? es : enUS };
  const timePattern = is24Hour ? 'H:mm' : 'h:mm aaa';
  const getToday = (): string => getLocalDate(Date.now(), timezone);
  const isInCurrentYear = (localDate: string): boolean =>
    localDate.slice(0, 4) === getToday().slice(0, 4);

  function formatDate(localDate: string, style?: DateStyle): string {
    const pattern = patterns[style ?? (isInCurrentYear(localDate) ? 'medium' : 'withYear')];
    return capitalizeFirstLetter(format(parseLocalDate(localDate), pattern, options));
  }

  function formatRelativeDate(localDate: string, style?: DateStyle): string {
    const dayOffset = countDaysBetween(getToday(), localDate);
    if (dayOffset === 0) return t('time.today');
    if (dayOffset === 1) return t('time.tomorrow');
    return dayOffset === -1 ? t('time.yesterday') : formatDate(localDate, style);
  }

  function formatTime(instant: Instant): string {
    return format(convertToZone(instant, timezone), timePattern, options);
  }

  return {
    is24Hour,
    formatDate,
    formatRelativeDate,
    formatTime,
    formatDateRange(startDate, endDate) {
      const end = formatDate(endDate, isInCurrentYear(endDate) ? 'short' : 'withYear');
      if (startDate === endDate) return end;
      const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
      return `${formatDate(startDate, isSameYear ? 'short' : 'withYear')} – ${end}`;
    },
    formatLocalTime: (localTime) =>
      format(convertToZone(getMinuteOfDay(localTime) * MS_PER_MINUTE, 'UTC'), timePattern, options),
    formatDateTime: (instant) =>
      `${formatRelativeDate(getLocalDate(instant, timezone))} ${formatTime(instant)}`,
    formatShortDateTime(instant) {
      const localDate = getLocalDate(instant, timezone);
      const time = formatTime(instant);
      return localDate === getToday() ? time : `${formatDate(localDate)} ${time}`;
    },
    formatDuration(minuteCount) {
      const hours = Math.floor(Math.round(minuteCount) / MINUTES_PER_HOUR);
      const minutes = Math.round(minuteCount) % MINUTES_PER_HOUR;
      if (hours === 0) return t('time.minutes', { minutes });
      return minutes === 0
        ? t('time.hours', { hours })
        : t('time.hoursAndMinutes', { hours, minutes });
    },
    formatAge(instant, now) {
      const minutes = countMinutesBetween(instant, now);
      const hours = Math.floor(minutes / MINUTES_PER_HOUR);
      if (minutes < 1) return t('time.justNow');
      if (hours < 1) return t('time.minutesAgo', { minutes });
      if (hours < HOURS_PER_DAY) return t('time.hoursAgo', { hours });
      return t('time.daysAgo', { count: Math.floor(hours / HOURS_PER_DAY) });
    },
  };
}
