import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';
import type { Role } from '../../types/api';

async function openMachines(role: Role = 'admin') {
  await renderApp({ role });
  await openScreen('Machines');
}

test('shows an empty state without machines', async () => {
  await openMachines();

  expect(await screen.findByText('No machines yet')).toBeVisible();
});

test('a status chip hides the other machines', async () => {
  server.machines.addMachine({ name: 'Triplex 1', serviceDue: true });
  server.machines.addMachine({ name: 'Cart 1' });
  await openMachines();

  await pressControl('radio', 'Service due · 1');

  expect(screen.getByText('Triplex 1')).toBeVisible();
  expect(screen.queryByText('Cart 1')).toBeNull();
});

test('finds a machine by its category', async () => {
  server.machines.addMachine({ name: 'Triplex 1', category: 'greensMower' });
  server.machines.addMachine({ name: 'Cart 1' });
  await openMachines();

  await fillField('Search', 'mower');

  expect(screen.getByText('Triplex 1')).toBeVisible();
  expect(screen.queryByText('Cart 1')).toBeNull();
});

test('a manager cannot add machines', async () => {
  await openMachines('manager');
  await screen.findByText('No machines yet');

  expect(screen.queryByRole('button', { name: 'Add machine' })).toBeNull();
});

async function addMachineOffline() {
  await openMachines();
  await screen.findByText('No machines yet');
  await setOnline(false);

  await pressButton('Add machine');
  await fillField('Name', 'Roller 2');
  await chooseOption('Category', 'Roller');
  await pressButton('Save machine');
}

test('lists a machine added offline as pending sync', async () => {
  await addMachineOffline();

  expect(await screen.findByRole('button', { name: /Roller 2.*pending sync/ })).toBeVisible();
});

test('an unsynced machine has an empty service history', async () => {
  await addMachineOffline();

  await pressButton(/Roller 2/);

  expect(screen.getByText(/^No services yet/)).toBeVisible();
});
