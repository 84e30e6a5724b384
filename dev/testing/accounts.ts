import type { Role } from '../../src/types/api';
import devAccounts from '../accounts.json';
import { fillField, pressButton } from './interactions';
import { openScreen } from './renderApp';

export async function signIn(role: Role, password = devAccounts[role].password) {
  await fillField('Email', devAccounts[role].email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function signOut() {
  await openScreen('Tabs', { screen: 'More' });
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}
