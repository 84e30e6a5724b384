import { FakeLocation, ON_SITE_POSITION } from '../../../dev/fakes/location';
import { findClockInPosition } from './clockInPosition';

test('finds no position when location is turned off', async () => {
  const location = new FakeLocation();
  location.getCurrentPosition = () => Promise.reject(new Error('location services are disabled'));

  expect(await findClockInPosition(location)).toBeNull();
});

test('finds no position when the permission prompt is unanswered for 30 s', async () => {
  const location = new FakeLocation();
  location.permission = 'undetermined';
  location.requestPermission = () => new Promise(() => {});

  const request = findClockInPosition(location);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await request).toBeNull();
});

test('ignores a fix that arrives after the app was suspended past the timeout', async () => {
  const location = new FakeLocation();
  location.position = null;
  const request = findClockInPosition(location);
  await jest.advanceTimersByTimeAsync(1000);

  jest.setSystemTime(Date.now() + 20 * 60_000);
  location.reportPosition(ON_SITE_POSITION);

  expect(await request).toBeNull();
});
