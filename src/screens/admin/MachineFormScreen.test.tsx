import { screen } from '@testing-library/react-native';

import { chooseOption, fillField, pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

async function openForm(machineId?: string) {
  await renderApp({ role: 'admin' });
  await openScreen('MachineForm', { machineId });
}

test('saves a new machine', async () => {
  await openForm();

  await fillField('Name', ' Triplex 3 ');
  await chooseOption('Category', 'Greens mower');
  await fillField('Hour meter', '1204,6');
  await fillField('Service interval', '200');
  await fillField('Meter at last service', '1100');
  await pressButton('Save machine');

  expect(server.machines.records).toMatchObject([
    {
      name: 'Triplex 3',
      category: 'greensMower',
      hourMeter: 1204.6,
      serviceIntervalHours: 200,
      lastServiceMeter: 1100,
    },
  ]);
});

test('rejects a last service above the hour meter', async () => {
  await openForm();

  await fillField('Hour meter', '100');
  await fillField('Meter at last service', '150');
  await pressButton('Save machine');

  expect(screen.getByText('This is above the hour meter.')).toBeVisible();
});

test('renaming a machine does not send its rounded hour meter', async () => {
  await openForm(server.machines.addMachine({ hourMeter: 100.33333 }).id);

  await fillField('Name', 'Triplex A');
  await pressButton('Save machine');

  expect(server.listRequests('PATCH /machines/{id}')[0].body).toEqual({ name: 'Triplex A' });
});
