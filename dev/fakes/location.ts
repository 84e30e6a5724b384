import type { DevicePosition, LocationService } from '../../src/adapters/location';
import type { PermissionStatus } from '../../src/adapters/permissions';

export const ON_SITE_POSITION: DevicePosition = { lat: 41.3243, lon: -73.8921, accuracyM: 5 };
/** 2 km north of ON_SITE_POSITION. */
export const OFF_SITE_POSITION: DevicePosition = { lat: 41.3423, lon: -73.8921, accuracyM: 5 };

export class FakeLocation implements LocationService {
  permission: PermissionStatus = 'granted';
  /** What the user chooses when permission is 'undetermined' and the app asks. */
  promptAnswer: PermissionStatus = 'granted';
  /** Null while the phone has no fix. */
  position: DevicePosition | null = ON_SITE_POSITION;
  private readonly listeners = new Set<(position: DevicePosition) => void>();

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async getCurrentPosition(): Promise<DevicePosition> {
    this.requirePermission();
    return this.position ?? new Promise((resolve) => this.listeners.add(resolve));
  }

  async watchPosition(listener: (position: DevicePosition) => void): Promise<() => void> {
    this.requirePermission();
    this.listeners.add(listener);
    if (this.position) listener(this.position);
    return () => this.listeners.delete(listener);
  }

  reportPosition(position: DevicePosition): void {
    this.position = position;
    this.listeners.forEach((listener) => listener(position));
  }

  private requirePermission(): void {
    if (this.permission !== 'granted') throw new Error(`location permission is ${this.permission}`);
  }
}
