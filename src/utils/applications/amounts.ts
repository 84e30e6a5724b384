/** An amount is a quantity of product, stored in litres or kilograms. */

import type { RateUnit } from '../../types/api';
import { formatInputNumber, removeFloatError } from '../numbers';
import {
  convertFromRatePerHa,
  getRateUnitSymbol,
  RATE_FRACTION_DIGITS,
} from '../products/rateUnits';
import type { QuantityFormatter } from '../quantityFormatter';
import { convertToDisplay, getDisplayUnit, type DisplayUnit } from '../units';

/** An amount is shown in the unit in which its rate measures the product. */
export const AMOUNT_UNITS: Record<RateUnit, DisplayUnit> = {
  'L/ha': getDisplayUnit('volume', 'metric'),
  'mL/ha': getDisplayUnit('smallVolume', 'metric'),
  'floz/1000ft2': getDisplayUnit('smallVolume', 'us'),
  'floz/acre': getDisplayUnit('smallVolume', 'us'),
  'kg/ha': getDisplayUnit('mass', 'metric'),
  'g/ha': getDisplayUnit('smallMass', 'metric'),
  'g/m2': getDisplayUnit('mass', 'metric'),
  'oz/1000ft2': getDisplayUnit('smallMass', 'us'),
  'oz/acre': getDisplayUnit('smallMass', 'us'),
  'lb/1000ft2': getDisplayUnit('mass', 'us'),
  'lb/acre': getDisplayUnit('mass', 'us'),
};

const SMALL_UNITS_BY_SYMBOL: Record<string, DisplayUnit> = {
  L: getDisplayUnit('smallVolume', 'metric'),
  kg: getDisplayUnit('smallMass', 'metric'),
  lb: getDisplayUnit('smallMass', 'us'),
};

/** Keeps at least three significant digits, so that a small dose never rounds to 0. */
function countFractionDigits(value: number): number {
  if (value >= 100) return 1;
  return value >= 1 || value <= 0 ? 2 : 2 - Math.floor(Math.log10(value));
}

export function formatRate(rate: number, rateUnit: RateUnit, format: QuantityFormatter): string {
  return `${format.formatNumber(rate, RATE_FRACTION_DIGITS)} ${getRateUnitSymbol(rateUnit)}`;
}

/** Rounds down, so that the figure shown is itself an allowed rate. */
export function formatMaximumRate(
  maxRatePerHa: number,
  rateUnit: RateUnit,
  format: QuantityFormatter,
): string {
  const rate = convertFromRatePerHa(maxRatePerHa, rateUnit);
  const scale = 10 ** countFractionDigits(rate);
  // The conversion's rounding error would turn 700 into 699.9.
  return formatRate(Math.floor(removeFloatError(rate * scale)) / scale, rateUnit, format);
}

function formatInUnit(amount: number, unit: DisplayUnit, format: QuantityFormatter): string {
  const value = convertToDisplay(amount, unit);
  return `${format.formatNumber(value, countFractionDigits(value))} ${unit.symbol}`;
}

export function formatAmount(
  amount: number,
  rateUnit: RateUnit,
  format: QuantityFormatter,
): string {
  return formatInUnit(amount, AMOUNT_UNITS[rateUnit], format);
}

/** As formatAmount, but a dose of less than one L, kg or lb is measured out in mL, g or oz. */
export function formatDose(amount: number, rateUnit: RateUnit, format: QuantityFormatter): string {
  const unit = AMOUNT_UNITS[rateUnit];
  const smallUnit = SMALL_UNITS_BY_SYMBOL[unit.symbol];
  return formatInUnit(amount, smallUnit && amount < unit.size ? smallUnit : unit, format);
}

export function formatAmountInput(amount: number | null, rateUnit: RateUnit): string {
  if (amount === null) return '';
  const value = convertToDisplay(amount, AMOUNT_UNITS[rateUnit]);
  return formatInputNumber(value, countFractionDigits(value));
}
