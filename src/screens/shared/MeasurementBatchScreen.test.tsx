import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, restartApp, server } from '../../../dev/testing/renderApp';

async function openMoistureBatch() {
  const greens = [1, 10, 2].map((holeNumber) =>
    server.areas.addArea({ name: `Green ${holeNumber}`, kind: 'green', holeNumber }),
  );
  server.areas.addArea({
    name: 'All greens',
    kind: 'green',
    polygon: null,
    memberIds: greens.map(({ id }) => id),
  });
  await renderApp({ role: 'crew' });
  await openScreen('MeasurementBatch', { type: 'moisturePercent' });
  await screen.findByLabelText('Green 1');
  return greens;
}

test('lists the greens in playing order', async () => {
  await openMoistureBatch();

  const names = screen.getAllByText(/^Green \d+$/).map((text) => text.props.children);

  expect(names).toEqual(['Green 1', 'Green 2', 'Green 10']);
});

test('saves the typed areas in one request and skips the others', async () => {
  const [firstGreen, tenthGreen] = await openMoistureBatch();

  await fillField('Green 1', '18,5');
  await fillField('Green 10', '21');
  await pressButton('Save');

  expect(server.listRequests('POST /measurement-batches')).toMatchObject([
    {
      body: {
        items: [
          { areaId: firstGreen.id, value: 18.5 },
          { areaId: tenthGreen.id, value: 21 },
        ],
      },
    },
  ]);
});

test('each measurement has the time at which it was typed', async () => {
  await openMoistureBatch();

  await fillField('Green 1', '18');
  jest.setSystemTime(new Date('2027-06-15T11:30:00Z'));
  await fillField('Green 2', '19');
  await pressButton('Save');

  expect(server.measurements.records).toMatchObject([
    { takenAt: expect.stringContaining('T10:42') },
    { takenAt: expect.stringContaining('T11:30') },
  ]);
});

test('shows the running average', async () => {
  await openMoistureBatch();

  await fillField('Green 1', '18');
  await fillField('Green 2', '21');

  expect(screen.getByText('19.5 %')).toBeVisible();
});

test('one implausible value blocks the whole batch', async () => {
  await openMoistureBatch();

  await fillField('Green 1', '18');
  await fillField('Green 2', '210');
  await pressButton('Save');

  expect(screen.getByText('Enter 100 % or less.')).toBeVisible();
  expect(server.measurements.records).toEqual([]);
});

test('an empty batch cannot be saved', async () => {
  await openMoistureBatch();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('restores a partial batch after the app is killed', async () => {
  await openMoistureBatch();
  await fillField('Green 2', '19,5');

  await restartApp();
  await openScreen('MeasurementBatch');

  expect(await screen.findByLabelText('Green 2')).toHaveDisplayValue('19,5');
});

test('a rejected batch can be edited and sent again', async () => {
  server.failures['POST /measurement-batches'] = { status: 422, code: 'implausible_value' };
  await openMoistureBatch();
  await fillField('Green 1', '18');
  await fillField('Green 2', '91');
  await pressButton('Save');
  delete server.failures['POST /measurement-batches'];

  await openScreen('PendingWrites');
  await pressButton(/Edit/);
  await fillField('Green 2', '19');
  await pressButton('Save');

  expect(server.measurements.records).toMatchObject([{ value: 18 }, { value: 19 }]);
});
