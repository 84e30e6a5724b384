import { listChangedIds, type QueuedWrite } from '../../sync/writes';
import type { IssueTaskCreate, PlanCreate, PlanRead, TaskStatusUpdate } from '../../types/api';
import {
  applyPlanUpdate,
  applyTaskStatus,
  buildEmptyPlan,
  listCoveredDates,
} from '../../utils/plans/planUpdates';

interface PlanWeek {
  courseId: string;
  weekStart: string;
}

function addMissingDays(
  plans: PlanRead[],
  { date, scope = 'day' }: PlanCreate,
  { courseId, weekStart }: PlanWeek,
): PlanRead[] {
  const createdDates = listCoveredDates(scope, date);
  return listCoveredDates('week', weekStart).flatMap((weekDate) => {
    const plan = plans.find((candidate) => candidate.date === weekDate);
    if (plan) return [plan];
    return createdDates.includes(weekDate) ? [buildEmptyPlan(courseId, 'day', weekDate)] : [];
  });
}

function addIssueTask(plans: PlanRead[], body: IssueTaskCreate, week: PlanWeek): PlanRead[] {
  const { date, planId, ...upsert } = body;
  if (!date) return plans;
  return addMissingDays(plans, { date }, week).map((plan) =>
    plan.date === date ? applyPlanUpdate(plan, { upsertTasks: [upsert] }) : plan,
  );
}

function setTaskStatus(plan: PlanRead, taskId: string, update: TaskStatusUpdate): PlanRead {
  if (!plan.tasks.some(({ id }) => id === taskId)) return plan;
  const tasks = plan.tasks.map((task) =>
    task.id === taskId ? applyTaskStatus(task, update) : task,
  );
  return { ...plan, tasks };
}

/** Returns the day plans of week with write applied. */
export function applyPlanWrite(plans: PlanRead[], write: QueuedWrite, week: PlanWeek): PlanRead[] {
  switch (write.route) {
    case 'POST /plans':
      return addMissingDays(plans, write.body, week);
    case 'PATCH /plans':
      return plans.map((plan) => {
        const update = write.body.updatesByPlanId[plan.id];
        return update ? applyPlanUpdate(plan, update) : plan;
      });
    case 'PATCH /plans/{id}':
      return plans.map((plan) =>
        plan.id === write.recordId ? applyPlanUpdate(plan, write.body) : plan,
      );
    case 'POST /plans/{id}/publish':
      // After a rejection the crew has no plan, so it must not look published.
      if (write.rejection) return plans;
      return plans.map((plan) =>
        plan.status === 'draft' && listChangedIds(write).includes(plan.id)
          ? { ...plan, status: 'published', revision: 1, publishedAt: write.createdAt }
          : plan,
      );
    case 'POST /issues/{id}/task':
      return addIssueTask(plans, write.body, week);
    case 'PATCH /tasks/{id}':
      return plans.map((plan) => setTaskStatus(plan, write.recordId, write.body));
    default:
      return plans;
  }
}
