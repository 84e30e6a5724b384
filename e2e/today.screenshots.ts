import { test } from '@playwright/test';

import { addLocalDays } from '../src/utils/dates';
import { callApi, createCourse, getDemoAccount } from './support/accounts';
import { getButton, getText, openApp, openScreen } from './support/app';
import { stallRequests, stubError, stubResponse } from './support/network';
import { captureScreen } from './support/screenshots';
import { getCourseDate, listTodaysTasks, publishTask, startSwipe } from './support/today';

async function openDemoDay(page) {
  const crew = await getDemoAccount('crew');
  await openApp(page, crew);
  await getText(page, 'Your tasks').waitFor();
  return crew;
}

async function openTask(page, account, status) {
  const task = (await listTodaysTasks(account)).find((candidate) => candidate.status === status);
  await openScreen(page, 'TaskDetail', { taskId: task.id, date: await getCourseDate(account) });
  await getButton(page, 'Log machine use').waitFor();
}

test('Today', async ({ page }) => {
  const crew = await openDemoDay(page);
  await captureScreen(page, 'today-clocked-out', { height: 1500 });

  await openScreen(page, 'DayTasks', { date: addLocalDays(await getCourseDate(crew), -1) });
  await getText(page, 'Your tasks').waitFor();
  await captureScreen(page, 'day-tasks');
});

test('Today, clocked in', async ({ page }) => {
  const crew = await getDemoAccount('crew');
  const [entry] = (await callApi(crew, 'GET /time-entries')).items;
  const clockIn = new Date(Date.now() - 74 * 60_000).toISOString();
  const items = [
    { ...entry, clockIn, clockOut: null, minutes: null, flags: [], boundaryDistanceM: 0 },
  ];
  await stubResponse(page, 'GET /time-entries', { items, nextCursor: null });
  await openDemoDay(page);
  await captureScreen(page, 'today');

  await startSwipe(page, getText(page, 'In progress').first(), 170);
  await captureScreen(page, 'today-swipe');
});

test('Today, offline', async ({ page, context }) => {
  await openDemoDay(page);
  await context.setOffline(true);
  await getButton(page, 'Clock in').click();
  await captureScreen(page, 'today-pending-sync');
});

test('Today, rejected clock-in', async ({ page }) => {
  await stubError(page, 'POST /time-entries', 409, 'already_clocked_in');
  await openDemoDay(page);
  await getButton(page, 'Clock in').click();
  await getText(page, 'This wasn’t accepted').waitFor();
  await captureScreen(page, 'today-rejected');
});

test('Today, loading', async ({ page }) => {
  await stallRequests(page, 'GET /plans');
  await openApp(page, (await createCourse()).crew);
  await captureScreen(page, 'today-loading');
});

test('Today, error', async ({ page }) => {
  await stubError(page, 'GET /plans');
  await openApp(page, (await createCourse()).crew);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'today-error');
});

test('Today, no plan', async ({ page, context }) => {
  await openApp(page, (await createCourse()).crew);
  await getText(page, 'No plan published for today yet.').waitFor();
  await captureScreen(page, 'today-empty');

  await context.setOffline(true);
  await captureScreen(page, 'today-offline');
});

test('My day, location denied', async ({ page, context }) => {
  const { manager } = await createCourse();
  await callApi(manager, 'POST /time-entries', { clockIn: new Date(Date.now() - 86_400_000) });
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page, manager);
  await openScreen(page, 'MyDay');
  await getButton(page, 'Open the plan').waitFor();
  await captureScreen(page, 'my-day-permission-denied');
});

test('Task Detail', async ({ page, context }) => {
  const crew = await openDemoDay(page);
  await openTask(page, crew, 'inProgress');
  await captureScreen(page, 'task-detail');

  await openTask(page, crew, 'done');
  await captureScreen(page, 'task-detail-done');

  await openTask(page, crew, 'todo');
  await captureScreen(page, 'task-detail-todo');

  await getButton(page, 'Blocked').click();
  await captureScreen(page, 'task-detail-blocked-sheet');

  await context.setOffline(true);
  await getButton(page, 'Too wet').click();
  await captureScreen(page, 'task-detail-pending-sync');
});

test('Task Detail of an issue', async ({ page }) => {
  await openDemoDay(page);
  await getText(page, 'Repair bunker').click();
  await getText(page, 'Reported issue').waitFor();
  await captureScreen(page, 'task-detail-issue');
});

test('long names and an upcoming day', async ({ page }) => {
  const { admin, crew } = await createCourse();
  await callApi(crew, 'PATCH /me', { name: 'Maximiliano-Bartolomé Fernández de la Cruz' });
  const machine = await callApi(admin, 'POST /machines', {
    name: 'Five-gang lightweight fairway mower, number 12',
  });
  const task = {
    assigneeId: crew.user.id,
    machineId: machine.id,
    type: 'Verticut, topdress and brush the championship practice greens',
    notes: 'Wait for the dew to lift. Keep the trailer on the path behind the halfway house.',
  };
  await publishTask(admin, task);
  await publishTask(admin, task, addLocalDays(await getCourseDate(crew), 1));
  const entry = await callApi(crew, 'POST /time-entries', {
    clockIn: new Date(Date.now() - 38_700_000),
  });
  await callApi(crew, `POST /time-entries/${entry.id}/clock-out`, {});
  await openApp(page, crew);
  await getText(page, 'Coming up').waitFor();
  await getButton(page, /^Dismiss/).click();
  await captureScreen(page, 'today-long-names', { height: 1000 });

  await openTask(page, crew, 'todo');
  await captureScreen(page, 'task-detail-long-names');
});
