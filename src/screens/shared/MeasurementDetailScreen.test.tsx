import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';
import type { MeasurementRead, Role } from '../../types/api';

async function openCrewMeasurement(role: Role, fields: Partial<MeasurementRead> = {}) {
  const { id } = server.measurements.addMeasurement({
    userId: server.accounts.crew.id,
    type: 'moisturePercent',
    value: 25,
    ...fields,
  });
  await renderApp({ role });
  await openScreen('MeasurementDetail', { measurementId: id });
}

test('shows a green speed in feet and inches', async () => {
  await openCrewMeasurement('crew', { type: 'greenSpeedFt', value: 10 + 4 / 12 });

  expect(await screen.findByText('10 ft 4 in')).toBeVisible();
});

test('a correction sends the changed value and its reason', async () => {
  await openCrewMeasurement('manager');

  await pressButton('Correct');
  await fillField('Value', '20,5');
  await fillField('Reason for the correction', 'Probe misread');
  await pressButton('Save measurement');

  expect(server.listRequests('PATCH /measurements/{id}')[0].body).toEqual({
    value: 20.5,
    reason: 'Probe misread',
  });
});

test('crew delete their own measurement', async () => {
  await openCrewMeasurement('crew');

  await pressButton('Delete');
  await pressButton('Yes, delete');

  expect(server.measurements.records).toEqual([]);
});

test('a new target applies to the measurement', async () => {
  await openCrewMeasurement('manager');

  await pressButton('Set a target');
  await fillField('Lowest', '16');
  await fillField('Highest', '22');
  await pressButton('Save');

  expect(await screen.findByText('Above target')).toBeVisible();
});

test('rejects a reversed target', async () => {
  await openCrewMeasurement('manager');

  await pressButton('Set a target');
  await fillField('Lowest', '22');
  await fillField('Highest', '16');
  await pressButton('Save');

  expect(screen.getByText('The highest value is below the lowest.')).toBeVisible();
});

test('removes a target', async () => {
  server.measurements.addTarget({ type: 'moisturePercent', minimum: 16, maximum: 22 });
  await openCrewMeasurement('manager');

  await pressButton('Change target');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Set a target' })).toBeVisible();
});
