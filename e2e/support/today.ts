import type { Locator, Page } from '@playwright/test';

import type { LoginResponse } from '../../src/types/api';
import { getLocalDate } from '../../src/utils/dates';
import { callApi } from './accounts';
import { createDraftPlan } from './plans';

const SWIPE_STEP_COUNT = 10;

export async function getCourseDate(account: LoginResponse) {
  return getLocalDate(Date.now(), (await callApi(account, 'GET /course')).timezone);
}

export async function listTodaysTasks(account: LoginResponse) {
  return (await callApi(account, 'GET /plans')).items[0].tasks;
}

/** Publishes a plan with one task. The defaults are "Mow greens" and the course's date. */
export async function publishTask(manager: LoginResponse, fields: object, date?: string) {
  const plan = await createDraftPlan(manager, date ?? (await getCourseDate(manager)), [fields]);
  await callApi(manager, `POST /plans/${plan.id}/publish`);
}

/** Drags a finger to the right across target. Returns the function that lifts it. */
export async function startSwipe(page: Page, target: Locator, distance: number) {
  await target.scrollIntoViewIfNeeded();
  const { x, y } = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const touchPoints = [{ x: x + (distance * step) / SWIPE_STEP_COUNT, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
