import { useCourse } from '../../context/AccountContext';
import type { MeasurementTargetRead, MeasurementType } from '../../types/api';
import type { MeasurementScale } from '../../utils/measurements/measurementInput';
import {
  getMeasurementUnit,
  READING_FRACTION_DIGITS,
  splitFeet,
} from '../../utils/measurements/measurements';
import { convertToDisplay, type DisplayUnit } from '../../utils/units';
import { useFormat } from '../common/useFormat';

interface MeasurementFormatter {
  getScale: (type: MeasurementType) => MeasurementScale;
  /** "10 ft 4.5 in" or "21.25 %" */
  formatMeasurement: (type: MeasurementType, value: number) => string;
  /** "10 ft 5 in" or "21.3 %" */
  formatAverage: (type: MeasurementType, value: number) => string;
  /** "18 % – 24 %" */
  formatTarget: (target: MeasurementTargetRead) => string;
}

export function useMeasurementFormat(): MeasurementFormatter {
  const course = useCourse();
  const { formatNumber } = useFormat();
  const getUnit = (type: MeasurementType): DisplayUnit => getMeasurementUnit(type, course);

  function formatGreenSpeed(speedFt: number, inchFractionDigits: number): string {
    const { feet, inches } = splitFeet(speedFt, inchFractionDigits);
    return `${feet} ft ${formatNumber(inches, inchFractionDigits)} in`;
  }

  function formatValue(value: number, unit: DisplayUnit, fractionDigits: number): string {
    return `${formatNumber(convertToDisplay(value, unit), fractionDigits)} ${unit.symbol}`.trim();
  }

  function formatMeasurement(type: MeasurementType, value: number): string {
    if (type === 'greenSpeedFt') return formatGreenSpeed(value, READING_FRACTION_DIGITS);
    return formatValue(value, getUnit(type), READING_FRACTION_DIGITS);
  }

  return {
    getScale: (type) => ({ type, unit: getUnit(type) }),
    formatMeasurement,
    formatAverage(type, value) {
      if (type === 'greenSpeedFt') return formatGreenSpeed(value, 0);
      const unit = getUnit(type);
      const isBelowOne = Math.abs(convertToDisplay(value, unit)) < 1;
      return formatValue(value, unit, isBelowOne ? Math.max(unit.fractionDigits, 1) : 1);
    },
    formatTarget: ({ type, minimum, maximum }) =>
      `${formatMeasurement(type, minimum)} – ${formatMeasurement(type, maximum)}`,
  };
}
