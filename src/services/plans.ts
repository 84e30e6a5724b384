import type { Write } from '../sync/writes';
import type { PlanRead, PlanUpdate, TaskRead, TaskStatusUpdate } from '../types/api';
import { listUpdatedTaskIds } from '../utils/plans/stagedUpdates';
import type { ApiClient } from './apiClient';

export async function fetchDayPlans(
  api: ApiClient,
  startDate: string,
  endDate: string,
): Promise<PlanRead[]> {
  return (await api.sendRequest('GET /plans', { query: { date: startDate, to: endDate } })).items;
}

export function buildPlanCreation({ id, date, scope, days }: PlanRead, summary: string): Write {
  const includedIds = days.map((day) => day.id);
  return { route: 'POST /plans', recordId: id, includedIds, body: { date, scope }, summary };
}

export function buildPlanUpdate(plan: PlanRead, update: PlanUpdate, summary: string): Write {
  const includedIds = listUpdatedTaskIds(update);
  return { route: 'PATCH /plans/{id}', recordId: plan.id, includedIds, body: update, summary };
}

export function buildPlanUpdateBatch(
  firstPlanId: string,
  updatesByPlanId: Record<string, PlanUpdate>,
  summary: string,
): Write {
  const taskIds = Object.values(updatesByPlanId).flatMap(listUpdatedTaskIds);
  const includedIds = [...Object.keys(updatesByPlanId), ...taskIds];
  const body = { updatesByPlanId };
  return { route: 'PATCH /plans', recordId: firstPlanId, includedIds, body, summary };
}

export function buildPlanPublication({ id, days }: PlanRead, summary: string): Write {
  const includedIds = days.map((day) => day.id);
  return { route: 'POST /plans/{id}/publish', recordId: id, includedIds, summary };
}

export function buildTaskStatusUpdate(
  task: TaskRead,
  update: TaskStatusUpdate,
  summary: string,
): Write {
  return { route: 'PATCH /tasks/{id}', recordId: task.id, body: update, summary };
}
