import * as Location from 'expo-location';

import { nativeLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  watchPositionAsync: jest.fn(),
}));

const LOCATION = { coords: { latitude: 41.3, longitude: -73.9, accuracy: 8 } };
const EXPECTED_POSITION = { lat: 41.3, lon: -73.9, accuracyM: 8 };

test('returns the answer to the foreground permission prompt', async () => {
  expect(await nativeLocation.requestPermission()).toBe('granted');
});

test('returns the position with its accuracy', async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce(LOCATION);

  expect(await nativeLocation.getCurrentPosition()).toEqual(EXPECTED_POSITION);
});

test('reports a watched position', async () => {
  const listener = jest.fn();
  await nativeLocation.watchPosition(listener);
  const [, emitLocation] = Location.watchPositionAsync.mock.calls[0];

  emitLocation(LOCATION);

  expect(listener.mock.calls).toEqual([[EXPECTED_POSITION]]);
});

test('stops watching on unsubscribe', async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValueOnce(subscription);
  const unsubscribe = await nativeLocation.watchPosition(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
