import type { DevicePosition, LocationService } from '../../adapters/location';

const GPS_TIMEOUT_MS = 10_000;
/** A position found long after the tap would not be where the clock-in happened. */
const PERMISSION_TIMEOUT_MS = 30_000;

/** Resolves with null when promise has not settled within timeoutMs. */
async function resolveWithin<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  const deadlineMs = Date.now() + timeoutMs;
  const value = await Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
  // Timers stop while the app is suspended, so a late value can still win the race.
  return Date.now() <= deadlineMs ? value : null;
}

/** Resolves with null without permission, with location turned off, or without a timely fix. */
export async function findClockInPosition(
  location: LocationService,
): Promise<DevicePosition | null> {
  try {
    const isGranted =
      (await location.getPermission()) === 'granted' ||
      (await resolveWithin(location.requestPermission(), PERMISSION_TIMEOUT_MS)) === 'granted';
    if (!isGranted) return null;
    return await resolveWithin(location.getCurrentPosition(), GPS_TIMEOUT_MS);
  } catch {
    // Location is turned off on the phone. The noLocation flag reports that.
    return null;
  }
}
