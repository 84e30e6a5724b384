import { act, screen } from '@testing-library/react-native';

import { OFF_SITE_POSITION } from '../../../dev/fakes/location';
import { fillField, pressButton } from '../../../dev/testing/interactions';
import { getMapState, pressMap } from '../../../dev/testing/map';
import {
  adapters,
  advanceTime,
  openScreen,
  renderApp,
  server,
} from '../../../dev/testing/renderApp';

beforeEach(async () => {
  await renderApp({ role: 'admin' });
  await openScreen('CourseLocation');
});

test('sends both coordinates when only one has changed', async () => {
  await fillField('Coordinates', '41.33, -73.8921');

  await pressButton('Save location');

  expect(server.listRequests('PATCH /course')[0].body).toEqual({ lat: 41.33, lon: -73.8921 });
});

test('moves the map to pasted coordinates', async () => {
  await fillField('Coordinates', '35.87, 14.49');

  expect(getMapState().bounds.north).toBeCloseTo(35.875, 3);
});

test('explains unreadable coordinates', async () => {
  await fillField('Coordinates', 'Heron Creek');

  await pressButton('Save location');

  expect(screen.getByText(/^Enter latitude, then longitude/)).toBeVisible();
});

test('takes the location from a tap on the map', async () => {
  await pressMap({ lat: 41.325, lon: -73.89 });

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('41.325, -73.89');
});

test('takes the location from the current position', async () => {
  adapters.location.position = OFF_SITE_POSITION;

  await pressButton('Use my position');

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('41.3423, -73.8921');
});

test('ignores a fix that arrives after a tap on the map', async () => {
  adapters.location.position = null;
  await pressButton('Use my position');
  await pressMap({ lat: 41.325, lon: -73.89 });

  await act(async () => adapters.location.reportPosition(OFF_SITE_POSITION));

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('41.325, -73.89');
});

test('reports a timeout when there is no fix', async () => {
  adapters.location.position = null;
  await pressButton('Use my position');

  await advanceTime(20_000);

  expect(screen.getByText(/^Couldn’t get your position/)).toBeOnTheScreen();
});

test('links to Settings when the permission is denied', async () => {
  adapters.location.permission = 'denied';

  await pressButton('Use my position');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});
