import { test } from '@playwright/test';

import { createCourse, getDemoAccount } from './support/accounts';
import { getButton, getText, openApp, openScreen } from './support/app';
import { stallRequests, stubError } from './support/network';
import { captureScreen } from './support/screenshots';

async function openDemoReviewList(page) {
  await openApp(page, await getDemoAccount('manager'));
  await openScreen(page, 'ClockInReview');
}

test('review of an off-site clock-in', async ({ page }) => {
  await openDemoReviewList(page);
  await getText(page, /^Off site/).waitFor();
  await captureScreen(page, 'clock-in-review');

  await getText(page, /^Off site/).click();
  await captureScreen(page, 'time-entry-off-site');
});

test('correction of a forgotten clock-out', async ({ page, context }) => {
  await openDemoReviewList(page);
  await getText(page, 'No clock-out').click();
  await captureScreen(page, 'time-entry-no-clock-out');

  await getButton(page, 'Set clock-out').click();
  await getButton(page, /^Usual finish/).click();
  await getButton(page, 'Forgot to clock out').click();
  await captureScreen(page, 'time-entry-correction');

  await context.setOffline(true);
  await getButton(page, 'Save').click();
  await getText(page, 'pending sync').waitFor();
  await captureScreen(page, 'time-entry-pending-sync');
});

test('missed shift form with errors', async ({ page }) => {
  await openDemoReviewList(page);
  await getButton(page, 'Add a missed shift').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'time-entry-form-errors');
});

test('review list, empty', async ({ page }) => {
  await openApp(page, (await createCourse()).manager);
  await openScreen(page, 'ClockInReview');
  await getText(page, 'Nothing to review').waitFor();
  await captureScreen(page, 'clock-in-review-empty');
});

test('review list, loading', async ({ page }) => {
  await stallRequests(page, 'GET /time-entries');
  await openDemoReviewList(page);
  await captureScreen(page, 'clock-in-review-loading');
});

test('review list, error', async ({ page }) => {
  await stubError(page, 'GET /time-entries');
  await openDemoReviewList(page);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'clock-in-review-error');
});

test('crew on site', async ({ page }) => {
  await openApp(page, await getDemoAccount('manager'));
  await openScreen(page, 'CrewOnSite');
  await getText(page, 'clocked in now').waitFor();
  await captureScreen(page, 'crew-on-site');
});

test('crew on site, empty', async ({ page }) => {
  await openApp(page, (await createCourse({ roles: ['admin'] })).admin);
  await openScreen(page, 'CrewOnSite');
  await getText(page, 'Nobody is due in today').waitFor();
  await captureScreen(page, 'crew-on-site-empty');
});
