import { test } from '@playwright/test';

import { callApi, createCourse, getDemoAccount } from './support/accounts';
import { chooseOption, getButton, getField, getText, openApp, openScreen } from './support/app';
import { chooseSpreadsheet } from './support/equipment';
import { stallRequests, stubError } from './support/network';
import { captureScreen } from './support/screenshots';

const LONG_MACHINE_NAME = 'Five-gang hybrid fairway mower with rear roller brushes (leased)';

test('machines', async ({ page }) => {
  await openApp(page, await getDemoAccount('admin'));
  await openScreen(page, 'Machines');
  await getText(page, 'Needs attention').waitFor();
  await captureScreen(page, 'machines');
  await getButton(page, /Service due/)
    .first()
    .click();
  await getText(page, /^At [\d,.]+\sh$/)
    .first()
    .waitFor();
  await captureScreen(page, 'machine-detail', { height: 1100 });
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'machine-menu');
  await getButton(page, /Edit machine/).click();
  await getButton(page, 'Save machine').waitFor();
  await captureScreen(page, 'machine-form');
  await getButton(page, 'Back').click();
  await getButton(page, 'Log service').click();
  await captureScreen(page, 'machine-service-form');
});

test('empty lists and form errors', async ({ page }) => {
  await openApp(page, (await createCourse()).admin);
  await openScreen(page, 'Machines');
  await getText(page, 'No machines yet').waitFor();
  await captureScreen(page, 'machines-empty');
  await openScreen(page, 'MeasurementBatch');
  await getText(page, 'Choose the areas to measure').waitFor();
  await captureScreen(page, 'measurement-batch-empty');
  await openScreen(page, 'Products');
  await getText(page, 'No products yet').waitFor();
  await captureScreen(page, 'products-empty');
  await getButton(page, 'Add product').click();
  await getButton(page, 'Save product').click();
  await captureScreen(page, 'product-form-errors');
});

test('loading and failed lists', async ({ page }) => {
  await stallRequests(page, 'GET /machines');
  await stubError(page, 'GET /products');
  await openApp(page, await getDemoAccount('admin'));
  await openScreen(page, 'Machines');
  await captureScreen(page, 'machines-loading');
  await openScreen(page, 'Products');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'products-error');
});

test('an unsynced machine with a long name', async ({ page, context }) => {
  await openApp(page, (await createCourse()).admin);
  await openScreen(page, 'Machines');
  await getText(page, 'No machines yet').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Add machine').click();
  await getField(page, 'Name').fill(LONG_MACHINE_NAME);
  await chooseOption(page, 'Category', 'Fairway mower');
  await getButton(page, 'Save machine').click();
  await getText(page, 'pending sync').waitFor();
  await getText(page, 'Machine saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'machines-offline-pending');
  await getButton(page, /Five-gang/).click();
  await captureScreen(page, 'machine-detail-offline');
  await stubError(page, 'POST /machines', 403, 'forbidden');
  await context.setOffline(false);
  await getText(page, 'This wasn’t accepted').waitFor();
  await captureScreen(page, 'machine-detail-rejected');
});

test('products', async ({ page }) => {
  await openApp(page, await getDemoAccount('admin'));
  await openScreen(page, 'Products');
  await getText(page, 'Fungicides').waitFor();
  await captureScreen(page, 'products');
  await getField(page, 'Search').fill('trinexapac');
  await getButton(page, /Evenkeel/).click();
  await captureScreen(page, 'product-detail');
  await getButton(page, 'Edit product').click();
  await captureScreen(page, 'product-form', { height: 1600 });
});

test('machine log form', async ({ page }) => {
  await openApp(page, await getDemoAccount('crew'));
  await openScreen(page, 'MachineLogForm');
  await chooseOption(page, 'Machine', 'Triplex 1');
  const meterStart = Number(await getField(page, 'Start reading').inputValue());
  await getField(page, 'End reading').fill((meterStart + 2.5).toFixed(1));
  await captureScreen(page, 'machine-log-form');
  await getField(page, 'End reading').fill((meterStart + 45).toFixed(1));
  await captureScreen(page, 'machine-log-form-implausible');
  await page.getByRole('radio', { name: 'Minutes' }).click();
  await page.getByRole('radio', { name: '2 h' }).click();
  await captureScreen(page, 'machine-log-form-minutes');
});

test('record details', async ({ page }) => {
  const manager = await getDemoAccount('manager');
  const crewId = (await getDemoAccount('crew')).user.id;
  const [log] = (await callApi(manager, `GET /machine-logs?userId=${crewId}`)).items;
  const [measurement] = (await callApi(manager, 'GET /measurements?type=greenSpeedFt')).items;
  await openApp(page, manager);
  await openScreen(page, 'MeasurementDetail', { measurementId: measurement.id });
  await getText(page, 'Other measurements here').waitFor();
  await captureScreen(page, 'measurement-detail');
  await getButton(page, 'Change target').click();
  await captureScreen(page, 'measurement-target-form');
  await openScreen(page, 'MachineLogDetail', { logId: log.id });
  await getText(page, 'Operator').waitFor();
  await captureScreen(page, 'machine-log-detail');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'machine-log-deletion');
});

test('measurement form and round', async ({ page }) => {
  await openApp(page, await getDemoAccount('crew'));
  await openScreen(page, 'MeasurementForm');
  await chooseOption(page, 'Area', 'Green 7');
  await getField(page, 'Value, feet').fill('10');
  await getField(page, 'Value, inches').fill('4');
  await captureScreen(page, 'measurement-form');
  await openScreen(page, 'MeasurementBatch');
  await getButton(page, 'Start').click();
  await page.keyboard.type('104\n92\n1010.5\n115\n');
  await captureScreen(page, 'measurement-batch-scrolled');
  await getButton(page, /^Measurement:/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'measurement-batch');
});

test('spreadsheet import', async ({ page, context }) => {
  await openApp(page, await getDemoAccount('admin'));
  await openScreen(page, 'SpreadsheetImport', { resource: 'machines' });
  await captureScreen(page, 'spreadsheet-import');
  await chooseSpreadsheet(
    page,
    'Fleet list.csv',
    'Name,Category,Hours,Serial\nTriplex 1,Greens mower,1204.6,A1\nTriplex 3,Greens mower,12,A2\nLoader,Tractor,4410,A3',
  );
  await getButton(page, 'Import 2 machines').waitFor();
  await captureScreen(page, 'spreadsheet-preview');
  await chooseSpreadsheet(
    page,
    'Fleet list.csv',
    'Name;Category;Hours\nTriplex 3;Hovercraft;12\nLoader;Tractor;4,410\nCart 9;Cart;3',
  );
  await getText(page, 'What to fix').waitFor();
  await captureScreen(page, 'spreadsheet-errors');
  await openScreen(page, 'Products');
  await getButton(page, 'Import').click();
  await chooseSpreadsheet(page, 'Notes.csv', 'Order more sand');
  await getText(page, 'Couldn’t read Notes.csv').waitFor();
  await captureScreen(page, 'spreadsheet-unreadable');
  await openScreen(page, 'Machines');
  await openScreen(page, 'SpreadsheetImport', { resource: 'users' });
  await context.setOffline(true);
  await captureScreen(page, 'spreadsheet-offline');
});
