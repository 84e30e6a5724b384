import { screen } from '@testing-library/react-native';

import { YESTERDAY } from '../../../dev/testing/clock';
import { fillField, pressButton, pressControl } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

async function openPeople(role = 'admin') {
  await renderApp({ role });
  await openScreen('People');
}

test('filters people by a search without accents', async () => {
  server.accounts.addUser({ name: 'José Núñez' });
  await openPeople();

  await fillField('Search', 'nunez');

  expect(screen.getByText('José Núñez')).toBeVisible();
  expect(screen.queryByText('Maria Garcia')).toBeNull();
});

test('leaves deactivated people out of the team size', async () => {
  server.accounts.addUser({ active: false });

  await openPeople();

  expect(await screen.findByText('3 people on the team')).toBeVisible();
});

test('lists deactivated people under their filter', async () => {
  server.accounts.addUser({ active: false });
  await openPeople();

  await pressControl('radio', 'Deactivated · 1');

  expect(screen.getByText('Tom Olsen')).toBeVisible();
  expect(screen.queryByText('Maria Garcia')).toBeNull();
});

test('marks an expired certificate', async () => {
  server.accounts.addUser({ sprayCertNo: 'C-1', sprayCertExpiry: YESTERDAY });

  await openPeople();

  expect(await screen.findByText('Certificate expired')).toBeVisible();
});

test('does not offer invitations to a manager', async () => {
  await openPeople('manager');
  await screen.findByText('Maria Garcia');

  expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull();
});

test('loads on Retry after a server error', async () => {
  server.failures['GET /users'] = { status: 500, code: 'internal_error' };
  await openPeople();
  await screen.findByText('Couldn’t load this');
  delete server.failures['GET /users'];

  await pressButton('Retry');

  expect(await screen.findByText('Maria Garcia')).toBeVisible();
});
