import { useMemo } from 'react';

import type { PlanRead } from '../../types/api';
import { getWeekEnd, isInWeek } from '../../utils/dates';
import { indexById } from '../../utils/records';
import { combineQueryStates } from '../sync/queryState';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useWeekPlan } from './useWeekPlan';

/** Returns, in date order, the day plans of the seven days from startDate, on any weekday. */
export function useSevenDayPlans(startDate: string): SyncedQuery<PlanRead[]> {
  const firstWeek = useWeekPlan(startDate);
  const lastWeek = useWeekPlan(getWeekEnd(startDate));
  const data = useMemo(() => {
    const plans = indexById([...firstWeek.data, ...lastWeek.data]).values();
    return [...plans].filter(({ date }) => isInWeek(date, startDate));
  }, [firstWeek.data, lastWeek.data, startDate]);
  return { ...combineQueryStates(firstWeek, lastWeek), data };
}
