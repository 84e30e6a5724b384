import type { Write } from '../sync/writes';
import type { PlanRead, TaskRead, TaskStatusUpdate } from '../types/api';
import type { ApiClient } from './apiClient';

export async function fetchDayPlans(
  api: ApiClient,
  startDate: string,
  endDate: string,
): Promise<PlanRead[]> {
  return (await api.sendRequest('GET /plans', { query: { date: startDate, to: endDate } })).items;
}

export function buildTaskStatusUpdate(
  task: TaskRead,
  update: TaskStatusUpdate,
  summary: string,
): Write {
  return { route: 'PATCH /tasks/{id}', recordId: task.id, body: update, summary };
}
