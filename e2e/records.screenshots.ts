import { test } from '@playwright/test';

import { callApi, createCourse, getDemoAccount } from './support/accounts';
import {
  getButton,
  getField,
  getText,
  openApp,
  openScreen,
  openTab,
  pickDateOrTime,
  waitUntilSheetCloses,
} from './support/app';
import { stallRequests, stubError } from './support/network';
import { createRecordsCourse } from './support/records';
import { captureScreen } from './support/screenshots';

const FULL_HEIGHT = { height: 1200 };

async function openRecords(page, tab = 'hours') {
  await openApp(page, await getDemoAccount('manager'));
  await openScreen(page, 'Tabs', { screen: 'Records', params: { tab } });
}

for (const [tab, summaryText] of [
  ['hours', 'Hours worked'],
  ['machines', 'Machine use'],
  ['sprays', 'Applications'],
  ['turf', 'Lowest'],
]) {
  test(`${tab} records`, async ({ page }) => {
    await openRecords(page, tab);
    await getText(page, summaryText).waitFor();
    await captureScreen(page, `records-${tab}`, FULL_HEIGHT);
  });
}

test('clipping volume, offline', async ({ page, context }) => {
  await openRecords(page, 'turf');
  await getButton(page, 'Green speed').click();
  await page.getByRole('radio', { name: 'Clipping volume' }).click();
  await waitUntilSheetCloses(page);
  await getText(page, 'Daily average · mL/m²').waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'records-clippings-offline', FULL_HEIGHT);
});

test('period sheet with a reversed range', async ({ page }) => {
  await openRecords(page);
  await getButton(page, '30 days').click();
  await pickDateOrTime(page, 'To', '2020-01-01');
  await captureScreen(page, 'records-period');
});

test('records, empty', async ({ page }) => {
  await openApp(page, (await createCourse()).manager);
  await openTab(page, 'Records');
  await getText(page, 'No shifts').waitFor();
  await captureScreen(page, 'records-empty');

  await getButton(page, 'All changes').click();
  await getText(page, 'No changes').waitFor();
  await captureScreen(page, 'course-history-empty');
});

test('records, loading', async ({ page }) => {
  await stallRequests(page, 'GET /time-entries');
  await openRecords(page);
  await captureScreen(page, 'records-loading');
});

test('records, error', async ({ page }) => {
  await stubError(page, 'GET /time-entries');
  await openRecords(page);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'records-error');
});

test('my logs', async ({ page, context }) => {
  await openApp(page, await getDemoAccount('crew'));
  await openTab(page, 'My logs');
  await getText(page, 'Hours per day').waitFor();
  await captureScreen(page, 'my-logs-hours');

  await context.setOffline(true);
  await openTab(page, 'Machines');
  await captureScreen(page, 'my-logs-machines-offline');
});

test('my logs, empty', async ({ page }) => {
  await openApp(page, (await createCourse()).crew);
  await openTab(page, 'My logs');
  await getText(page, 'No shifts').waitFor();
  await captureScreen(page, 'my-logs-empty');
});

for (const [role, tabName, fileName] of [
  ['manager', 'Records', 'records'],
  ['crew', 'My logs', 'my-logs'],
]) {
  test(`${tabName} with long names, pending and then rejected`, async ({ page, context }) => {
    const { admin, [role]: account } = await createCourse();
    await callApi(admin, `PATCH /users/${account.user.id}`, {
      name: 'María de los Ángeles Fernández-Villaverde',
    });
    const machine = await callApi(admin, 'POST /machines', {
      name: 'Five-gang hybrid fairway mower with rear roller brushes',
    });
    await callApi(account, 'POST /machine-logs', { machineId: machine.id, minutes: 135 });
    await openApp(page, account);
    await openTab(page, tabName);
    await openTab(page, 'Machines');
    await getText(page, machine.name).first().waitFor();
    await openScreen(page, 'MachineLogForm', { machineId: machine.id });
    await getField(page, 'End reading').fill('4');

    await context.setOffline(true);
    await getButton(page, 'Save log').click();
    await getText(page, 'pending sync').waitFor();
    await captureScreen(page, `${fileName}-pending-sync`, FULL_HEIGHT);

    await stubError(page, 'POST /machine-logs', 422, 'invalid_meter_range');
    await context.setOffline(false);
    await getText(page, 'You’re offline').waitFor({ state: 'hidden' });
    await captureScreen(page, `${fileName}-rejected`, FULL_HEIGHT);
  });
}

test('history', async ({ page }) => {
  const { manager, addShift, addMeasurement, getTimestamp, logTankMix } =
    await createRecordsCourse();
  const shift = await addShift('05:30', '15:00');
  await callApi(manager, `PATCH /time-entries/${shift.id}`, {
    clockOut: getTimestamp('14:00'),
    reason: 'Left early for the dentist',
  });
  const measurement = await addMeasurement('greenSpeedFt', 10.5);
  await callApi(manager, `DELETE /measurements/${measurement.id}?reason=Duplicate`);
  const application = await logTankMix({ hoursAgo: 25 });
  await callApi(manager, `POST /application-records/${application.id}/amendments`, {
    rate: 6,
    reason: 'Checked against the mixing sheet',
  });

  await openApp(page, manager);
  await openScreen(page, 'CourseHistory');
  await getText(page, 'Reason: Duplicate').waitFor();
  await captureScreen(page, 'course-history', FULL_HEIGHT);

  await openScreen(page, 'RecordHistory', { recordId: shift.id });
  await getText(page, 'Nobody can edit or delete this history.').waitFor();
  await captureScreen(page, 'record-history');
});
