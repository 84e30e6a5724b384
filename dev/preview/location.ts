import type { DevicePosition, LocationService } from '../../src/adapters/location';
import type { PermissionStatus } from '../../src/adapters/permissions';

function readPosition({ coords }: GeolocationPosition): DevicePosition {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function getCurrentPosition(): Promise<DevicePosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition((position) => resolve(readPosition(position)), reject),
  );
}

export const previewLocation: LocationService = {
  getPermission,
  getCurrentPosition,
  async requestPermission() {
    const status = await getPermission();
    if (status !== 'undetermined') return status;
    // A browser asks for the permission only when a position is requested.
    return getCurrentPosition().then(
      () => 'granted',
      () => 'denied',
    );
  },
  async watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition((position) =>
      listener(readPosition(position)),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
