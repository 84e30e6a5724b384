import type { Page } from '@playwright/test';

import type { LoginResponse, PlanRead, TaskUpsert } from '../../src/types/api';
import { addLocalDays, getLocalDate } from '../../src/utils/dates';
import { callApi } from './accounts';
import { openApp, openScreen } from './app';

/** Returns the date that is dayOffset days from today at a test course. */
export function getPlanDate(dayOffset = 0) {
  return addLocalDays(getLocalDate(Date.now(), 'America/New_York'), dayOffset);
}

export async function createDraftPlan(
  manager: LoginResponse,
  date: string,
  tasks: TaskUpsert[],
): Promise<PlanRead> {
  const plan = await callApi(manager, 'POST /plans', { date });
  const upsertTasks = tasks.map((task) => ({
    type: 'Mow greens',
    start: '06:00',
    durationMin: 60,
    ...task,
  }));
  return callApi(manager, `PATCH /plans/${plan.id}`, { upsertTasks });
}

export async function listPlans(
  manager: LoginResponse,
  date: string,
  endDate = date,
): Promise<PlanRead[]> {
  return (await callApi(manager, `GET /plans?date=${date}&to=${endDate}`)).items;
}

export async function openPlanEditor(page: Page, manager: LoginResponse, date: string) {
  await openApp(page, manager);
  await openScreen(page, 'Tabs', { screen: 'Plan', params: { date } });
}
