/** The server's rules on a shift's times, repeated so that the clock works offline. */

import type { TimeEntryRead } from '../../types/api';
import { combineLocalTime, countMinutesBetween, getLocalDate, MS_PER_HOUR } from '../dates';

const AUTO_OPEN_TIME = '23:59';
/** Past midnight, a younger open entry is still its user's current shift. */
const OVERNIGHT_SHIFT_LIMIT_MS = 12 * MS_PER_HOUR;

type ShiftTimes = Pick<TimeEntryRead, 'clockIn' | 'clockOut'>;

/** An entry without the fields that deriveShiftFields adds. */
export type StoredShift = Omit<TimeEntryRead, 'workDate' | 'minutes' | 'needsReview'>;

/** True for a shift in progress, and false for one whose clock-out was forgotten. */
export function isClockedIn(
  { clockIn, clockOut }: ShiftTimes,
  timezone: string,
  nowMs: number,
): boolean {
  if (clockOut !== null) return false;
  return (
    getLocalDate(clockIn, timezone) === getLocalDate(nowMs, timezone) ||
    nowMs - Date.parse(clockIn) < OVERNIGHT_SHIFT_LIMIT_MS
  );
}

/** Totals exclude such an entry, so only a correction takes it off the review list. */
export function isMissingClockOut(entry: Pick<TimeEntryRead, 'clockOut' | 'flags'>): boolean {
  return entry.clockOut === null && entry.flags.includes('autoOpen');
}

/** Sets the fields that follow from the entry's times, including the autoOpen flag. */
export function deriveShiftFields(
  shift: StoredShift,
  timezone: string,
  nowMs: number,
): TimeEntryRead {
  const { clockIn, clockOut, reviewedFlags } = shift;
  const workDate = getLocalDate(clockIn, timezone);
  const autoOpenAtMs = Date.parse(combineLocalTime(workDate, AUTO_OPEN_TIME, timezone));
  const flags: TimeEntryRead['flags'] = shift.flags.filter((flag) => flag !== 'autoOpen');
  if ((clockOut ? Date.parse(clockOut) : nowMs) > autoOpenAtMs) flags.push('autoOpen');
  return {
    ...shift,
    workDate,
    flags,
    minutes: clockOut ? countMinutesBetween(clockIn, clockOut) : null,
    needsReview:
      isMissingClockOut({ clockOut, flags }) || flags.some((flag) => !reviewedFlags.includes(flag)),
  };
}
