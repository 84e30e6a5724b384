import { expect, test } from '@playwright/test';

import type { LoginResponse } from '../src/types/api';
import { callApi, createCourse } from './support/accounts';
import { chooseOption, getButton, getField, getText, openApp, openScreen } from './support/app';
import { chooseSpreadsheet, createGreens } from './support/equipment';

function pollItems(account: LoginResponse, route: string) {
  return expect.poll(async () => (await callApi(account, route)).items);
}

async function createMistypedLog() {
  const { admin, manager, crew } = await createCourse();
  const machine = await callApi(admin, 'POST /machines', { name: 'Triplex 1', hourMeter: 1200 });
  const log = await callApi(crew, 'POST /machine-logs', {
    machineId: machine.id,
    meterStart: 1200,
    meterEnd: 1250,
  });
  return { manager, log };
}

test('correcting a reading of 1250 to 1205 corrects the machine', async ({ page }) => {
  const { manager, log } = await createMistypedLog();
  await openApp(page, manager);
  await openScreen(page, 'MachineLogDetail', { logId: log.id });

  await getButton(page, 'Correct').click();
  await getField(page, 'End reading').fill('1205');
  await getField(page, 'Reason for the correction').fill('Digits swapped');
  await getButton(page, 'Save log').click();

  await expect(getText(page, '1,205 h · Other')).toBeVisible();
});

test('a manager deleting a log with a reason restores the hour meter', async ({ page }) => {
  const { manager, log } = await createMistypedLog();
  await openApp(page, manager);
  await openScreen(page, 'MachineLogDetail', { logId: log.id });

  await getButton(page, 'Delete').click();
  await getField(page, 'Reason for deleting').fill('Logged twice');
  await getButton(page, 'Yes, delete').click();

  await pollItems(manager, 'GET /machines').toMatchObject([{ hourMeter: 1200 }]);
});

test('a log saved offline makes the service due after reconnecting', async ({ page, context }) => {
  const { admin, crew } = await createCourse();
  const machine = await callApi(admin, 'POST /machines', {
    name: 'Triplex 1',
    hourMeter: 100,
    lastServiceMeter: 1,
    serviceIntervalHours: 100,
  });
  await openApp(page, crew);
  await openScreen(page, 'MachineLogForm', { machineId: machine.id });
  await getField(page, 'End reading').fill('101,5');

  await context.setOffline(true);
  await getButton(page, 'Save log').click();
  await getText(page, 'Machine use saved').waitFor();
  await context.setOffline(false);

  await pollItems(crew, 'GET /machines').toMatchObject([{ hourMeter: 101.5, serviceDue: true }]);
});

test('logging a service restarts the interval', async ({ page }) => {
  const { admin, manager } = await createCourse();
  const machine = await callApi(admin, 'POST /machines', {
    name: 'Triplex 1',
    hourMeter: 210,
    lastServiceMeter: 0,
    serviceIntervalHours: 200,
  });
  await openApp(page, manager);
  await openScreen(page, 'MachineDetail', { machineId: machine.id });

  await getButton(page, 'Log service').click();
  await getButton(page, 'Save service').click();

  await pollItems(manager, 'GET /machines').toMatchObject([
    { nextServiceMeter: 410, serviceDue: false },
  ]);
});

test('a maximum rate typed in US units is stored per hectare', async ({ page }) => {
  const { admin } = await createCourse();
  await callApi(admin, 'PATCH /course', { units: 'us' });
  await openApp(page, admin);
  await openScreen(page, 'ProductForm');

  await getField(page, 'Name').fill('Greens fungicide');
  await chooseOption(page, 'Category', 'Fungicide');
  await getField(page, 'Maximum rate').fill('1');
  await getField(page, 'Re-entry').fill('12');
  await getButton(page, 'Save product').click();

  await pollItems(admin, 'GET /products').toMatchObject([
    { maxRatePerHa: expect.closeTo(3.1833, 4), labelRateUnit: 'floz/1000ft2' },
  ]);
});

test('a round of three green speeds takes four taps besides the digits', async ({ page }) => {
  const { admin, crew } = await createCourse();
  await createGreens(admin, 3);
  await openApp(page, crew);
  await openScreen(page, 'MeasurementBatch');

  await getButton(page, 'Start').click();
  await page.keyboard.type('106');
  await getButton(page, 'Next').click();
  await page.keyboard.type('910.5');
  await getButton(page, 'Next').click();
  await page.keyboard.type('11');
  await getButton(page, 'Save').click();

  await pollItems(crew, 'GET /measurements').toMatchObject([
    { areaName: 'Green 3', value: 11 },
    { areaName: 'Green 2', value: 9.875 },
    { areaName: 'Green 1', value: 10.5 },
  ]);
});

test('imports a Windows file with semicolons and decimal commas in two taps', async ({ page }) => {
  const { admin } = await createCourse();
  await openApp(page, admin);
  await openScreen(page, 'Machines');
  await getButton(page, 'Import').click();

  await chooseSpreadsheet(
    page,
    'flota.csv',
    Buffer.from('Máquina;Horómetro\nCamión;1204,6', 'latin1'),
  );
  await getButton(page, 'Import 1 machine').click();

  await expect(getButton(page, /Camión.*1,204.6 h/)).toBeVisible();
});

test('names the row, column and value of an ambiguous number', async ({ page }) => {
  const { admin } = await createCourse();
  await openApp(page, admin);
  await openScreen(page, 'SpreadsheetImport', { resource: 'machines' });

  await chooseSpreadsheet(page, 'fleet.csv', 'Name;Hours\nTriplex 1;1,250');

  await expect(getText(page, 'Row 2 · Hours')).toBeVisible();
  await expect(getText(page, /^“1,250” could be thousands or decimals/)).toBeVisible();
});

test('downloads the people template as a workbook', async ({ page }) => {
  const { admin } = await createCourse();
  await openApp(page, admin);
  await openScreen(page, 'SpreadsheetImport', { resource: 'users' });
  const download = page.waitForEvent('download');

  await getButton(page, 'Get the template').click();

  expect((await download).suggestedFilename()).toBe('dewline-users.xlsx');
});
