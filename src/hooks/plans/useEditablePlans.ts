import { useMemo } from 'react';

import { useCourse } from '../../context/AccountContext';
import { useStagedUpdates } from '../../context/StagedUpdatesContext';
import { listCoveredDates } from '../../utils/plans/planUpdates';
import { buildEditablePlan, type EditablePlan } from '../../utils/plans/stagedUpdates';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useDayPlan } from './useDayPlan';
import { useSevenDayPlans } from './useSevenDayPlans';
import type { PlanQueryOptions } from './useWeekPlan';

export function useEditablePlan(
  date: string,
  options?: PlanQueryOptions,
): SyncedQuery<EditablePlan> {
  const courseId = useCourse().id;
  const query = useDayPlan(date, options);
  const stagedUpdate = useStagedUpdates().updatesByDate[date];
  const data = useMemo(
    () => buildEditablePlan(courseId, date, query.data, stagedUpdate),
    [courseId, date, query.data, stagedUpdate],
  );
  return { ...query, data };
}

/** Returns a plan for each of the seven days from startDate. */
export function useEditablePlans(startDate: string): SyncedQuery<EditablePlan[]> {
  const courseId = useCourse().id;
  const query = useSevenDayPlans(startDate);
  const { updatesByDate } = useStagedUpdates();
  const data = useMemo(
    () =>
      listCoveredDates('week', startDate).map((date) => {
        const savedPlan = query.data.find((plan) => plan.date === date);
        return buildEditablePlan(courseId, date, savedPlan, updatesByDate[date]);
      }),
    [courseId, startDate, query.data, updatesByDate],
  );
  return { ...query, data };
}
