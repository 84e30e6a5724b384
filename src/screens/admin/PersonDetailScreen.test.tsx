import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';

async function openPerson(user, role = 'admin') {
  await renderApp({ role });
  await openScreen('PersonDetail', { userId: user.id });
  await screen.findByText(user.email);
}

test('shows the weekly hours', async () => {
  await openPerson(server.accounts.addUser({ workingDays: [1, 2, 3], shiftEnd: '12:00' }));

  expect(screen.getByText('19 h 30 min a week')).toBeVisible();
});

test('deactivates a person after a confirmation', async () => {
  await openPerson(server.accounts.crew);

  await pressButton('Deactivate');
  await pressButton('Deactivate account');

  expect(server.accounts.crew.active).toBe(false);
});

test('reactivates a person', async () => {
  const user = server.accounts.addUser({ active: false });
  await openPerson(user);

  await pressButton('Reactivate');

  expect(user.active).toBe(true);
});

test('does not let administrators deactivate themselves', async () => {
  await openPerson(server.accounts.admin);

  expect(screen.queryByRole('button', { name: 'Deactivate' })).toBeNull();
});

test('is read-only for a manager', async () => {
  await openPerson(server.accounts.addUser({ invitationPending: true }), 'manager');

  expect(screen.queryByRole('button', { name: /^(Edit|Deactivate|Resend)/ })).toBeNull();
});

test('shows the token of a resent invitation', async () => {
  await openPerson(server.accounts.addUser({ invitationPending: true }));

  await pressButton('Resend invitation');

  expect(await screen.findByText('K7QM-2XWD-4RTA')).toBeVisible();
});

test('says that resending needs a connection', async () => {
  await openPerson(server.accounts.addUser({ invitationPending: true }));
  await setOnline(false);

  await pressButton('Resend invitation');

  expect(screen.getByText('Offline – try again when connected.')).toBeOnTheScreen();
});

test('shows a reset token for a person who has a password', async () => {
  await openPerson(server.accounts.crew);

  await pressButton('Get a reset code');

  expect(await screen.findByText('K7QM-2XWD-4RTA')).toBeVisible();
  expect(screen.getByText('Works once, for 1 hour')).toBeVisible();
});

test.each([
  ['admin', 'admin'],
  ['manager', 'crew'],
])('does not offer the %s a reset token for the %s', async (role, personRole) => {
  await openPerson(server.accounts[personRole], role);

  expect(screen.queryByRole('button', { name: 'Get a reset code' })).toBeNull();
});
