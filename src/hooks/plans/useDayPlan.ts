import type { PlanRead } from '../../types/api';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useWeekPlan, type PlanQueryOptions } from './useWeekPlan';

/** data is undefined when date has no plan that the user may see. */
export function useDayPlan(
  date: string,
  options?: PlanQueryOptions,
): SyncedQuery<PlanRead | undefined> {
  const week = useWeekPlan(date, options);
  return { ...week, data: week.data.find((plan) => plan.date === date) };
}
