import { useMemo } from 'react';

import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import {
  fetchTimeEntries,
  fetchTimeEntry,
  type TimeEntryFilters,
} from '../../services/timeEntries';
import type { TimeEntryRead } from '../../types/api';
import { matchesRecordFilter } from '../../utils/recordFilters';
import { useSyncedPages, type PagesDefinition, type SyncedPages } from '../sync/useSyncedPages';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useSyncedRecord } from '../sync/useSyncedRecord';
import { useApplyTimeEntryWrite } from './useApplyTimeEntryWrite';

export function buildTimeEntriesQuery(
  api: ApiClient,
  filters: TimeEntryFilters,
): PagesDefinition<TimeEntryRead> {
  return {
    queryKey: ['time-entries', 'list', filters],
    fetchPage: (cursor) => fetchTimeEntries(api, filters, cursor),
  };
}

/** Returns the entries newest first. The server gives crew only their own. */
export function useTimeEntries(filters: TimeEntryFilters): SyncedPages<TimeEntryRead> {
  const api = useApi();
  const query = useSyncedPages({
    ...buildTimeEntriesQuery(api, filters),
    applyWrite: useApplyTimeEntryWrite(),
  });

  // A queued write can add an entry outside the filters, or move one out of them.
  const { from, to, userId, needsReview, clockedIn } = filters;
  const data = useMemo(
    () =>
      query.data
        .filter((entry) =>
          matchesRecordFilter(
            { localDate: entry.workDate, userId: entry.userId },
            { from, to, userId },
          ),
        )
        .filter((entry) => !needsReview || entry.needsReview)
        .filter((entry) => !clockedIn || entry.clockOut === null)
        .sort((first, second) => Date.parse(second.clockIn) - Date.parse(first.clockIn)),
    [query.data, from, to, userId, needsReview, clockedIn],
  );
  return { ...query, data };
}

export function useTimeEntry(entryId: string | undefined): SyncedQuery<TimeEntryRead | undefined> {
  const api = useApi();
  return useSyncedRecord({
    resourceName: 'time-entries',
    recordId: entryId,
    fetchRecord: (id) => fetchTimeEntry(api, id),
    applyWrite: useApplyTimeEntryWrite(),
  });
}
