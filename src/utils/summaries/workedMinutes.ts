import type { TimeEntryRead } from '../../types/api';
import { countMinutesBetween, DAYS_PER_WEEK, listLocalDates } from '../dates';
import { sumValues } from '../numbers';

/**
 * Returns one person's worked minutes by work date. It repeats the server's rule, so that totals
 * work offline: an open shift is left out, and shared minutes count for the earlier shift.
 */
export function countMinutesByDate(
  entries: Pick<TimeEntryRead, 'workDate' | 'clockIn' | 'clockOut'>[],
): Map<string, number> {
  const minutesByDate = new Map<string, number>();
  const sortedEntries = [...entries].sort(
    (first, second) => Date.parse(first.clockIn) - Date.parse(second.clockIn),
  );
  let countedUntilMs = 0;
  for (const { workDate, clockIn, clockOut } of sortedEntries) {
    if (clockOut === null) continue;
    const startMs = Math.max(Date.parse(clockIn), countedUntilMs);
    countedUntilMs = Math.max(Date.parse(clockOut), countedUntilMs);
    const minutes = countMinutesBetween(startMs, countedUntilMs);
    minutesByDate.set(workDate, (minutesByDate.get(workDate) ?? 0) + minutes);
  }
  return minutesByDate;
}

export function sumWeekMinutes(minutesByDate: Map<string, number>, weekStart: string): number {
  return sumValues(
    listLocalDates(weekStart, DAYS_PER_WEEK).map((date) => minutesByDate.get(date) ?? 0),
  );
}
