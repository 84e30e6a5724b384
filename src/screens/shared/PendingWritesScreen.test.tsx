import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, restartApp, server } from '../../../dev/testing/renderApp';

const ROUTE = 'PATCH /users/{id}';
const EMAIL_TAKEN = { status: 409, code: 'email_taken' };

/** Saves an email change whose first attempt fails, and opens the list. */
async function queueEmailChange(failure) {
  server.failures[ROUTE] = failure;
  await renderApp({ role: 'admin' });
  await openScreen('PersonForm', { userId: server.accounts.crew.id });
  await fillField('Email', 'maria@example.com');
  await pressButton('Save');
  await openScreen('PendingWrites');
  delete server.failures[ROUTE];
}

test('names a pending write and when it was saved', async () => {
  await queueEmailChange('network');

  expect(screen.getByText('Person · change')).toBeVisible();
  expect(screen.getByText('Maria Garcia · Today 6:42')).toBeVisible();
});

test('sends a pending write on request', async () => {
  await queueEmailChange('network');

  await pressButton('Send now');

  expect(server.accounts.crew.email).toBe('maria@example.com');
});

test('keeps a rejected write and its reason across a restart', async () => {
  await queueEmailChange(EMAIL_TAKEN);

  await restartApp();
  await openScreen('PendingWrites');

  expect(screen.getByText('That email already has an account.')).toBeVisible();
});

test('opens the form with the rejected values', async () => {
  await queueEmailChange(EMAIL_TAKEN);

  await pressButton('Edit');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maria@example.com');
});

test('sends the edited write in place of the rejected one', async () => {
  await queueEmailChange(EMAIL_TAKEN);

  await pressButton('Edit');
  await fillField('Email', 'garcia@example.com');
  await pressButton('Save');

  expect(server.listRequests(ROUTE)).toMatchObject([{ body: { email: 'garcia@example.com' } }]);
});

test('discards a rejected write without sending it', async () => {
  await queueEmailChange(EMAIL_TAKEN);

  await pressButton('Discard');
  await pressButton('Yes, discard it');

  expect(await screen.findByText('Everything is sent')).toBeVisible();
  expect(server.listRequests(ROUTE)).toEqual([]);
});

test('retries a rejected write that has no form', async () => {
  server.failures[ROUTE] = { status: 409, code: 'last_admin' };
  await renderApp({ role: 'admin' });
  await openScreen('PersonDetail', { userId: server.accounts.crew.id });
  await pressButton('Deactivate');
  await pressButton('Deactivate account');
  await pressButton(/This wasn’t accepted/);
  delete server.failures[ROUTE];

  await pressButton('Retry');

  expect(server.accounts.crew.active).toBe(false);
});

test("offers Retry when the user's role no longer has the form", async () => {
  await queueEmailChange({ status: 403, code: 'forbidden' });
  server.accounts.admin.role = 'manager';

  await restartApp();
  await openScreen('PendingWrites');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});
