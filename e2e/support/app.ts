import type { Page } from '@playwright/test';

import type { LoginResponse } from '../../src/types/api';
import { callApi } from './accounts';
import { API_URL } from './environment';

/** Opens the preview signed in as account, or signed out without one. */
export async function openApp(page: Page, account?: LoginResponse) {
  const storedValues = {
    'api-url': API_URL,
    ...(account && {
      'session-token': account.sessionToken,
      account: JSON.stringify({
        user: account.user,
        course: await callApi(account, 'GET /course'),
      }),
    }),
  };
  // A static file gives access to the preview's storage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate((values) => Object.assign(localStorage, values), storedValues);
  page.on('pageerror', (error) => console.error(error));
  await page.goto('/');
  await page.waitForFunction(() => window.navigationRef?.isReady());
}

export async function openScreen(page: Page, name: string, params?: object) {
  await page.evaluate((route) => window.navigationRef.navigate(route.name, route.params), {
    name,
    params,
  });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the current one stay in the document, so hidden matches are left out. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openPicker(page: Page, label: string) {
  await getButton(page, new RegExp(`^${label}:`)).click();
}

export async function chooseOption(page: Page, label: string, optionName: string) {
  await openPicker(page, label);
  const sheet = page.getByRole('dialog').last();
  await sheet.getByRole('radio').first().waitFor();
  const searchInput = sheet.getByRole('textbox', { name: 'Search' });
  if (await searchInput.isVisible()) await searchInput.fill(optionName);
  await sheet.getByRole('radio', { name: optionName, exact: true }).click();
  await waitUntilSheetCloses(page);
}

/** A closing sheet keeps the keyboard focus until it has left the screen. */
export async function waitUntilSheetCloses(page: Page) {
  await page
    .locator('[aria-modal] [aria-hidden="true"] [role="heading"]')
    .waitFor({ state: 'detached' });
}

/** value is "YYYY-MM-DD" or "HH:mm". */
export async function pickDateOrTime(page: Page, label: string, value: string) {
  await openPicker(page, label);
  await getField(page, 'Picker value').fill(value);
  await getButton(page, 'Confirm picker value').click();
}
