import { expect, test, type Page } from '@playwright/test';

import devAccounts from '../dev/accounts.json';
import { callApi, createCourse } from './support/accounts';
import { getButton, getField, getText, openApp, openScreen, openTab } from './support/app';
import { API_URL } from './support/environment';
import { signIn } from './support/signIn';

const NO_PLAN_MESSAGE = 'No plan published for today yet.';
const DISABLED_MESSAGE = 'Account disabled – contact your administrator.';
const TOKEN_PATTERN = /^\w{4}-\w{4}-\w{4}$/;
const NEW_PASSWORD = 'first-light-27';

async function signOut(page: Page) {
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
}

async function submitNewPassword(page: Page) {
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();
}

test('check 1: an invited crew member signs in and sees that no plan is published', async ({
  page,
  browser,
}) => {
  const { admin } = await createCourse({ roles: ['admin'] });
  const email = `${crypto.randomUUID()}@example.com`;
  await openApp(page, admin);
  await openTab(page, 'More');
  await getButton(page, /^Course settings/).click();
  await getButton(page, /^People/).click();
  await getButton(page, 'Invite someone').click();
  await getField(page, 'Full name').fill('Ana Ruiz');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send invitation').click();
  const token = await getText(page, TOKEN_PATTERN).innerText();

  const crewPage = await browser.newPage();
  await openApp(crewPage);
  await getButton(crewPage, 'Enter your invitation code').click();
  await getField(crewPage, 'Code').fill(token.toLowerCase());
  await submitNewPassword(crewPage);

  await expect(getText(crewPage, NO_PLAN_MESSAGE)).toBeVisible();
  await crewPage.close();
});

test('the link of a reset mail starts the app on the password form', async ({ page }) => {
  const { email } = (await createCourse()).crew.user;
  const listMails = () => callApi(null, `GET /dev/mail?recipient=${email}`);
  await openApp(page);
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Email me a code').click();
  await expect.poll(listMails).toHaveLength(1);
  const [linkPath] = (await listMails())[0].match(/\/auth\/link\S+/);

  await page.goto(API_URL + linkPath);
  const appUrl = await page.getByRole('link', { name: 'Open Dewline' }).getAttribute('href');
  await page.goto(appUrl.replace('dewline://', '/'));
  await submitNewPassword(page);

  await expect(getText(page, NO_PLAN_MESSAGE)).toBeVisible();
});

test("an administrator's reset token signs a crew member in without mail", async ({
  page,
  browser,
}) => {
  const { admin, crew } = await createCourse();
  await openApp(page, admin);
  await openScreen(page, 'PersonDetail', { userId: crew.user.id });
  await getButton(page, 'Get a reset code').click();
  const token = await getText(page, TOKEN_PATTERN).innerText();

  const crewPage = await browser.newPage();
  await openApp(crewPage);
  await getButton(crewPage, 'Forgot your password?').click();
  await getButton(crewPage, 'I already have a code').click();
  await getField(crewPage, 'Code').fill(token);
  await submitNewPassword(crewPage);

  await expect(getText(crewPage, NO_PLAN_MESSAGE)).toBeVisible();
  await crewPage.close();
});

test('a changed password signs in', async ({ page }) => {
  const { crew } = await createCourse();
  await openApp(page, crew);
  await openTab(page, 'More');
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(devAccounts.crew.password);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save').click();
  await signOut(page);

  await signIn(page, crew.user.email, NEW_PASSWORD);

  await expect(getText(page, NO_PLAN_MESSAGE)).toBeVisible();
});

test('deactivation signs an idle phone out', async ({ page }) => {
  const { admin, crew } = await createCourse();
  const streamResponse = page.waitForResponse(`${API_URL}/notifications/stream`);
  await openApp(page, crew);
  await streamResponse;
  await expect(getText(page, NO_PLAN_MESSAGE)).toBeVisible();

  await callApi(admin, `PATCH /users/${crew.user.id}`, { active: false });

  await expect(getText(page, DISABLED_MESSAGE)).toBeVisible();
});

test('the eleventh sign-in attempt is told to wait', async ({ page }) => {
  const { email } = (await createCourse()).crew.user;
  await openApp(page);
  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
    await signIn(page, email, 'wrong-password');
    await expect(getText(page, 'That email and password don’t match.')).toBeVisible();
  }

  await signIn(page, email);

  await expect(getText(page, 'Too many attempts. Try again in 15 minutes.')).toBeVisible();
});
