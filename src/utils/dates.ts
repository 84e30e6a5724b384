/**
 * A local date is "YYYY-MM-DD" and a local time is "HH:mm", both in the course's timezone.
 * Nothing here depends on the phone's timezone.
 */

import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;

/** An ISO timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

export function convertToZone(instant: Instant, timezone: string): Date {
  return new TZDate(new Date(instant).getTime(), timezone);
}

/** Returns a Date whose calendar fields are those of localDate. */
export function parseLocalDate(localDate: string): Date {
  return convertToZone(`${localDate}T12:00:00Z`, 'UTC');
}

export function getLocalDate(instant: Instant, timezone: string): string {
  return lightFormat(convertToZone(instant, timezone), 'yyyy-MM-dd');
}

export function getLocalTime(instant: Instant, timezone: string): string {
  return lightFormat(convertToZone(instant, timezone), 'HH:mm');
}

/** Returns the ISO timestamp, in UTC, of localTime on localDate. */
export function combineLocalTime(localDate: string, localTime: string, timezone: string): string {
  const date = parseLocalDate(localDate);
  const minuteOfDay = getMinuteOfDay(localTime);
  const instant = new TZDate(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minuteOfDay % MINUTES_PER_HOUR,
    timezone,
  );
  return new Date(instant.getTime()).toISOString();
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return getLocalDate(addDays(parseLocalDate(localDate), dayCount), 'UTC');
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
  return getISODay(parseLocalDate(localDate));
}

export function getWeekStart(localDate: string, firstDayOfWeek: number): string {
  const dayIndex = (getIsoWeekday(localDate) - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addLocalDays(localDate, -dayIndex);
}

export function getMinuteOfDay(localTime: string): number {
  const [hours = 0, minutes = 0] = localTime.split(':').map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}

/** The inverse of getMinuteOfDay. It wraps at midnight. */
export function buildLocalTime(minuteOfDay: number): string {
  return getLocalTime(minuteOfDay * MS_PER_MINUTE, 'UTC');
}

/** Rounded to the nearest minute. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((new Date(end).getTime() - new Date(start).getTime()) / MS_PER_MINUTE);
}
