/**
 * A local date is "YYYY-MM-DD" and a local time is "HH:mm", both in the course's timezone.
 * Nothing here depends on the phone's timezone.
 */

import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

export const DAYS_PER_WEEK = 7;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;
export const MS_PER_DAY = HOURS_PER_DAY * MS_PER_HOUR;

/** An ISO timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

const MAX_CACHED_CLOCK_COUNT = 10_000;

const formatsByTimezone = new Map<string, Intl.DateTimeFormat>();
// Most renders convert the current minute, and on Hermes each Intl call goes to the platform.
const clockMsByZoneMinute = new Map<string, number>();

function getZoneFormat(timezone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimezone.get(timezone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatsByTimezone.set(timezone, format);
  return format;
}

/** It reads Intl directly, because @date-fns/tz needs its own timezone database on Hermes. */
function readClockMs(date: Date, timezone: string): number {
  const digits = getZoneFormat(timezone).format(date).match(/\d+/g) ?? [];
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = digits.map(Number);
  // Some engines write midnight as 24:00.
  return Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute);
}

/** Returns a Date whose fields are what clocks in timezone show at instant, to the minute. */
export function convertToZone(instant: Instant, timezone: string): Date {
  const date = new Date(instant);
  const key = `${timezone} ${Math.floor(date.getTime() / MS_PER_MINUTE)}`;
  const clockMs = clockMsByZoneMinute.get(key) ?? readClockMs(date, timezone);
  if (clockMsByZoneMinute.size >= MAX_CACHED_CLOCK_COUNT) clockMsByZoneMinute.clear();
  clockMsByZoneMinute.set(key, clockMs);
  return new UTCDate(clockMs);
}

/** Returns a Date whose calendar fields are those of localDate. */
export function parseLocalDate(localDate: string): Date {
  return new UTCDate(`${localDate}T12:00:00Z`);
}

function formatLocalDate(date: Date): string {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getLocalDate(instant: Instant, timezone: string): string {
  return formatLocalDate(convertToZone(instant, timezone));
}

export function getLocalTime(instant: Instant, timezone: string): string {
  return lightFormat(convertToZone(instant, timezone), 'HH:mm');
}

/**
 * Returns the ISO timestamp, in UTC, of localTime on localDate.
 * A time that a clock change repeats means its first occurrence; one that it skips moves forward.
 */
export function combineLocalTime(localDate: string, localTime: string, timezone: string): string {
  const clockMs = Date.parse(localDate) + getMinuteOfDay(localTime) * MS_PER_MINUTE;
  const getClockMs = (instantMs: number): number => convertToZone(instantMs, timezone).getTime();
  const applyOffsetAt = (instantMs: number): number =>
    clockMs - (getClockMs(instantMs) - instantMs);

  const earlierOffsetMs = applyOffsetAt(clockMs - MS_PER_DAY);
  const candidates = [earlierOffsetMs, applyOffsetAt(clockMs + MS_PER_DAY)];
  const exactMs = candidates.find((instantMs) => getClockMs(instantMs) === clockMs);
  return new Date(exactMs ?? earlierOffsetMs).toISOString();
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return formatLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Negative when endDate precedes startDate. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function listLocalDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(startDate, index));
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(localDate: string): number {
  return new Date(localDate).getUTCDay() || DAYS_PER_WEEK;
}

export function getWeekStart(localDate: string, firstDayOfWeek: number): string {
  const dayIndex = (getIsoWeekday(localDate) - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addLocalDays(localDate, -dayIndex);
}

export function getWeekEnd(weekStart: string): string {
  return addLocalDays(weekStart, DAYS_PER_WEEK - 1);
}

export function isInWeek(localDate: string, weekStart: string): boolean {
  return weekStart <= localDate && localDate <= getWeekEnd(weekStart);
}

export function getMinuteOfDay(localTime: string): number {
  const [hours = 0, minutes = 0] = localTime.split(':').map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}

/** The inverse of getMinuteOfDay. It wraps at midnight. */
export function buildLocalTime(minuteOfDay: number): string {
  return lightFormat(new UTCDate(minuteOfDay * MS_PER_MINUTE), 'HH:mm');
}

/** Stops at 23:59 instead of wrapping into the next day. */
export function addMinutesWithinDay(localTime: string, minuteCount: number): string {
  return buildLocalTime(Math.min(getMinuteOfDay(localTime) + minuteCount, MINUTES_PER_DAY - 1));
}

/** Rounded to the nearest minute. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((new Date(end).getTime() - new Date(start).getTime()) / MS_PER_MINUTE);
}
