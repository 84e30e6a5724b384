import type { IconName } from '../../components/common/Icon';
import type { CourseRead, MeasurementTargetRead, MeasurementType } from '../../types/api';
import { roundNumber } from '../numbers';
import { defineUnit, getDisplayUnit, type DisplayUnit } from '../units';

export const INCHES_PER_FOOT = 12;
/** The finest instruments read to a thousandth of their unit. */
export const READING_FRACTION_DIGITS = 3;

export const MEASUREMENT_TYPES: MeasurementType[] = [
  'greenSpeedFt',
  'moisturePercent',
  'firmness',
  'clipHeightMm',
  'clippingVolumeL',
  'soilTemperatureC',
];

export const MEASUREMENT_ICONS: Record<MeasurementType, IconName> = {
  greenSpeedFt: 'golf',
  moisturePercent: 'water-percent',
  firmness: 'arrow-collapse-down',
  clipHeightMm: 'ruler',
  clippingVolumeL: 'pail-outline',
  soilTemperatureC: 'thermometer',
};

/** The values that the server accepts, in stored units. */
export const MEASUREMENT_RANGES: Record<MeasurementType, { minimum: number; maximum: number }> = {
  greenSpeedFt: { minimum: 3, maximum: 18 },
  moisturePercent: { minimum: 0, maximum: 100 },
  firmness: { minimum: 0, maximum: 1500 },
  clipHeightMm: { minimum: 1, maximum: 200 },
  clippingVolumeL: { minimum: 0, maximum: 2000 },
  soilTemperatureC: { minimum: -20, maximum: 55 },
};

export function getMeasurementUnit(
  type: MeasurementType,
  { units, firmnessUnit }: Pick<CourseRead, 'units' | 'firmnessUnit'>,
): DisplayUnit {
  switch (type) {
    case 'greenSpeedFt':
      return defineUnit('ft', 1, 1);
    case 'moisturePercent':
      return defineUnit('%', 1, 1);
    case 'firmness':
      return defineUnit(firmnessUnit, 1, 3);
    case 'clipHeightMm':
      return getDisplayUnit('height', units);
    case 'clippingVolumeL':
      return getDisplayUnit('volume', units);
    case 'soilTemperatureC':
      return getDisplayUnit('temperature', units);
  }
}

/** Rounds before splitting, so that 9.99 ft is 10 ft 0 in and never 9 ft 12 in. */
export function splitFeet(
  lengthFt: number,
  inchFractionDigits: number,
): { feet: number; inches: number } {
  const totalInches = roundNumber(lengthFt * INCHES_PER_FOOT, inchFractionDigits);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundNumber(totalInches % INCHES_PER_FOOT, inchFractionDigits),
  };
}

export type TargetStatus = 'below' | 'within' | 'above';

/** Both ends of the band are within it. */
export function getTargetStatus(value: number, target: MeasurementTargetRead): TargetStatus {
  if (value < target.minimum) return 'below';
  return value > target.maximum ? 'above' : 'within';
}
