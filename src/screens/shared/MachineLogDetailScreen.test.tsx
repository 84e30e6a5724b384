import { screen } from '@testing-library/react-native';

import { NOW } from '../../../dev/testing/clock';
import { fillField, pressButton } from '../../../dev/testing/interactions';
import {
  advanceTime,
  openScreen,
  renderApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';
import type { MachineLogRead, Role } from '../../types/api';

async function openCrewLog(role: Role, fields: Partial<MachineLogRead> = {}) {
  const log = server.machineLogs.addMachineLog({
    machineId: server.machines.addMachine().id,
    userId: server.accounts.crew.id,
    meterStart: 1200,
    meterEnd: 1250,
    minutes: 3000,
    ...fields,
  });
  await renderApp({ role });
  await openScreen('MachineLogDetail', { logId: log.id });
  await screen.findByText('Time used');
  return log;
}

test('shows an offline edit as pending sync', async () => {
  await openCrewLog('crew');
  await pressButton('Edit');
  await setOnline(false);

  await fillField('End reading', '1205');
  await pressButton('Save log');

  expect(await screen.findByText('pending sync')).toBeVisible();
  expect(screen.getByText('5 h')).toBeVisible();
});

test('crew delete their own log without a reason', async () => {
  await openCrewLog('crew');

  await pressButton('Delete');
  await pressButton('Yes, delete');

  expect(server.machineLogs.records).toEqual([]);
});

test('crew cannot change a log that a manager corrected', async () => {
  await openCrewLog('crew', { correctedAt: NOW });

  expect(screen.getByText('A manager corrected this')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
});

test('a log whose deletion is rejected shows the reason', async () => {
  server.failures['DELETE /machine-logs/{id}'] = { status: 403, code: 'forbidden' };
  const log = await openCrewLog('crew');
  await pressButton('Delete');
  await pressButton('Yes, delete');

  await openScreen('MachineLogDetail', { logId: log.id });

  expect(await screen.findByText('Your role doesn’t allow this.')).toBeVisible();
});

test('a correction requires a reason', async () => {
  await openCrewLog('manager');

  await pressButton('Correct');
  await fillField('End reading', '1205');
  await pressButton('Save log');

  expect(screen.getByText('This is required.')).toBeVisible();
});

test('a correction sends the changed fields and its reason', async () => {
  await openCrewLog('manager');

  await pressButton('Correct');
  await fillField('End reading', '1205');
  await fillField('Reason for the correction', 'Digits swapped');
  await pressButton('Save log');

  expect(server.listRequests('PATCH /machine-logs/{id}')[0].body).toEqual({
    meterEnd: 1205,
    minutes: 300,
    reason: 'Digits swapped',
  });
});

test('a manager’s deletion requires a reason', async () => {
  await openCrewLog('manager');

  await pressButton('Delete');
  await pressButton('Yes, delete');

  expect(screen.getByText('This is required.')).toBeVisible();
});

test('a manager’s deletion sends its reason', async () => {
  await openCrewLog('manager');

  await pressButton('Delete');
  await fillField('Reason for deleting', 'Logged twice');
  await pressButton('Yes, delete');

  expect(server.listRequests('DELETE /machine-logs/{id}')[0].query).toEqual({
    reason: 'Logged twice',
  });
});

test('saving without a change sends nothing', async () => {
  await openCrewLog('crew');

  await pressButton('Edit');
  await pressButton('Save log');
  await screen.findByText('Machine use saved');

  expect(server.listRequests('PATCH /machine-logs/{id}')).toEqual([]);
});

test('hides a cached log that another user has deleted', async () => {
  const log = await openCrewLog('crew');
  await pressButton('Back');
  server.machineLogs.records.length = 0;

  await openScreen('MachineLogDetail', { logId: log.id });
  await advanceTime(1000);

  expect(screen.queryByText('Time used')).toBeNull();
});
