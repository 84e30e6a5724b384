import { v5 as uuidv5 } from 'uuid';

import type { PlanScope } from '../types/api';

/** Returns the id that the server derives too, so two managers offline start the same plan. */
export function derivePlanId(courseId: string, scope: PlanScope, date: string): string {
  return uuidv5(`${scope}:${date}`, courseId);
}
