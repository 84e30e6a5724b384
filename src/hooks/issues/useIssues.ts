import { useCallback, useEffect, useMemo } from 'react';

import { useCourse, useCurrentUser } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import { MAX_PAGE_SIZE, type ApiClient } from '../../services/apiClient';
import { fetchIssue, fetchIssues } from '../../services/issues';
import type { IssueRead } from '../../types/api';
import type { QueryParams } from '../../types/apiRoutes';
import { addLocalDays, combineLocalTime, getLocalDate } from '../../utils/dates';
import { filterIssues, RESOLVED_ISSUE_DAY_COUNT } from '../../utils/issues/issues';
import { matchesRecordFilter } from '../../utils/recordFilters';
import { useAreas } from '../areas/useAreas';
import { useToday } from '../common/useNow';
import { useSyncedPages, type PagesDefinition, type SyncedPages } from '../sync/useSyncedPages';
import type { ApplyWrite, SyncedQuery } from '../sync/useSyncedQuery';
import { useSyncedRecord } from '../sync/useSyncedRecord';
import { applyIssueWrite } from './applyIssueWrite';

type IssueQuery = Omit<NonNullable<QueryParams<'GET /issues'>>, 'cursor'>;

function useApplyWrite(): ApplyWrite<IssueRead[]> {
  const user = useCurrentUser();
  const areas = useAreas().data;
  return useCallback(
    (issues, write) => applyIssueWrite(issues, write, { user, areas }),
    [user, areas],
  );
}

export function buildIssuesQuery(api: ApiClient, filters: IssueQuery): PagesDefinition<IssueRead> {
  return {
    queryKey: ['issues', 'list', filters],
    fetchPage: (cursor) => fetchIssues(api, { ...filters, cursor }),
  };
}

/** Returns the issues that match filters, newest first. */
export function useIssues(filters: IssueQuery = {}): SyncedPages<IssueRead> {
  const api = useApi();
  const { timezone } = useCourse();
  const pages = useSyncedPages({ ...buildIssuesQuery(api, filters), applyWrite: useApplyWrite() });

  // Queued writes reach every list, so the server's filter is repeated here.
  const { from, to, userId, status, category } = filters;
  const data = useMemo(
    () =>
      filterIssues(pages.data, { status, category }).filter((issue) =>
        matchesRecordFilter(
          { localDate: getLocalDate(issue.createdAt, timezone), userId: issue.reporterId },
          { from, to, userId },
        ),
      ),
    [pages.data, timezone, from, to, userId, status, category],
  );
  return { ...pages, data };
}

export function buildCurrentIssuesQuery(
  api: ApiClient,
  today: string,
  timezone: string,
): PagesDefinition<IssueRead> {
  const firstDate = addLocalDays(today, -RESOLVED_ISSUE_DAY_COUNT);
  const unresolvedSince = combineLocalTime(firstDate, '00:00', timezone);
  return {
    ...buildIssuesQuery(api, { unresolvedSince, limit: MAX_PAGE_SIZE }),
    // The key holds no date, so that yesterday's list is still found offline.
    queryKey: ['issues', 'list', 'current'],
  };
}

/** Returns every unresolved or recently resolved issue, newest first. */
export function useCurrentIssues(): SyncedQuery<IssueRead[]> {
  const api = useApi();
  const today = useToday();
  const { timezone } = useCourse();
  const pages = useSyncedPages({
    ...buildCurrentIssuesQuery(api, today, timezone),
    applyWrite: useApplyWrite(),
  });

  const { hasNextPage, isFetchingNextPage, error, fetchNextPage } = pages;
  useEffect(() => {
    if (hasNextPage && !isFetchingNextPage && !error) fetchNextPage();
  }, [hasNextPage, isFetchingNextPage, error, fetchNextPage]);
  return pages;
}

export function useIssue(issueId: string | undefined): SyncedQuery<IssueRead | undefined> {
  const api = useApi();
  return useSyncedRecord({
    resourceName: 'issues',
    recordId: issueId,
    fetchRecord: (id) => fetchIssue(api, id),
    applyWrite: useApplyWrite(),
  });
}
