import type { Page } from '@playwright/test';

import devAccounts from '../../dev/accounts.json';
import { getButton, getField } from './app';

/** Every account of a test course has the default password. */
export async function signIn(page: Page, email: string, password = devAccounts.crew.password) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}
