import { screen } from '@testing-library/react-native';

import { signIn } from '../../../dev/testing/accounts';
import { fillField, pressButton } from '../../../dev/testing/interactions';
import { renderApp, restartApp, server, setOnline } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const DISABLED_MESSAGE = 'Account disabled – contact your administrator.';

test.each([
  ['crew', 'Today'],
  ['manager', 'Dashboard'],
  ['admin', 'Dashboard'],
])('takes a %s to %s', async (role, expectedScreen) => {
  await renderApp();

  await signIn(role);

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedScreen);
});

test('keeps the session across a restart', async () => {
  await renderApp();
  await signIn('crew');

  await restartApp();

  expect(navigationRef.getCurrentRoute()?.name).toBe('Today');
});

test('reports a wrong password', async () => {
  await renderApp();

  await signIn('crew', 'wrong-password');

  expect(screen.getByText('That email and password don’t match.')).toBeVisible();
});

test('rejects a deactivated account', async () => {
  server.accounts.crew.active = false;
  await renderApp();

  await signIn('crew');

  expect(screen.getByText(DISABLED_MESSAGE)).toBeVisible();
});

test('tells a user who was deactivated while signed in', async () => {
  await renderApp({ role: 'crew' });
  server.accounts.crew.active = false;

  await restartApp();

  expect(await screen.findByText(DISABLED_MESSAGE)).toBeVisible();
});

test('says how long to wait after too many attempts', async () => {
  server.failures['POST /auth/login'] = { status: 429, code: 'rate_limited' };
  await renderApp();

  await signIn('crew');

  expect(screen.getByText('Too many attempts. Try again in 15 minutes.')).toBeVisible();
});

test('says that signing in needs a connection', async () => {
  await renderApp();
  await setOnline(false);

  await signIn('crew');

  expect(screen.getByText('Offline – try again when connected.')).toBeVisible();
});

test.each(['maria', 'maria@club'])('marks the malformed email %s', async (email) => {
  await renderApp();

  await fillField('Email', email);
  await pressButton('Sign in');

  expect(screen.getByText('Enter an email address, like name@club.com.')).toBeVisible();
});
