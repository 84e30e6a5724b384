import { useMemo } from 'react';

import type { PlanRead } from '../../types/api';
import { getWeekEnd } from '../../utils/dates';
import { indexById } from '../../utils/records';
import { combineQueryStates } from '../sync/queryState';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useWeekPlan } from './useWeekPlan';

/** Returns, in date order, the day plans of the seven days from startDate, on any weekday. */
export function useSevenDayPlans(startDate: string): SyncedQuery<PlanRead[]> {
  const endDate = getWeekEnd(startDate);
  const firstWeek = useWeekPlan(startDate);
  const lastWeek = useWeekPlan(endDate);
  const data = useMemo(() => {
    const plans = indexById([...firstWeek.data, ...lastWeek.data]).values();
    return [...plans].filter(({ date }) => startDate <= date && date <= endDate);
  }, [firstWeek.data, lastWeek.data, startDate, endDate]);
  return { ...combineQueryStates(firstWeek, lastWeek), data };
}
