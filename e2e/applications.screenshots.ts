import { test } from '@playwright/test';

import { callApi, createCourse, getDemoAccount } from './support/accounts';
import { getButton, getField, getText, openApp, openScreen } from './support/app';
import { addProduct, createSprayCourse } from './support/applications';
import { stallRequests, stubError } from './support/network';
import { captureScreen } from './support/screenshots';

const RATE_LABEL = 'Rate, Greens fungicide';

test('application form', async ({ page }) => {
  await openApp(page, await getDemoAccount('manager'));
  await openScreen(page, 'ApplicationForm');
  await getText(page, 'Repeat a recent mix').waitFor();
  await captureScreen(page, 'application-form-new');

  await getButton(page, 'Show all').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /\+.*\+/ })
    .first()
    .click();
  await getButton(page, 'Add a product to the tank').waitFor();
  await captureScreen(page, 'application-form-filled', { height: 2700 });
});

test('application form with a blocked rate and a warning', async ({ page }) => {
  const { crew, allGreens } = await createSprayCourse();
  await openApp(page, crew);
  await openScreen(page, 'ApplicationForm', { areaId: allGreens.id });
  await addProduct(page, 'Greens fungicide');
  await getField(page, 'Wind').fill('23');
  await getField(page, RATE_LABEL).fill('12');
  await getButton(page, 'For the register').click();
  await captureScreen(page, 'application-form-blocked', { height: 2200 });
});

test('application form in US units with long names', async ({ page }) => {
  const { admin, crew, allGreens, products, logTankMix } = await createSprayCourse();
  await callApi(admin, 'PATCH /course', { units: 'us' });
  await callApi(admin, `PATCH /areas/${allGreens.id}`, {
    name: 'Championship course greens, collars and approaches',
  });
  const name = 'Broad-spectrum systemic turf fungicide concentrate 720 SC';
  await callApi(admin, `PATCH /products/${products[0].id}`, { name });
  const record = await logTankMix({ hoursAgo: 5 });
  await callApi(crew, `PATCH /application-records/${record.id}`, {
    rate: 2.75,
    rateUnit: 'floz/1000ft2',
  });
  await openApp(page, crew);
  await openScreen(page, 'ApplicationDetail', { recordId: record.id });
  await getButton(page, 'Delete record').waitFor();
  await captureScreen(page, 'application-detail-long-names', { height: 1800 });

  await getButton(page, 'Repeat').click();
  await getButton(page, 'Save record').waitFor();
  await captureScreen(page, 'application-form-long-names', { height: 3500 });
});

test('application form without products', async ({ page }) => {
  await openApp(page, (await createCourse()).admin);
  await openScreen(page, 'ApplicationForm');
  await getText(page, 'No products yet').waitFor();
  await captureScreen(page, 'application-form-empty');
});

test('unsent and rejected tank mix', async ({ page, context }) => {
  const { admin, crew, allGreens, products } = await createSprayCourse();
  await openApp(page, crew);
  await openScreen(page, 'ApplicationForm', { areaId: allGreens.id });
  await addProduct(page, 'Greens fungicide');
  await getField(page, RATE_LABEL).fill('8');
  await context.setOffline(true);
  await getButton(page, 'Save record').click();
  await getText(page, /^The crew hasn’t been warned yet/).waitFor();
  await captureScreen(page, 'restriction-unsent');

  await callApi(admin, `PATCH /products/${products[0].id}`, { maxRatePerHa: 6 });
  await context.setOffline(false);
  await openScreen(page, 'PendingWrites');
  await getButton(page, /^Edit/).click();
  await getButton(page, 'Save record').waitFor();
  await captureScreen(page, 'application-form-rejected');
});

test('amended application', async ({ page }) => {
  const manager = await getDemoAccount('manager');
  const { items } = await callApi(manager, 'GET /application-records?limit=100');
  await openApp(page, manager);
  await openScreen(page, 'ApplicationDetail', {
    recordId: items.find(({ amendsId }) => amendsId).id,
  });
  await page.getByLabel(/^Rate changed/).waitFor();
  await captureScreen(page, 'application-detail-amended', { height: 1900 });

  await getButton(page, 'View the original').click();
  await getButton(page, 'View the amendment').waitFor();
  await captureScreen(page, 'application-detail-original');
});

test('edit that arrives after the lock', async ({ page, context }) => {
  const { crew, logTankMix } = await createSprayCourse();
  const record = await logTankMix({ hoursAgo: 23 });
  await openApp(page, crew);
  await openScreen(page, 'ApplicationDetail', { recordId: record.id });
  await getButton(page, 'Edit').click();
  await getField(page, RATE_LABEL).fill('6');
  await context.setOffline(true);
  await getButton(page, 'Save changes').click();
  await getText(page, 'pending sync').waitFor();
  await captureScreen(page, 'application-detail-pending');

  await callApi(null, `POST /dev/application-records/${record.id}/backdate`, { hours: 2 });
  await context.setOffline(false);
  await getButton(page, 'Save as an amendment').waitFor();
  await captureScreen(page, 'application-detail-rejected');

  await getButton(page, 'Save as an amendment').click();
  await getButton(page, 'Save amendment').waitFor();
  await captureScreen(page, 'application-amendment');
});

test('voided application', async ({ page }) => {
  const { crew, logTankMix } = await createSprayCourse();
  const record = await logTankMix({ hoursAgo: 48 });
  await openApp(page, crew);
  await openScreen(page, 'ApplicationDetail', { recordId: record.id });
  await getButton(page, 'Void record').click();
  await getField(page, 'Reason').fill('Tom logged the same tank.');
  await captureScreen(page, 'application-void');

  await getButton(page, 'Void').click();
  await getText(page, 'Voided by Maria Garcia').waitFor();
  await captureScreen(page, 'application-detail-voided');
});

test('application that is loading', async ({ page }) => {
  await stallRequests(page, 'GET /application-records/{id}');
  await openApp(page, await getDemoAccount('crew'));
  await openScreen(page, 'ApplicationDetail', { recordId: crypto.randomUUID() });
  await captureScreen(page, 'application-detail-loading');
});

test('application that fails to load', async ({ page }) => {
  await stubError(page, 'GET /application-records/{id}');
  await openApp(page, await getDemoAccount('crew'));
  await openScreen(page, 'ApplicationDetail', { recordId: crypto.randomUUID() });
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'application-detail-error');
});

test('treatment status', async ({ page }) => {
  await openApp(page, await getDemoAccount('manager'));
  await openScreen(page, 'TurfOutlook');
  await getText(page, 'Last fungicide').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'treatment-status');
});
