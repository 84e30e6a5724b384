import { object, string, type Schema } from 'yup';

import { i18n } from '../../i18n';
import type { MeasurementType } from '../../types/api';
import { formatInputNumber, parseDecimal, requireDecimal } from '../numbers';
import { convertToDisplay, convertToStored, type DisplayUnit } from '../units';
import { findDecimalError } from '../validation';
import {
  INCHES_PER_FOOT,
  MEASUREMENT_RANGES,
  READING_FRACTION_DIGITS,
  splitFeet,
} from './measurements';

/** A measurement as typed. For green speed, value is whole feet; other types ignore inches. */
export interface MeasurementInput {
  value: string;
  inches: string;
}

/** A measurement type with the unit in which this course types it. */
export interface MeasurementScale {
  type: MeasurementType;
  unit: DisplayUnit;
}

export const EMPTY_INPUT: MeasurementInput = { value: '', inches: '' };

function isInputEmpty({ value, inches }: MeasurementInput, type: MeasurementType): boolean {
  return value.trim() === '' && (type !== 'greenSpeedFt' || inches.trim() === '');
}

/** Returns whether no further digit could give a plausible number of feet. */
export function isFeetComplete(text: string): boolean {
  const { minimum, maximum } = MEASUREMENT_RANGES.greenSpeedFt;
  return /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum;
}

function findGreenSpeedError(input: MeasurementInput): string | null {
  const range = MEASUREMENT_RANGES.greenSpeedFt;
  const feet = parseDecimal(input.value);
  const inches = parseDecimal(input.inches.trim() || '0');
  if (feet === null || !Number.isInteger(feet)) return i18n.t('measurements.invalidFeet');
  if (inches === null || inches < 0 || inches >= INCHES_PER_FOOT)
    return i18n.t('measurements.invalidInches');
  const speedFt = feet + inches / INCHES_PER_FOOT;
  return speedFt < range.minimum || speedFt > range.maximum
    ? i18n.t('measurements.speedRange', range)
    : null;
}

function findInputError(input: MeasurementInput, { type, unit }: MeasurementScale): string | null {
  if (isInputEmpty(input, type)) return i18n.t('validation.required');
  if (type === 'greenSpeedFt') return findGreenSpeedError(input);
  return findDecimalError(input.value, { ...MEASUREMENT_RANGES[type], unit });
}

/** Returns the stored value of an input that a form's schema has already validated. */
export function requireInputValue(
  input: MeasurementInput,
  { type, unit }: MeasurementScale,
): number {
  const value = requireDecimal(input.value);
  if (type !== 'greenSpeedFt') return convertToStored(value, unit);
  return (value * INCHES_PER_FOOT + (parseDecimal(input.inches) ?? 0)) / INCHES_PER_FOOT;
}

/** Returns the stored value, or null while input is empty, malformed or implausible. */
export function parseInputValue(input: MeasurementInput, scale: MeasurementScale): number | null {
  return findInputError(input, scale) === null ? requireInputValue(input, scale) : null;
}

export function buildInput(
  value: number | undefined,
  { type, unit }: MeasurementScale,
): MeasurementInput {
  if (value === undefined) return EMPTY_INPUT;
  if (type !== 'greenSpeedFt')
    return { value: formatInputNumber(convertToDisplay(value, unit)), inches: '' };
  const { feet, inches } = splitFeet(value, READING_FRACTION_DIGITS);
  return { value: formatInputNumber(feet), inches: formatInputNumber(inches) };
}

export function buildInputSchema(scale: MeasurementScale, { isOptional = false } = {}): Schema {
  return object({ value: string().default(''), inches: string().default('') }).test(
    'measurement',
    (input, context) => {
      if (isOptional && isInputEmpty(input, scale.type)) return true;
      const message = findInputError(input, scale);
      return message === null || context.createError({ message });
    },
  );
}
