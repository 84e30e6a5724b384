import { expect, test, type Page } from '@playwright/test';

import { addLocalDays, getWeekStart } from '../src/utils/dates';
import { callApi, createCourse } from './support/accounts';
import { chooseOption, getButton, getText, openApp, openPicker, openTab } from './support/app';
import { stubResponse } from './support/network';
import { createDraftPlan, getPlanDate, listPlans, openPlanEditor } from './support/plans';
import { startTapCounter } from './support/taps';

const PUSH_TIMEOUT_MS = 60_000;

/** The crew member works every day, so that no test depends on the weekday it runs on. */
async function createStaffedCourse() {
  const accounts = await createCourse();
  await callApi(accounts.admin, `PATCH /users/${accounts.crew.user.id}`, {
    workingDays: [1, 2, 3, 4, 5, 6, 7],
  });
  return { ...accounts, assigneeId: accounts.crew.user.id };
}

/** Opens the Plan tab, and returns a function that gives the number of taps since. */
async function openPlanTabAndCountTaps(page: Page) {
  await openTab(page, 'Plan');
  return startTapCounter(page);
}

test('check 2: publishing a plan notifies the assignee and shows the task on Today', async ({
  page,
  browser,
}) => {
  const { manager, crew, assigneeId } = await createStaffedCourse();
  await createDraftPlan(manager, getPlanDate(), [{ assigneeId }]);
  const crewPage = await browser.newPage();
  await openApp(crewPage, crew);
  await expect(getText(crewPage, 'No plan published for today yet.')).toBeVisible();
  await openPlanEditor(page, manager, getPlanDate());

  await getButton(page, 'Publish').click();

  await expect(getText(crewPage, 'Your plan is ready')).toBeVisible({ timeout: PUSH_TIMEOUT_MS });
  await expect(getText(crewPage, 'Mow greens')).toBeVisible();
  await crewPage.close();
});

test('check 8: accepting 3 of 5 suggestions saves 3 tasks and publishes nothing', async ({
  page,
}) => {
  // One daily job and one Monday-to-Friday crew member give five suggestions a week.
  const { manager } = await createCourse();
  for (const template of (await callApi(manager, 'GET /task-templates')).items) {
    await callApi(manager, `PATCH /task-templates/${template.id}`, { active: false });
  }
  await callApi(manager, 'POST /task-templates', { name: 'Set up the range', intervalDays: 1 });
  const weekStart = getWeekStart(getPlanDate(7), 1);
  await callApi(manager, 'POST /plans', { date: weekStart, scope: 'week' });
  await openPlanEditor(page, manager, weekStart);
  await getButton(page, 'Week').click();

  await getButton(page, 'Draft with AI').click();
  for (const [index, decision] of ['Accept', 'Discard', 'Accept', 'Discard', 'Accept'].entries()) {
    await expect(getText(page, `Suggested · ${index + 1} of 5`)).toBeVisible();
    await getButton(page, decision).click();
  }

  const listDays = () => listPlans(manager, weekStart, addLocalDays(weekStart, 6));
  await expect
    .poll(async () =>
      (await listDays()).flatMap((day) => day.tasks.map((task) => task.aiSuggested)),
    )
    .toEqual([true, true, true]);
  expect((await listDays()).map((day) => day.status)).toEqual(Array(7).fill('draft'));
});

test('copying the day before and publishing takes 4 taps', async ({ page }) => {
  const { manager, assigneeId } = await createStaffedCourse();
  await createDraftPlan(manager, getPlanDate(-1), [{ assigneeId }]);
  await openApp(page, manager);
  const getTapCount = await openPlanTabAndCountTaps(page);

  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Copy a day' }).click();
  await getButton(page, 'Copy 1 task').click();
  await getButton(page, 'Publish').click();

  await expect
    .poll(() => listPlans(manager, getPlanDate()))
    .toMatchObject([{ status: 'published', tasks: [{ type: 'Mow greens', assigneeId }] }]);
  expect(getTapCount()).toBe(4);
});

test('copying the day before and publishing takes 5 taps with a warning', async ({ page }) => {
  const { manager, assigneeId } = await createStaffedCourse();
  await createDraftPlan(manager, getPlanDate(-1), [
    { assigneeId },
    { assigneeId, type: 'Mow tees' },
  ]);
  await openApp(page, manager);
  const getTapCount = await openPlanTabAndCountTaps(page);

  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Copy a day' }).click();
  await getButton(page, 'Copy 2 tasks').click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish anyway').click();

  await expect
    .poll(() => listPlans(manager, getPlanDate()))
    .toMatchObject([{ status: 'published' }]);
  expect(getTapCount()).toBe(5);
});

test('drafting and publishing takes 5 taps with a language model and a warning', async ({
  page,
}) => {
  const { manager, assigneeId } = await createStaffedCourse();
  const nextMonday = getWeekStart(getPlanDate(7), 1);
  await createDraftPlan(manager, nextMonday, [{ assigneeId }, { assigneeId, type: 'Mow tees' }]);
  await stubResponse(page, 'GET /ai/capabilities', { acceptsInstructions: true });
  await openApp(page, manager);
  const getTapCount = await openPlanTabAndCountTaps(page);

  await getButton(page, 'Next week').click();
  await getButton(page, 'Draft with AI').click();
  await getButton(page, 'Accept all').click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish anyway').click();

  await expect.poll(() => listPlans(manager, nextMonday)).toMatchObject([{ status: 'published' }]);
  expect(getTapCount()).toBe(5);
});

test('drafting, accepting all and publishing takes 4 taps', async ({ page }) => {
  const { manager } = await createStaffedCourse();
  const nextMonday = getWeekStart(getPlanDate(7), 1);
  await openApp(page, manager);
  const getTapCount = await openPlanTabAndCountTaps(page);

  await getButton(page, 'Next week').click();
  await getButton(page, 'Draft with AI').click();
  await getButton(page, 'Accept all').click();
  await getButton(page, 'Publish').click();

  await expect
    .poll(() => listPlans(manager, nextMonday))
    .toMatchObject([
      {
        status: 'published',
        tasks: expect.arrayContaining([expect.objectContaining({ aiSuggested: true })]),
      },
    ]);
  expect(getTapCount()).toBe(4);
});

test('a 90-minute frost delay takes 4 taps', async ({ page }) => {
  const { manager, assigneeId } = await createStaffedCourse();
  const plan = await createDraftPlan(manager, getPlanDate(), [
    { assigneeId },
    { assigneeId, start: '07:00' },
  ]);
  await callApi(manager, `POST /plans/${plan.id}/publish`);
  await openApp(page, manager);
  const getTapCount = await openPlanTabAndCountTaps(page);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delay the day').click();
  await page.getByRole('radio', { name: '1 h 30 min' }).click();
  await getButton(page, 'Delay and notify crew').click();

  await expect
    .poll(() => listPlans(manager, plan.date))
    .toMatchObject([{ revision: 2, tasks: [{ start: '07:30' }, { start: '08:30' }] }]);
  expect(getTapCount()).toBe(4);
});

test('two edits of a published plan send the assignee one notification', async ({ page }) => {
  const { manager, crew, assigneeId } = await createStaffedCourse();
  const plan = await createDraftPlan(manager, getPlanDate(1), [{ assigneeId }]);
  await callApi(manager, `POST /plans/${plan.id}/publish`);
  await openPlanEditor(page, manager, plan.date);

  await getText(page, 'Mow greens').click();
  await getButton(page, '15 minutes less').click();
  await getButton(page, 'Save').click();
  await getButton(page, `Add a task for ${crew.user.name}`).click();
  await chooseOption(page, 'Task', 'Rake bunkers');
  await getButton(page, 'Add to plan').click();
  await getButton(page, 'Publish changes').click();

  await expect
    .poll(() => listPlans(manager, plan.date))
    .toMatchObject([{ tasks: [{ durationMin: 45 }, { type: 'Rake bunkers' }] }]);
  const { items } = await callApi(crew, 'GET /notifications');
  expect(items.map(({ payload }) => payload.kind)).toEqual(['planChanged', 'planPublished']);
});

test('a plan built and published offline reaches the server after reconnecting', async ({
  page,
  context,
}) => {
  const { manager, crew, assigneeId } = await createStaffedCourse();
  await openPlanEditor(page, manager, getPlanDate());
  await expect(getText(page, 'Nothing planned yet')).toBeVisible();
  await context.setOffline(true);

  await getButton(page, 'Add task').click();
  await chooseOption(page, 'Task', 'Mow greens');
  await openPicker(page, 'People');
  await page.getByRole('checkbox', { name: crew.user.name }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add to plan').click();
  await getButton(page, 'Publish').click();
  await context.setOffline(false);

  await expect
    .poll(() => listPlans(manager, getPlanDate()))
    .toMatchObject([{ status: 'published', tasks: [{ type: 'Mow greens', assigneeId }] }]);
});

test('publishing a week sends each person one notification', async ({ page }) => {
  const { manager, crew, assigneeId } = await createStaffedCourse();
  const weekStart = getWeekStart(getPlanDate(7), 1);
  await createDraftPlan(manager, weekStart, [{ assigneeId }]);
  await createDraftPlan(manager, addLocalDays(weekStart, 1), [{ assigneeId }]);
  await openPlanEditor(page, manager, weekStart);

  await getButton(page, 'Week').click();
  await getButton(page, 'Publish week').click();

  await expect
    .poll(async () => (await callApi(crew, 'GET /notifications')).items)
    .toMatchObject([{ payload: { kind: 'planPublished', dayCount: 2 } }]);
});
