import { lazy, object, string, type Lazy } from 'yup';

import { i18n } from '../../i18n';
import type { TimeEntryRead } from '../../types/api';
import { buildReasonSchema } from '../corrections';
import { addLocalDays, combineLocalTime, getLocalDate, getLocalTime } from '../dates';
import { isClockedIn } from './shifts';

export interface TimeEntryFormValues {
  userId: string | null;
  date: string;
  startTime: string | null;
  /** A time before startTime is on the next day. */
  endTime: string | null;
  reason: string;
}

interface EnteredTimes {
  clockIn?: string;
  clockOut?: string;
}

export function buildCorrectionValues(entry: TimeEntryRead, timezone: string): TimeEntryFormValues {
  return {
    userId: entry.userId,
    date: getLocalDate(entry.clockIn, timezone),
    startTime: getLocalTime(entry.clockIn, timezone),
    endTime: entry.clockOut && getLocalTime(entry.clockOut, timezone),
    reason: '',
  };
}

export function endsOnNextDay({ startTime, endTime }: TimeEntryFormValues): boolean {
  return startTime !== null && endTime !== null && endTime < startTime;
}

/** Returns the timestamps entered so far. One that equals entry's keeps its recorded seconds. */
export function parseShiftTimes(
  values: TimeEntryFormValues,
  timezone: string,
  entry?: TimeEntryRead,
): EnteredTimes {
  function buildTimestamp(date: string, time: string, recorded: string | null | undefined): string {
    const isUnchanged =
      recorded &&
      getLocalDate(recorded, timezone) === date &&
      getLocalTime(recorded, timezone) === time;
    return isUnchanged ? recorded : combineLocalTime(date, time, timezone);
  }

  const { date, startTime, endTime } = values;
  const endDate = endsOnNextDay(values) ? addLocalDays(date, 1) : date;
  return {
    ...(startTime && { clockIn: buildTimestamp(date, startTime, entry?.clockIn) }),
    ...(endTime && { clockOut: buildTimestamp(endDate, endTime, entry?.clockOut) }),
  };
}

function isFuture(timestamp: string | undefined): boolean {
  return timestamp !== undefined && Date.parse(timestamp) > Date.now();
}

/** Only a shift that is still in progress may be saved without an end. */
export function canStayOpen(
  values: TimeEntryFormValues,
  timezone: string,
  entry?: TimeEntryRead,
): boolean {
  const { clockIn } = parseShiftTimes(values, timezone, entry);
  if (!clockIn) return false;
  return isClockedIn({ clockIn, clockOut: entry?.clockOut ?? null }, timezone, Date.now());
}

export function buildTimeEntrySchema(timezone: string, entry?: TimeEntryRead): Lazy<unknown> {
  return lazy((values: TimeEntryFormValues) => {
    const { clockIn, clockOut } = parseShiftTimes(values, timezone, entry);
    const isEndMissing = !clockOut && !canStayOpen(values, timezone, entry);
    const futureMessage = i18n.t('timeEntries.form.future');
    return object({
      userId: string().required(),
      startTime: string()
        .required()
        .test('past', futureMessage, () => !isFuture(clockIn)),
      endTime: string()
        .nullable()
        .test('required', i18n.t('validation.required'), () => !isEndMissing)
        .test('past', futureMessage, () => !isFuture(clockOut))
        .test(
          'duration',
          i18n.t('timeEntries.form.sameTime'),
          () => !values.endTime || values.endTime !== values.startTime,
        ),
      reason: buildReasonSchema(true),
    });
  });
}
