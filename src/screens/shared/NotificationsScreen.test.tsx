import { screen } from '@testing-library/react-native';

import { TOMORROW } from '../../../dev/testing/clock';
import { pressButton } from '../../../dev/testing/interactions';
import {
  adapters,
  openScreen,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';

/** Too old for a banner. */
const CREATED_AT = '2027-06-13T20:00:00.000Z';

function addNotification() {
  server.notifications.addNotification(server.accounts.crew, {
    createdAt: CREATED_AT,
    payload: { kind: 'planChanged', date: TOMORROW, dayCount: 1, taskCount: 1 },
  });
}

async function openInbox() {
  await renderApp({ role: 'crew' });
  await openScreen('Notifications');
}

test('explains an empty inbox', async () => {
  await openInbox();

  expect(await screen.findByText('No notifications yet')).toBeVisible();
});

test('opens from a bell that gives the unread count', async () => {
  addNotification();
  await renderApp({ role: 'crew' });

  await pressButton('Notifications, 1 unread');

  expect(await screen.findByText('Your plan changed')).toBeVisible();
});

test('marks every notification as read', async () => {
  addNotification();
  addNotification();
  await openInbox();

  await pressButton('Mark all as read');

  expect(server.notifications.records.filter(({ readAt }) => readAt)).toHaveLength(2);
});

test('shows a notification as read while offline', async () => {
  addNotification();
  await openInbox();
  await screen.findByLabelText('Unread');
  await setOnline(false);

  await pressButton('Mark all as read');

  expect(screen.queryByLabelText('Unread')).toBeNull();
});

test('shows cached notifications after an offline launch', async () => {
  addNotification();
  await openInbox();
  await setOnline(false);
  await restartApp();

  await openScreen('Notifications');

  expect(await screen.findByText('Your plan changed')).toBeVisible();
});

test('links to Settings when the permission is denied', async () => {
  adapters.push.permission = 'denied';
  adapters.openSystemSettings = jest.fn();
  await openInbox();

  await pressButton('Open Settings');

  expect(adapters.openSystemSettings).toHaveBeenCalled();
});
