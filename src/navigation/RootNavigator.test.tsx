import { screen } from '@testing-library/react-native';

import { renderApp, restartApp, server, setOnline } from '../../dev/testing/renderApp';
import { navigationRef } from './navigationRef';

test.each([
  ['crew', 'Today'],
  ['manager', 'Dashboard'],
  ['admin', 'Dashboard'],
])('starts a signed-in %s on %s', async (role, expectedScreen) => {
  await renderApp({ role });

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedScreen);
});

test('starts on sign-in without a stored session', async () => {
  await renderApp();

  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});

test('keeps the user signed in when launched offline', async () => {
  await renderApp({ role: 'crew' });
  await setOnline(false);

  await restartApp();

  expect(navigationRef.getCurrentRoute()?.name).toBe('Today');
});

test('returns to sign-in when the server has ended the session', async () => {
  await renderApp({ role: 'crew' });
  server.accounts.usersBySessionToken.clear();

  await restartApp();

  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});

test("labels the tabs in the user's language", async () => {
  server.accounts.crew.language = 'es';

  await renderApp({ role: 'crew' });

  expect(await screen.findByLabelText('Mapa')).toBeVisible();
});
