import { screen } from '@testing-library/react-native';

import { NOW, TODAY } from '../../../dev/testing/clock';
import { pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

async function openCrewList() {
  await renderApp({ role: 'manager' });
  await openScreen('CrewOnSite');
}

test('counts who is clocked in against who is due', async () => {
  server.timeEntries.addTimeEntry({ userId: server.accounts.addUser().id });

  await openCrewList();

  expect(await screen.findByText('1 of 2')).toBeVisible();
});

test('does not expect a person on their day off', async () => {
  server.accounts.crew.workingDays = [6, 7];

  await openCrewList();

  expect(await screen.findByText('Nobody is due in today')).toBeVisible();
});

test('does not expect an absent person', async () => {
  server.absences.addAbsence({ userId: server.accounts.crew.id, startDate: TODAY, endDate: TODAY });

  await openCrewList();

  expect(await screen.findByText('Nobody is due in today')).toBeVisible();
});

test('does not list a person who has left as missing', async () => {
  server.timeEntries.addTimeEntry({ userId: server.accounts.crew.id, clockOut: NOW });

  await openCrewList();

  expect(await screen.findByText('Clocked out')).toBeVisible();
  expect(screen.queryByText('Not clocked in yet')).toBeNull();
});

test('starts a shift for a person who has not clocked in', async () => {
  await openCrewList();

  await pressButton('Add a shift for Maria Garcia');

  expect(screen.getByRole('button', { name: 'Person: Maria Garcia' })).toBeVisible();
});
