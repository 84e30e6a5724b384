import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';
import type { MachineRead } from '../../types/api';

function addMachine(fields: Partial<MachineRead> = {}) {
  return server.machines.addMachine({
    serviceIntervalHours: 200,
    nextServiceMeter: 200,
    ...fields,
  });
}

async function openMachine(machine: MachineRead) {
  await renderApp({ role: 'admin' });
  await openScreen('MachineDetail', { machineId: machine.id });
  await screen.findByText('Service history');
}

test('shows how far a service is overdue', async () => {
  await openMachine(addMachine({ hourMeter: 212.5, serviceDue: true }));

  expect(screen.getByText('12.5 h overdue')).toBeVisible();
});

test('a log saved offline makes the service due', async () => {
  await openMachine(addMachine({ hourMeter: 199 }));
  await setOnline(false);

  await pressButton('Log use');
  await fillField('End reading', '201');
  await pressButton('Save log');

  expect(await screen.findByText('Service due')).toBeVisible();
});

describe('a mistyped reading that has not synced', () => {
  beforeEach(async () => {
    await openMachine(addMachine({ hourMeter: 100 }));
    await setOnline(false);
    await pressButton('Log use');
    await fillField('End reading', '120');
    await pressButton('Save log');
    await pressButton(/20 h/);
  });

  test('corrects the hour meter when it is edited', async () => {
    await pressButton('Edit');
    await fillField('End reading', '102');
    await pressButton('Save log');
    await pressButton('Back');

    expect(screen.getByText('Service in 98 h')).toBeVisible();
  });

  test('restores the hour meter when it is deleted', async () => {
    await pressButton('Delete');
    await pressButton('Yes, delete');

    expect(screen.getByText('Service in 100 h')).toBeVisible();
  });
});

test('a service saved offline restarts the interval', async () => {
  await openMachine(addMachine({ hourMeter: 212.5, serviceDue: true }));
  await setOnline(false);

  await pressButton('Log service');
  await pressButton('Save service');

  expect(await screen.findByText('Service in 200 h')).toBeVisible();
});

test('deletes a service after confirmation', async () => {
  const machine = addMachine();
  server.machines.addService({ machineId: machine.id });
  await openMachine(machine);

  await pressButton('Delete the service of Tue 15 Jun');
  await pressButton('Yes, delete');

  expect(server.machines.services).toEqual([]);
});

test.each([
  [/Mark out of service/, {}, { outOfService: true }],
  [/Return to service/, { outOfService: true }, { outOfService: false }],
  [/Deactivate/, {}, { active: false }],
  [/Reactivate/, { active: false }, { active: true }],
])('the menu action %s changes only its field', async (actionName, fields, expectedChanges) => {
  await openMachine(addMachine(fields));

  await pressButton('More actions');
  await pressButton(actionName);

  expect(server.listRequests('PATCH /machines/{id}')[0].body).toEqual(expectedChanges);
});

test('a rejected service can be edited and sent again', async () => {
  server.failures['POST /machines/{id}/services'] = { status: 422, code: 'invalid_input' };
  await openMachine(addMachine());
  await pressButton('Log service');
  await fillField('Work done', 'Oil change');
  await pressButton('Save service');
  delete server.failures['POST /machines/{id}/services'];

  await openScreen('PendingWrites');
  await pressButton(/Edit/);
  await fillField('Hour meter', '95');
  await pressButton('Save service');

  expect(server.machines.services).toMatchObject([{ hourMeter: 95, note: 'Oil change' }]);
});
