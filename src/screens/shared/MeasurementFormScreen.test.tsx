import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

async function openForm(typeLabel: string) {
  server.areas.addArea({ name: 'Green 7' });
  await renderApp({ role: 'crew' });
  await openScreen('MeasurementForm');
  await pressControl('radio', typeLabel);
  await chooseOption('Area', 'Green 7');
}

test('saves a green speed typed in feet and inches', async () => {
  await openForm('Green speed');

  await fillField('Value, feet', '10');
  await fillField('Value, inches', '3');
  await pressButton('Save measurement');

  expect(server.measurements.records).toMatchObject([{ type: 'greenSpeedFt', value: 10.25 }]);
});

test('stores a soil temperature typed in °F as °C', async () => {
  server.course.record.units = 'us';
  await openForm('Soil temperature');

  await fillField('Value', '50');
  await pressButton('Save measurement');

  expect(server.measurements.records).toMatchObject([{ type: 'soilTemperatureC', value: 10 }]);
});

test('rejects an implausible value', async () => {
  await openForm('Moisture');

  await fillField('Value', '215');
  await pressButton('Save measurement');

  expect(screen.getByText('Enter 100 % or less.')).toBeVisible();
});

test('requires a value', async () => {
  await openForm('Moisture');

  await pressButton('Save measurement');

  expect(screen.getByText('This is required.')).toBeVisible();
});

test('shows firmness in the unit of the course’s instrument', async () => {
  await openForm('Firmness');

  expect(screen.getByText('Gmax')).toBeVisible();
});

test('compares the typed value with the target', async () => {
  server.measurements.addTarget({ type: 'moisturePercent', minimum: 16, maximum: 22 });
  await openForm('Moisture');

  await fillField('Value', '14,5');

  expect(screen.getByText('Below target')).toBeVisible();
});
