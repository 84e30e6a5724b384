import * as Location from 'expo-location';

import type { DevicePosition, LocationService } from '../location';
import { createPermissionSource } from './permissions';

const WATCH_DISTANCE_INTERVAL_M = 2;

function readPosition({ coords }: Location.LocationObject): DevicePosition {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}

export const nativeLocation: LocationService = {
  ...createPermissionSource(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  getCurrentPosition: async () =>
    readPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.Highest, distanceInterval: WATCH_DISTANCE_INTERVAL_M },
      (location) => listener(readPosition(location)),
    );
    return () => subscription.remove();
  },
};
