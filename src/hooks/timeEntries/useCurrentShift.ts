import { useCourse, useCurrentUser } from '../../context/AccountContext';
import type { TimeEntryFilters } from '../../services/timeEntries';
import type { TimeEntryRead } from '../../types/api';
import { getLocalDate } from '../../utils/dates';
import { isClockedIn } from '../../utils/timeEntries/shifts';
import { useNow } from '../common/useNow';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useTimeEntries } from './useTimeEntries';

export const RECENT_ENTRY_COUNT = 10;

/** There is no date filter, so the cached query still holds an overnight shift the next day. */
export function buildRecentEntryFilters(userId: string): TimeEntryFilters {
  return { userId, limit: RECENT_ENTRY_COUNT };
}

export function useOwnRecentEntries(): SyncedQuery<TimeEntryRead[]> {
  return useTimeEntries(buildRecentEntryFilters(useCurrentUser().id));
}

interface CurrentShift {
  /** The shift in progress. */
  openEntry: TimeEntryRead | undefined;
  /** The latest shift that ended today. */
  closedEntry: TimeEntryRead | undefined;
}

export function useCurrentShift(): CurrentShift {
  const { timezone } = useCourse();
  const nowMs = useNow();
  const entries = useOwnRecentEntries().data;
  const today = getLocalDate(nowMs, timezone);
  return {
    // Of two open entries the server has the older one, and rejects the other.
    openEntry: entries.findLast((entry) => isClockedIn(entry, timezone, nowMs)),
    closedEntry: entries.find(
      ({ clockOut }) => clockOut && getLocalDate(clockOut, timezone) === today,
    ),
  };
}
