import { test, type Page } from '@playwright/test';

import { callApi, createCourse, getDemoAccount } from './support/accounts';
import { getButton, getField, getText, openApp, openScreen, openTab } from './support/app';
import { stallRequests, stubError } from './support/network';
import { captureScreen } from './support/screenshots';
import { signIn } from './support/signIn';

const LONG_NAME = 'María de los Ángeles Fernández-Villaverde y Castellanos';

async function inviteUser(page: Page, name: string, email: string) {
  await openScreen(page, 'PersonForm');
  await getField(page, 'Full name').fill(name);
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send invitation').click();
  await getField(page, 'Full name').waitFor({ state: 'detached' });
}

test('signed out', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'sign-in');
  await captureScreen(page, 'sign-in-keyboard', { height: 480 });
  await stubError(page, 'POST /auth/login', 403, 'account_disabled');
  await signIn(page, 'maria@heroncreek.example');
  await getText(page, /^Account disabled/).waitFor();
  await captureScreen(page, 'sign-in-disabled');
  await getButton(page, 'Forgot your password?').click();
  await captureScreen(page, 'password-reset');
  await getButton(page, 'Email me a code').click();
  await getButton(page, 'Save and sign in').click();
  await captureScreen(page, 'set-password-errors');
  await page.reload();
  await getButton(page, 'Enter your invitation code').click();
  await captureScreen(page, 'set-password-invitation');
});

test('more', async ({ page }) => {
  await openApp(page, await getDemoAccount('admin'));
  await openTab(page, 'More');
  await captureScreen(page, 'more', { height: 1100 });
  await openScreen(page, 'Profile');
  await captureScreen(page, 'profile', { height: 950 });
  await openScreen(page, 'PasswordChange');
  await captureScreen(page, 'password-change');
  await openScreen(page, 'Privacy');
  await captureScreen(page, 'privacy', { height: 1250 });
});

test('people', async ({ page }) => {
  await openApp(page, await getDemoAccount('admin'));
  await openScreen(page, 'People');
  await getText(page, 'Managers').waitFor();
  await captureScreen(page, 'people');
  await getButton(page, /^Sam Whitlock/).click();
  await captureScreen(page, 'person-detail');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'person-form', { height: 1300 });
  await page.context().setOffline(true);
  await openScreen(page, 'People');
  await captureScreen(page, 'people-offline');
});

test('invitation', async ({ page }) => {
  const { admin } = await createCourse({ roles: ['admin'] });
  await openApp(page, admin);
  await openScreen(page, 'People');
  await getText(page, 'Bring your team in').waitFor();
  await captureScreen(page, 'people-empty');
  await inviteUser(page, LONG_NAME, `maria.fernandez.${Date.now()}@example.com`);
  await captureScreen(page, 'invitation');

  const { id } = (await callApi(admin, 'GET /users')).items.find(({ name }) => name === LONG_NAME);
  await callApi(admin, `PATCH /users/${id}`, {
    sprayCertNo: 'C3-889021',
    sprayCertExpiry: '2026-03-31',
  });
  await page.reload();
  await openTab(page, 'More');
  await openScreen(page, 'People');
  await getText(page, 'Certificate expired').waitFor();
  await captureScreen(page, 'people-long-names');
  await openScreen(page, 'PersonDetail', { userId: id });
  await captureScreen(page, 'person-detail-invited', { height: 1100 });
});

test('unsent entries', async ({ page }) => {
  const { admin, crew } = await createCourse();
  await openApp(page, admin);
  await openScreen(page, 'PendingWrites');
  await captureScreen(page, 'unsent-entries-empty');
  await openScreen(page, 'PersonForm', { userId: crew.user.id });
  await getField(page, 'Email').fill(admin.user.email);
  await getButton(page, 'Save').click();
  await getText(page, 'Not accepted').waitFor();
  await page.context().setOffline(true);
  await inviteUser(page, 'Ana Ruiz', 'ana@example.com');
  await inviteUser(page, LONG_NAME, 'angeles@example.com');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await captureScreen(page, 'unsent-entries');
  await openScreen(page, 'PersonDetail', { userId: crew.user.id });
  await captureScreen(page, 'person-detail-rejected');
  await openScreen(page, 'Tabs', { screen: 'More' });
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out-unsent');
  await getButton(page, 'Yes, sign out').click();
  await getText(page, '3 entries haven’t been sent').waitFor();
  await captureScreen(page, 'sign-in-unsent');
});

for (const [stateName, interceptRoute] of Object.entries({
  loading: stallRequests,
  error: stubError,
})) {
  test(`people and inbox, ${stateName}`, async ({ page }) => {
    await interceptRoute(page, 'GET /users');
    await interceptRoute(page, 'GET /notifications');
    await openApp(page, await getDemoAccount('admin'));
    await openScreen(page, 'People');
    await captureScreen(page, `people-${stateName}`);
    await openScreen(page, 'Notifications');
    await captureScreen(page, `notifications-${stateName}`);
  });
}

test('reset token', async ({ page }) => {
  const { admin, crew } = await createCourse();
  await openApp(page, admin);
  await openScreen(page, 'PersonDetail', { userId: crew.user.id });
  await getButton(page, 'Get a reset code').waitFor();
  await captureScreen(page, 'person-reset', { height: 1100 });
  await getButton(page, 'Get a reset code').click();
  await getText(page, 'Reset code ready').waitFor();
  await captureScreen(page, 'reset-token');
});
