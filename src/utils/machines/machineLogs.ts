import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../dates';
import { removeFloatError } from '../numbers';

/** Half a minute rounds up, as on the server. */
export function calculateMeterMinutes(meterStart: number, meterEnd: number): number {
  return Math.round(removeFloatError((meterEnd - meterStart) * MINUTES_PER_HOUR));
}

/** More than a day's use in one log is usually a mistyped reading. */
export function isImplausibleDuration(minutes: number): boolean {
  return minutes > MINUTES_PER_DAY;
}
