import { test, type Page } from '@playwright/test';

import { callApi, createCourse, getDemoAccount } from './support/accounts';
import { getButton, getField, getText, openApp, openScreen, openTab } from './support/app';
import { createCourseWithGreen, sendReport, takePhoto } from './support/issues';
import { stallRequests, stubError } from './support/network';
import { captureScreen } from './support/screenshots';

const LONG_DESCRIPTION =
  'Water is pooling behind the back left greenside bunker and running across the cart path towards the halfway house';

// Beside Green 7 of the demo course.
test.beforeEach(async ({ context }) => {
  const { lat, lon } = await getDemoIssue('Leaking head, back left');
  await context.setGeolocation({ latitude: lat, longitude: lon + 0.0001, accuracy: 4 });
});

async function getDemoIssue(description: string) {
  const { items } = await callApi(await getDemoAccount('manager'), 'GET /issues');
  return items.find((issue) => issue.description === description);
}

async function openDemoMap(page: Page, role = 'crew') {
  await openApp(page, await getDemoAccount(role));
  await openTab(page, 'Map');
  await getText(page, /^Green 7 · /).waitFor();
}

async function openDemoIssue(page: Page, description: string) {
  const issueId = (await getDemoIssue(description)).id;
  await openScreen(page, 'IssueDetail', { issueId });
  await getText(page, 'Reported').waitFor();
}

test('map and list', async ({ page }) => {
  await openDemoMap(page, 'manager');
  await captureScreen(page, 'map');
  const { x, y, width, height } = await getButton(
    page,
    'Open: Leaking head, back left',
  ).boundingBox();
  await page.mouse.click(x + width / 2, y + height + 1);
  await captureScreen(page, 'map-area');
  await getButton(page, 'Issue list').click();
  await captureScreen(page, 'issue-list');
});

test('map while loading', async ({ page }) => {
  await stallRequests(page, 'GET /issues');
  await openApp(page, await getDemoAccount('crew'));
  await openTab(page, 'Map');
  await captureScreen(page, 'map-loading');
  await getButton(page, 'Issue list').click();
  await captureScreen(page, 'issue-list-loading');
});

test('map after an error', async ({ page }) => {
  await stubError(page, 'GET /issues');
  await openApp(page, await getDemoAccount('crew'));
  await openTab(page, 'Map');
  await getText(page, 'Couldn’t load the issues').waitFor();
  await captureScreen(page, 'map-error');
  await getButton(page, 'Issue list').click();
  await getText(page, 'Couldn’t load this').waitFor();
  await captureScreen(page, 'issue-list-error');
});

test('new course', async ({ page }) => {
  await openApp(page, (await createCourse()).admin);
  await openTab(page, 'Map');
  await captureScreen(page, 'map-empty');
  await getButton(page, 'Issue list').click();
  await captureScreen(page, 'issue-list-empty');
  await openScreen(page, 'Branding');
  await page.getByRole('radio', { name: 'Gold' }).click();
  await captureScreen(page, 'branding-empty');
});

test('issue report', async ({ page }) => {
  await openDemoMap(page);
  await getButton(page, 'Report issue').click();
  await captureScreen(page, 'issue-report-empty');
  await getButton(page, 'Add photo').click();
  await captureScreen(page, 'camera');
  await getButton(page, 'Take photo').click();
  await takePhoto(page);
  await page.getByRole('radio', { name: 'Irrigation' }).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await getField(page, 'Description').fill('Leaking head, back left');
  await getField(page, 'Description').blur();
  await captureScreen(page, 'issue-report', { height: 920 });
});

test('issue report without permissions', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.addInitScript(() => localStorage.setItem('camera-permission', 'denied'));
  await openDemoMap(page);
  await getButton(page, 'Report issue').click();
  await getText(page, 'Location is off for Dewline').waitFor();
  await getButton(page, 'Send report').click();
  await captureScreen(page, 'issue-report-denied', { height: 1100 });
});

test('issue reported offline', async ({ page, context }) => {
  await openDemoMap(page);
  await context.setOffline(true);
  await getButton(page, 'Report issue').click();
  await takePhoto(page);
  await getField(page, 'Description').fill(LONG_DESCRIPTION);
  await captureScreen(page, 'issue-report-offline');
  await sendReport(page);
  await captureScreen(page, 'issue-detail-pending');
  await getText(page, /^Saved\./).waitFor({ state: 'hidden' });
  await getButton(page, 'Back').click();
  await captureScreen(page, 'map-offline');
});

test('rejected issue', async ({ page }) => {
  await stubError(page, 'POST /media', 422, 'invalid_image');
  await openApp(page, (await createCourseWithGreen()).crew);
  await openScreen(page, 'IssueForm');
  await takePhoto(page);
  await sendReport(page);
  await getText(page, 'This wasn’t accepted').waitFor();
  await captureScreen(page, 'issue-detail-rejected');
});

test('issue detail', async ({ page }) => {
  await openDemoMap(page, 'manager');
  await openDemoIssue(page, 'Leaking head, back left');
  await captureScreen(page, 'issue-detail');
  await getButton(page, 'Photo 1 of 2').click();
  await captureScreen(page, 'photo-viewer');
  await getButton(page, 'Close').click();
  await getButton(page, 'Resolve').click();
  await captureScreen(page, 'issue-resolve');
  await getButton(page, 'Close').click();
  await getButton(page, 'Convert to task').click();
  await captureScreen(page, 'issue-task-form');
  await getButton(page, 'Back').click();
  await getButton(page, /Show on map/).click();
  await captureScreen(page, 'map-focused');
});

test('issues with history', async ({ page }) => {
  await openDemoMap(page, 'manager');
  await openDemoIssue(page, 'Face washed out to the liner');
  await captureScreen(page, 'issue-detail-task', { height: 1100 });
  await getButton(page, 'Back').click();
  await openDemoIssue(page, 'Hydraulic hose weeping');
  await captureScreen(page, 'issue-detail-resolved', { height: 1100 });
});

test('branding', async ({ page }) => {
  await openApp(page, await getDemoAccount('admin'));
  await openScreen(page, 'Branding');
  await captureScreen(page, 'branding');
});
