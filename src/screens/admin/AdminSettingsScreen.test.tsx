import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import {
  advanceTime,
  openScreen,
  renderApp,
  restartApp,
  server,
} from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

async function openSettings() {
  await renderApp({ role: 'admin' });
  await openScreen('AdminSettings');
}

test('counts active single areas and their holes', async () => {
  server.areas.addGroup([1, 1, 2].map((holeNumber) => server.areas.addArea({ holeNumber })));
  server.areas.addArea({ holeNumber: 3, active: false });

  await openSettings();

  expect(await screen.findByText('3 on 2 holes')).toBeVisible();
});

test('counts invited people apart from active ones', async () => {
  server.accounts.crew.invitationPending = true;

  await openSettings();

  expect(await screen.findByText('2 active · 1 invited')).toBeVisible();
});

test('opens the first set-up step that is not done', async () => {
  await openSettings();

  await pressButton(/Set-up: 3 of 7 done/);

  expect(screen.getByText('No areas yet')).toBeVisible();
});

test('leads to the units and the grass type once the course has areas', async () => {
  server.areas.addArea();
  server.course.record.address = '';
  await openSettings();

  await pressButton(/Next: set the address, units and grass/);

  expect(screen.getByRole('radio', { name: 'Warm season' })).toBeVisible();
});

test.each(['manager', 'crew'])('has no route for the role %s', async (role) => {
  await renderApp({ role });

  expect(navigationRef.getRootState().routeNames).not.toContain('AdminSettings');
});

describe('the set-up checklist on the Dashboard', () => {
  test('shows an administrator how many steps are done', async () => {
    server.machines.addMachine();

    await renderApp({ role: 'admin' });

    expect(await screen.findByText('4 of 7 done')).toBeVisible();
  });

  test('is hidden from a manager', async () => {
    await renderApp({ role: 'manager' });
    await advanceTime(1000);

    expect(screen.queryByText('Set up your course')).toBeNull();
  });

  test('stays hidden after a restart once the remaining steps are skipped', async () => {
    server.areas.addArea();
    await renderApp({ role: 'admin' });
    await pressButton('Skip the remaining steps');

    await restartApp();
    await advanceTime(1000);

    expect(screen.queryByText('Set up your course')).toBeNull();
  });

  test('is hidden once every step is done', async () => {
    server.areas.addArea();
    server.machines.addMachine();
    server.products.addProduct();
    server.course.record.brandColor = '#1A56C0';

    await renderApp({ role: 'admin' });
    await advanceTime(1000);

    expect(screen.queryByText('Set up your course')).toBeNull();
  });
});
