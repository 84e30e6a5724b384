import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCourse, useCurrentUser } from '../../context/AccountContext';
import { isSnapshotPending } from '../../sync/snapshotState';
import type { TaskRead } from '../../types/api';
import { NetworkError } from '../../utils/apiError';
import { getLocalDate } from '../../utils/dates';
import { listAssignedTasks } from '../../utils/tasks/workday';
import { useIsOnline } from '../common/useIsOnline';
import { useToday } from '../common/useNow';
import { useDayPlan } from '../plans/useDayPlan';
import type { QueryState } from '../sync/queryState';

export interface OwnDay extends QueryState {
  date: string;
  isPublished: boolean;
  notice: string;
  tasks: TaskRead[];
}

function getUncachedStatus(error: Error | null, isOnline: boolean): QueryState['status'] {
  if (!isOnline || error instanceof NetworkError) return 'offline';
  return error ? 'error' : 'loading';
}

/** The user's part of the published plan of date. */
export function useOwnDay(date: string): OwnDay {
  const queryClient = useQueryClient();
  const { timezone } = useCourse();
  const userId = useCurrentUser().id;
  const today = useToday();
  const isOnline = useIsOnline();
  const { data: plan, ...query } = useDayPlan(date);
  const isPublished = plan?.status === 'published';

  // A response cached on an earlier date may predate the plan's publication.
  const isOutdated =
    query.status === 'ready' && !isPublished && getLocalDate(query.updatedAtMs, timezone) < today;
  const { refetch } = query;
  useEffect(() => {
    if (isOutdated && !isSnapshotPending(queryClient)) void refetch();
  }, [isOutdated, queryClient, refetch]);

  return {
    ...query,
    status: isOutdated ? getUncachedStatus(query.error, isOnline) : query.status,
    date,
    isPublished,
    notice: isPublished ? plan.notice : '',
    tasks: listAssignedTasks(plan, userId),
  };
}
