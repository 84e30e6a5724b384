import type { PermissionSource } from './permissions';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface DevicePosition extends Coordinates {
  accuracyM: number | null;
}

export interface LocationService extends PermissionSource {
  /** Resolves with a fresh fix, however long that takes. Rejects when location is turned off. */
  getCurrentPosition(): Promise<DevicePosition>;
  /** Resolves to the function that stops the updates. */
  watchPosition(listener: (position: DevicePosition) => void): Promise<() => void>;
}
