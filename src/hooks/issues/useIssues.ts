import { useCallback, useEffect, useMemo } from 'react';

import { useCourse, useCurrentUser } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import { fetchIssue, fetchIssues } from '../../services/issues';
import type { IssueRead } from '../../types/api';
import type { QueryParams } from '../../types/apiRoutes';
import { isNotFound } from '../../utils/apiError';
import { addLocalDays, combineLocalTime, getLocalDate } from '../../utils/dates';
import { filterIssues, RESOLVED_ISSUE_DAY_COUNT } from '../../utils/issues/issues';
import { matchesRecordFilter } from '../../utils/recordFilters';
import { useAreas } from '../areas/useAreas';
import { useToday } from '../common/useNow';
import { useSyncedPages, type SyncedPages } from '../sync/useSyncedPages';
import type { ApplyWrite, SyncedQuery } from '../sync/useSyncedQuery';
import { useSyncedRecord } from '../sync/useSyncedRecord';
import { applyIssueWrite } from './applyIssueWrite';

const MAX_PAGE_SIZE = 200;

type IssueQuery = Omit<NonNullable<QueryParams<'GET /issues'>>, 'cursor'>;

function useApplyWrite(): ApplyWrite<IssueRead[]> {
  const user = useCurrentUser();
  const areas = useAreas().data;
  return useCallback(
    (issues, write) => applyIssueWrite(issues, write, { user, areas }),
    [user, areas],
  );
}

/** Returns the issues that match filters, newest first. cacheKey identifies the cached list. */
export function useIssues(
  filters: IssueQuery = {},
  cacheKey: IssueQuery | string = filters,
): SyncedPages<IssueRead> {
  const api = useApi();
  const { timezone } = useCourse();
  const pages = useSyncedPages({
    queryKey: ['issues', 'list', cacheKey],
    fetchPage: (cursor) => fetchIssues(api, { ...filters, cursor }),
    applyWrite: useApplyWrite(),
  });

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

/** Returns every unresolved or recently resolved issue, newest first. */
export function useCurrentIssues(): SyncedQuery<IssueRead[]> {
  const { timezone } = useCourse();
  const firstDate = addLocalDays(useToday(), -RESOLVED_ISSUE_DAY_COUNT);
  const unresolvedSince = combineLocalTime(firstDate, '00:00', timezone);
  // The cache key has no date, so yesterday's list is still there on an offline morning.
  const pages = useIssues({ unresolvedSince, limit: MAX_PAGE_SIZE }, 'current');

  const { hasNextPage, isFetchingNextPage, error, fetchNextPage } = pages;
  useEffect(() => {
    if (hasNextPage && !isFetchingNextPage && !error) fetchNextPage();
  }, [hasNextPage, isFetchingNextPage, error, fetchNextPage]);
  return pages;
}

/** data is undefined, with status 'ready', once the issue has been deleted. */
export function useIssue(issueId: string | undefined): SyncedQuery<IssueRead | undefined> {
  const api = useApi();
  const query = useSyncedRecord({
    resourceName: 'issues',
    recordId: issueId,
    fetchRecord: (id) => fetchIssue(api, id),
    applyWrite: useApplyWrite(),
  });
  return isNotFound(query.error)
    ? { ...query, data: undefined, status: 'ready', error: null }
    : query;
}
