import { screen } from '@testing-library/react-native';

import { TODAY, TOMORROW } from '../../../dev/testing/clock';
import {
  chooseOption,
  fillField,
  openPicker,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {
  openScreen,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';

async function openForm(params = {}) {
  const machineId = server.machines.addMachine({ hourMeter: 100 }).id;
  await renderApp({ role: 'crew' });
  await openScreen('MachineLogForm', { machineId, ...params });
  await screen.findByLabelText('End reading');
  return machineId;
}

test('saves meter 100.0 to 101.5 as 90 minutes', async () => {
  const machineId = await openForm();

  await fillField('End reading', '101.5');
  await pressButton('Save log');

  expect(server.listRequests('POST /machine-logs')).toMatchObject([
    { body: { machineId, date: TODAY, meterStart: 100, meterEnd: 101.5, minutes: 90 } },
  ]);
});

test('links the log to the task that opened the form', async () => {
  const taskId = crypto.randomUUID();
  await openForm({ taskId });

  await fillField('End reading', '101');
  await pressButton('Save log');

  expect(server.machineLogs.records).toMatchObject([{ taskId }]);
});

test('choosing a machine pre-fills its start reading', async () => {
  server.machines.addMachine({ name: 'Cart 2', hourMeter: 2488.9 });
  await openForm();

  await chooseOption('Machine', 'Cart 2');

  expect(screen.getByLabelText('Start reading')).toHaveDisplayValue('2488.9');
});

test('does not offer a deactivated machine', async () => {
  server.machines.addMachine({ name: 'Cart 2', active: false });
  await openForm();

  await openPicker('Machine');

  expect(screen.queryByRole('radio', { name: 'Cart 2' })).toBeNull();
});

test('the next log starts from a reading saved offline', async () => {
  const machineId = await openForm();
  await setOnline(false);
  await fillField('End reading', '102,4');
  await pressButton('Save log');

  await openScreen('MachineLogForm', { machineId });

  expect(screen.getByLabelText('Start reading')).toHaveDisplayValue('102.4');
});

test('saves minutes without readings', async () => {
  await openForm();

  await pressControl('radio', 'Minutes');
  await pressControl('radio', '2 h');
  await pressButton('Save log');

  expect(server.machineLogs.records).toMatchObject([
    { minutes: 120, meterStart: null, meterEnd: null },
  ]);
});

test('rejects an end below the start', async () => {
  await openForm();

  await fillField('End reading', '99');
  await pressButton('Save log');

  expect(screen.getByText('The end reading is below the start.')).toBeVisible();
});

test('rejects a future date', async () => {
  await openForm();

  await pickDateOrTime('Date', TOMORROW);
  await pressButton('Save log');

  expect(screen.getByText('Choose today or an earlier day.')).toBeVisible();
});

describe('more than 24 hours of use', () => {
  beforeEach(async () => {
    server.machines.addMachine({ name: 'Cart 2', hourMeter: 10 });
    await openForm();
    await fillField('End reading', '150');
  });

  test('requires confirmation before saving', async () => {
    await pressButton('Save log');

    expect(screen.getByText('Correct the figures, or tick to confirm.')).toBeVisible();
  });

  test('is saved once confirmed', async () => {
    await pressControl('checkbox', 'Yes, this is right');
    await pressButton('Save log');

    expect(server.machineLogs.records).toMatchObject([{ minutes: 3000 }]);
  });

  test('requires confirmation again after the machine changes', async () => {
    await pressControl('checkbox', 'Yes, this is right');

    await chooseOption('Machine', 'Cart 2');

    expect(screen.getByRole('checkbox', { name: 'Yes, this is right' })).not.toBeChecked();
  });

  test('requires confirmation again after the reading changes', async () => {
    await pressControl('checkbox', 'Yes, this is right');

    await fillField('End reading', '1500');

    expect(screen.getByRole('checkbox', { name: 'Yes, this is right' })).not.toBeChecked();
  });
});

test('restores the draft after the app is killed', async () => {
  const machineId = await openForm();
  await fillField('End reading', '101,5');

  await restartApp();
  await openScreen('MachineLogForm', { machineId });

  expect(await screen.findByDisplayValue('101,5')).toBeVisible();
});
