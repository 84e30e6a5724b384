import type { DevicePosition } from '../../adapters/location';
import { measureOffsetM } from '../map/mapProjection';

/** A pin that the user has placed has no accuracyM. */
export type IssuePin = DevicePosition & { isManual?: boolean };

/** Returns whether reading is a more accurate measurement of pin's position. */
export function isRefinement(pin: IssuePin, reading: DevicePosition): boolean {
  if (pin.isManual || pin.accuracyM === null || reading.accuracyM === null) return false;
  const { x, y } = measureOffsetM(pin, reading);
  return reading.accuracyM < pin.accuracyM && Math.hypot(x, y) <= pin.accuracyM + reading.accuracyM;
}
