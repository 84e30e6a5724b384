import type { TaskRead } from '../../types/api';
import { indexWarnings, type PlanningData } from './daySchedule';
import type { PlanWarning } from './planWarnings';
import { isTaskStaged, type EditablePlan } from './stagedUpdates';

export interface FlaggedTask extends TaskRead {
  date: string;
  warnings: PlanWarning[];
}

/** Returns the tasks with warnings that publishing plan would send to the crew. */
export function listFlaggedTasks(plan: EditablePlan, data: PlanningData): FlaggedTask[] {
  const warningsByTaskId = indexWarnings(plan, data);
  return plan.tasks
    .filter((task) => plan.status === 'draft' || isTaskStaged(plan, task.id))
    .map((task) => ({ ...task, date: plan.date, warnings: warningsByTaskId.get(task.id) ?? [] }))
    .filter(({ warnings }) => warnings.length > 0);
}
