import { useCallback } from 'react';

import { useCourse } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchDayPlans } from '../../services/plans';
import type { QueuedWrite } from '../../sync/writes';
import type { PlanRead } from '../../types/api';
import { getWeekEnd, getWeekStart } from '../../utils/dates';
import {
  NO_ITEMS,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';
import { applyPlanWrite } from './applyPlanWrite';

export interface PlanQueryOptions {
  refetchInterval?: number | false;
}

export function buildWeekPlanQuery(api: ApiClient, weekStart: string): QueryDefinition<PlanRead[]> {
  return {
    queryKey: ['plans', weekStart],
    queryFn: () => fetchDayPlans(api, weekStart, getWeekEnd(weekStart)),
  };
}

/**
 * Returns, in date order, the day plans that exist in the course's week that contains date.
 * Crew get published plans with their own tasks; managers get drafts and every task too.
 */
export function useWeekPlan(date: string, options?: PlanQueryOptions): SyncedQuery<PlanRead[]> {
  const api = useApi();
  const { id: courseId, firstDayOfWeek } = useCourse();
  const weekStart = getWeekStart(date, firstDayOfWeek);
  const applyWrite = useCallback(
    (plans: PlanRead[], write: QueuedWrite) =>
      applyPlanWrite(plans, write, { courseId, weekStart }),
    [courseId, weekStart],
  );
  return useSyncedQuery({
    ...options,
    ...buildWeekPlanQuery(api, weekStart),
    fallbackData: NO_ITEMS,
    applyWrite,
  });
}
