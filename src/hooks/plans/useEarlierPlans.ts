import { addLocalDays, DAYS_PER_WEEK } from '../../utils/dates';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import { useEditablePlans } from './useEditablePlans';

/** Returns the plans of the seven days before date, in date order. A day not yet loaded is empty. */
export function useEarlierPlans(date: string): EditablePlan[] {
  return useEditablePlans(addLocalDays(date, -DAYS_PER_WEEK)).data;
}
