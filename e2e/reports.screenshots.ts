import { test, type Page } from '@playwright/test';

import { createCourse, getDemoAccount } from './support/accounts';
import { getButton, getText, openApp, openScreen } from './support/app';
import { stallRequests, stubError, stubResponse } from './support/network';
import { getPlanDate } from './support/plans';
import { captureScreen } from './support/screenshots';

/** Chromium's PDF viewer reports no event when it has drawn a page. */
const PDF_VIEWER_DELAY_MS = 3000;

async function openRegister(page: Page, routeName = 'Reports') {
  await openApp(page, await getDemoAccount('manager'));
  await openScreen(page, routeName, {
    type: 'sprayRegister',
    from: getPlanDate(-40),
    to: getPlanDate(),
  });
}

test('reports', async ({ page, context }) => {
  await openRegister(page);
  await getText(page, 'Check before you share').waitFor();
  await captureScreen(page, 'reports', { height: 1000 });

  await stallRequests(page, 'GET /reports');
  await getButton(page, 'Share').click();
  await captureScreen(page, 'reports-progress');

  await context.setOffline(true);
  await getText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'reports-offline');
});

test('reports without records', async ({ page }) => {
  await openApp(page, (await createCourse()).manager);
  await openScreen(page, 'Reports');
  await getText(page, 'No records in this period').waitFor();
  await captureScreen(page, 'reports-empty');

  await stubError(page, 'GET /reports/readiness');
  await page.getByRole('radio', { name: 'Hours' }).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'reports-error');

  await stallRequests(page, 'GET /reports/readiness');
  await page.getByRole('radio', { name: 'Issues' }).click();
  await captureScreen(page, 'reports-loading');
});

test('reports beyond the PDF row limit', async ({ page }) => {
  await stubResponse(page, 'GET /reports/readiness', {
    rowCount: 24_318,
    maxPdfRowCount: 20_000,
    incompleteCount: 0,
    incompleteRecords: [],
  });
  await openRegister(page);
  await getText(page, 'Too long for a PDF').waitFor();
  await captureScreen(page, 'reports-row-limit');
});

test('PDF preview', async ({ page }) => {
  await stubError(page, 'GET /reports');
  await openRegister(page, 'ReportPdf');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'report-pdf-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await getButton(page, 'Share').waitFor();
  await page.waitForTimeout(PDF_VIEWER_DELAY_MS);
  await captureScreen(page, 'report-pdf');
});
