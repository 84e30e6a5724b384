import { expect, test } from '@playwright/test';

import { callApi } from './support/accounts';
import { getButton, getField, getText, openApp, openScreen } from './support/app';
import { addProduct, createSprayCourse } from './support/applications';
import { startTapCounter } from './support/taps';

const RATE_LABEL = 'Rate, Greens fungicide';

async function listRecords(account) {
  return (await callApi(account, 'GET /application-records')).items;
}

async function findAmendment(account, original) {
  return (await listRecords(account)).find(({ amendsId }) => amendsId === original.id);
}

async function saveAmendment(page) {
  await getField(page, 'Reason for the correction').fill('Misread the jug');
  await getButton(page, 'Save amendment').click();
}

test('check 5: a rate of 12 L/ha is blocked by a maximum of 10 L/ha', async ({ page }) => {
  const { crew, allGreens } = await createSprayCourse();
  await openApp(page, crew);
  await openScreen(page, 'ApplicationForm', { areaId: allGreens.id });
  await addProduct(page, 'Greens fungicide');

  await getField(page, RATE_LABEL).fill('12');

  await expect(getText(page, 'Rate is above the 10 L/ha maximum.')).toBeVisible();
  await expect(getButton(page, 'Save record')).toBeDisabled();
});

test('the rate error is above the total on a 320-wide screen', async ({ page }) => {
  const { crew, allGreens } = await createSprayCourse();
  await page.setViewportSize({ width: 320, height: 844 });
  await openApp(page, crew);
  await openScreen(page, 'ApplicationForm', { areaId: allGreens.id });
  await addProduct(page, 'Greens fungicide');

  await getField(page, RATE_LABEL).fill('12');

  const errorBox = await getText(page, /^Rate is above/).boundingBox();
  const totalBox = await getField(page, 'Total, Greens fungicide').boundingBox();
  expect(errorBox.y).toBeLessThan(totalBox.y);
});

test('check 6: editing the rate of a record saved 25 h ago creates an amendment', async ({
  page,
}) => {
  const { crew, manager, logTankMix } = await createSprayCourse();
  const original = await logTankMix({ hoursAgo: 25 });
  await openApp(page, crew);
  await openScreen(page, 'ApplicationDetail', { recordId: original.id });

  await getButton(page, 'Amend').click();
  await getField(page, RATE_LABEL).fill('6');
  await saveAmendment(page);

  await expect(getText(page, 'Amended by Maria Garcia')).toBeVisible();
  await expect.poll(() => findAmendment(crew, original)).toMatchObject({ rate: 6, totalQty: 3 });
  expect(await callApi(crew, `GET /application-records/${original.id}`)).toMatchObject({
    rate: 8,
    totalQty: 4,
  });
  const auditEntries = await callApi(manager, `GET /audit-entries?recordId=${original.id}`);
  expect(auditEntries.items).toMatchObject([
    { reason: 'Misread the jug', before: { rate: 8 }, after: { rate: 6 } },
  ]);
});

test('repeats a three-product mix on all greens in three taps from Today', async ({ page }) => {
  const { crew, logTankMix } = await createSprayCourse();
  await logTankMix({ hoursAgo: 240 });
  await openApp(page, crew);
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Log application').tap();
  await getButton(page, /Greens fungicide \+ Greens regulator \+ Wetting agent/).tap();
  await getButton(page, 'Save record').tap();

  await expect.poll(() => listRecords(crew)).toHaveLength(6);
  expect(getTapCount()).toBe(3);
});

test('an edit queued before the lock is offered as an amendment', async ({ page, context }) => {
  const { crew, logTankMix } = await createSprayCourse();
  const original = await logTankMix({ hoursAgo: 23 });
  await openApp(page, crew);
  await openScreen(page, 'ApplicationDetail', { recordId: original.id });
  await getButton(page, 'Edit').click();
  await getField(page, RATE_LABEL).fill('6');
  await context.setOffline(true);
  await getButton(page, 'Save changes').click();
  await callApi(null, `POST /dev/application-records/${original.id}/backdate`, { hours: 2 });

  await context.setOffline(false);
  await getButton(page, 'Save as an amendment').click();
  await saveAmendment(page);

  await expect.poll(() => findAmendment(crew, original)).toMatchObject({ rate: 6 });
});

test('spraying all greens restricts a task on the front nine after the group is edited', async ({
  page,
}) => {
  const { admin, crew, greens, allGreens, frontNineGreens, logTankMix } = await createSprayCourse();
  const date = new Date().toLocaleDateString('en-CA', { timeZone: 'America/New_York' });
  const plan = await callApi(admin, 'POST /plans', { date });
  const task = {
    id: crypto.randomUUID(),
    type: 'mow',
    areaId: frontNineGreens.id,
    assigneeId: crew.user.id,
    start: '00:00',
    durationMin: 60,
  };
  await callApi(admin, `PATCH /plans/${plan.id}`, { upsertTasks: [task] });
  await callApi(admin, `POST /plans/${plan.id}/publish`);
  await logTankMix();
  await callApi(admin, `PATCH /areas/${allGreens.id}`, { memberIds: [greens[1].id] });

  await openApp(page, crew);
  await openScreen(page, 'TaskDetail', { taskId: task.id, date });

  await expect(getButton(page, 'Log application')).toBeVisible();
  await expect(getText(page, /^Keep off All greens until/)).toBeVisible();
});

test('a failed validation scrolls to the unacknowledged warning', async ({ page }) => {
  const { manager, logTankMix } = await createSprayCourse();
  await logTankMix({ hoursAgo: 240 });
  await openApp(page, manager);
  await openScreen(page, 'ApplicationForm');
  await getButton(page, /Greens fungicide \+/).click();

  await getButton(page, 'Save record').click();

  await expect(
    page.getByRole('checkbox', { name: 'No spray certificate number' }),
  ).toBeInViewport();
});
