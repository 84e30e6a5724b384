import { v5 as uuidv5 } from 'uuid';

import type { PlanCreate, PlanScope } from '../../types/api';
import { addLocalDays, listLocalDates } from '../dates';

export const PLAN_SCOPES: PlanScope[] = ['day', 'week'];

const SEARCH_RADIUS_DAYS = 60;

/** Returns the id that the server derives too, so two managers offline start the same plan. */
export function derivePlanId(courseId: string, scope: PlanScope, date: string): string {
  return uuidv5(`${scope}:${date}`, courseId);
}

/** planId is a hash, so this tries each scope and date within SEARCH_RADIUS_DAYS of today. */
export function findPlanKey(
  courseId: string,
  planId: string,
  today: string,
): Required<PlanCreate> | undefined {
  const dates = listLocalDates(addLocalDays(today, -SEARCH_RADIUS_DAYS), 2 * SEARCH_RADIUS_DAYS);
  return dates
    .flatMap((date) => PLAN_SCOPES.map((scope) => ({ scope, date })))
    .find(({ scope, date }) => derivePlanId(courseId, scope, date) === planId);
}
