import { act, screen } from '@testing-library/react-native';

import { signIn, signOut } from '../../dev/testing/accounts';
import { fillField, pressButton } from '../../dev/testing/interactions';
import {
  adapters,
  advanceTime,
  openScreen,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../dev/testing/renderApp';
import { navigationRef } from '../navigation/navigationRef';

const MAX_RETRY_DELAY_MS = 120_000;

describe('three queued writes, after a restart and a 401', () => {
  beforeEach(async () => {
    await renderApp({ role: 'admin' });
    await setOnline(false);
    for (const name of ['Ana', 'Ben', 'Cleo']) {
      await openScreen('PersonForm');
      await fillField('Full name', name);
      await fillField('Email', `${name}@example.com`);
      await pressButton('Send invitation');
    }
    await restartApp();
    server.accounts.usersBySessionToken.clear();
    await setOnline(true);
    await screen.findByText('You’ve been signed out. Sign in again.');
  });

  test('are counted on the sign-in screen', async () => {
    expect(await screen.findByText('3 entries haven’t been sent')).toBeVisible();
  });

  test('arrive once after the same user signs in', async () => {
    await signIn('admin');
    await advanceTime(MAX_RETRY_DELAY_MS);

    const userId = server.accounts.admin.id;
    expect(server.listRequests('POST /users')).toMatchObject([
      { userId, body: { name: 'Ana' } },
      { userId, body: { name: 'Ben' } },
      { userId, body: { name: 'Cleo' } },
    ]);
  });

  test('are never sent as another user', async () => {
    await signIn('manager');
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(navigationRef.getCurrentRoute()?.name).toBe('Dashboard');
    expect(server.listRequests('POST /users')).toEqual([]);
  });

  test('are not listed for another user', async () => {
    await signIn('manager');

    await openScreen('PendingWrites');

    expect(await screen.findByText('Everything is sent')).toBeVisible();
  });

  test("outlast another user's session", async () => {
    await signIn('manager');
    await signOut();

    await signIn('admin');

    expect(server.listRequests('POST /users')).toHaveLength(3);
  });
});

describe('signing out', () => {
  beforeEach(async () => {
    server.notifications.addNotification(server.accounts.crew);
    await renderApp({ role: 'crew' });
    await screen.findByText('Your plan is ready');
  });

  test('revokes the session on the server', async () => {
    await signOut();

    expect(server.listRequests('POST /auth/logout')).toHaveLength(1);
  });

  test('holds across a restart when done offline', async () => {
    await setOnline(false);
    await signOut();

    await restartApp();

    expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
  });

  test('clears the notification centre', async () => {
    expect(adapters.push.systemNotifications).toHaveLength(1);

    await signOut();

    expect(adapters.push.systemNotifications).toEqual([]);
  });

  test("stops the user's pushes", async () => {
    await signOut();

    await act(async () => server.notifications.addNotification(server.accounts.crew));
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(adapters.push.systemNotifications).toEqual([]);
  });

  test('stops background polling', async () => {
    await signOut();

    expect(adapters.push.isPollingInBackground).toBe(false);
  });

  test('hides the inbox from the next user', async () => {
    await signOut();
    server.failures['GET /notifications'] = 'pending';
    await signIn('manager');

    await openScreen('Notifications');

    expect(screen.getByLabelText('Loading')).toBeVisible();
    expect(screen.queryByText('Your plan is ready')).toBeNull();
  });
});
