import { test, type Page } from '@playwright/test';

import { callApi, createCourse, getDemoAccount } from './support/accounts';
import { chooseOption, getButton, getField, getText, openApp, openScreen } from './support/app';
import { stallRequests, stubError, stubResponse } from './support/network';
import { createDraftPlan, getPlanDate, openPlanEditor } from './support/plans';
import { captureScreen } from './support/screenshots';

async function openDemoPlan(page: Page, dayOffset: number) {
  await openPlanEditor(page, await getDemoAccount('manager'), getPlanDate(dayOffset));
  await getButton(page, 'Draft with AI').waitFor();
}

async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('day in progress', async ({ page }) => {
  await openDemoPlan(page, 0);
  await captureScreen(page, 'plan-day');
  await captureScreen(page, 'plan-day-full', { height: 2200 });
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'plan-menu');
  await getButton(page, 'Close').click();
  await getText(page, 'Mow greens').click();
  await captureScreen(page, 'task-form-edit', { height: 1800 });
  await getButton(page, '15 minutes less').click();
  await getButton(page, 'Save').click();
  await getText(page, '1 unpublished change').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-day-staged');
});

test('week', async ({ page }) => {
  await openDemoPlan(page, 0);
  await getButton(page, 'Week').click();
  await captureScreen(page, 'plan-week', { height: 1450 });
});

test('draft with AI', async ({ page }) => {
  await openDemoPlan(page, 1);
  await captureScreen(page, 'plan-day-draft');
  await getButton(page, 'Draft with AI').click();
  await getButton(page, 'Accept all').waitFor();
  await captureScreen(page, 'plan-suggestion');
});

test('draft instructions and work that does not fit', async ({ page }) => {
  const date = getPlanDate(1);
  const unscheduled = [
    { date, type: 'Mow rough', areaId: null, cause: 'rain' },
    { date, type: 'Spray greens', areaId: null, cause: 'noSprayWindow' },
    { date, type: 'Edge bunkers', areaId: null, cause: 'noCrewTime' },
  ];
  await stubResponse(page, 'GET /ai/capabilities', { acceptsInstructions: true });
  await stubResponse(page, 'POST /ai/draft', {
    items: [],
    unscheduled,
    instructionsApplied: false,
  });
  await openDemoPlan(page, 1);
  await getButton(page, 'Draft with AI').click();
  await getButton(page, /Add instructions/).click();
  await captureScreen(page, 'plan-draft-instructions');
  await getField(page, 'Instructions').fill('Club championship on Saturday');
  await getButton(page, 'Suggest tasks').click();
  await getText(page, 'Change your instructions').waitFor();
  await captureScreen(page, 'plan-draft-instructions-ignored');
  await getText(page, '3 tasks don’t fit').click();
  await captureScreen(page, 'plan-unscheduled');
});

test('delay, absence and notice', async ({ page }) => {
  await openDemoPlan(page, 1);
  await chooseMenuAction(page, 'Delay the day');
  await page.getByRole('radio', { name: '1 h 30 min' }).click();
  await captureScreen(page, 'plan-delay');
  await getButton(page, 'Close').click();
  await chooseMenuAction(page, 'Carry over tasks');
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'plan-carry-over');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add a notice for the crew').click();
  await captureScreen(page, 'plan-notice');
  await openScreen(page, 'AbsenceForm', { date: getPlanDate(1) });
  await chooseOption(page, 'Person', (await getDemoAccount('crew')).user.name);
  await captureScreen(page, 'absence-form');
});

test('empty day', async ({ page }) => {
  await openDemoPlan(page, 3);
  await captureScreen(page, 'plan-day-empty');
  await getButton(page, 'Copy a day').click();
  await page.getByRole('radio', { name: 'Week before' }).click();
  await captureScreen(page, 'plan-copy');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add task').click();
  await captureScreen(page, 'task-form-new');
});

test('warnings, long names and sync states', async ({ page, context }) => {
  const { admin, manager, crew } = await createCourse();
  const assigneeId = crew.user.id;
  await callApi(admin, `PATCH /users/${assigneeId}`, {
    name: 'María de los Ángeles Fernández-Villaverde',
  });
  await callApi(admin, 'PATCH /course', { units: 'us' });
  const plan = await createDraftPlan(manager, getPlanDate(1), [
    { type: 'Rake bunkers' },
    { assigneeId, type: 'Spray greens', durationMin: 300 },
    {
      assigneeId,
      type: 'Rebuild the sleeper wall behind the practice green',
      start: '10:00',
      durationMin: 240,
    },
  ]);
  await openPlanEditor(page, manager, plan.date);
  await getText(page, 'Unassigned').waitFor();
  await captureScreen(page, 'plan-day-warnings', { height: 1250 });
  await context.setOffline(true);
  await getText(page, 'Rake bunkers').click();
  await getButton(page, 'Remove task').click();
  await getButton(page, 'Remove').click();
  await getText(page, 'pending sync').waitFor();
  await captureScreen(page, 'plan-day-pending');
  await stubError(page, 'PATCH /plans/{id}', 422, 'too_many_tasks');
  await context.setOffline(false);
  await getText(page, 'This wasn’t accepted').waitFor();
  await captureScreen(page, 'plan-day-rejected');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'plan-publish-warnings');
});

test('drafting', async ({ page }) => {
  await stallRequests(page, 'POST /ai/draft');
  await openDemoPlan(page, 1);
  await getButton(page, 'Draft with AI').click();
  await captureScreen(page, 'plan-drafting');
});

test('loading', async ({ page }) => {
  await stallRequests(page, 'GET /plans');
  await openPlanEditor(page, await getDemoAccount('manager'), getPlanDate());
  await captureScreen(page, 'plan-loading');
});

test('error', async ({ page }) => {
  await stubError(page, 'GET /plans');
  await openPlanEditor(page, await getDemoAccount('manager'), getPlanDate());
  await getText(page, 'Couldn’t load this').waitFor();
  await captureScreen(page, 'plan-error');
});

test('templates and absences', async ({ page }) => {
  await openApp(page, await getDemoAccount('manager'));
  await openScreen(page, 'Absences');
  await getText(page, 'Coming up').waitFor();
  await captureScreen(page, 'absences');
  await openScreen(page, 'TaskTemplates');
  await getText(page, 'Routine').waitFor();
  await captureScreen(page, 'task-templates');
  await getText(page, 'Mow fairways').click();
  await getField(page, 'Name').waitFor();
  await captureScreen(page, 'task-template-form', { height: 2000 });
});

test('no absences', async ({ page }) => {
  await openApp(page, (await createCourse()).manager);
  await openScreen(page, 'Absences');
  await getText(page, 'Nobody is absent').waitFor();
  await captureScreen(page, 'absences-empty');
});
