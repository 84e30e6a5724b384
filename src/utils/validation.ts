import { string, type StringSchema } from 'yup';

import { i18n } from '../i18n';
import { formatDecimal, isAmbiguousDecimal, parseDecimal } from './numbers';
import { convertToDisplay, convertToStored, type DisplayUnit } from './units';

/** The API's limits on text, in characters. */
export const MAX_LENGTHS = { name: 120, shortText: 200, longText: 2000 } as const;

interface DecimalLimits {
  minimum?: number;
  maximum: number;
  isPositive?: boolean;
  isInteger?: boolean;
  /** The unit that the user types in. minimum and maximum are then in the stored unit. */
  unit?: DisplayUnit;
}

function formatLimit(limit: number, unit: DisplayUnit | undefined): string {
  if (!unit) return formatDecimal(limit);
  return `${formatDecimal(convertToDisplay(limit, unit), unit.fractionDigits + 1)} ${unit.symbol}`;
}

export function findDecimalError(text: string, limits: DecimalLimits): string | null {
  const { minimum = 0, maximum, isPositive, isInteger, unit } = limits;
  if (isAmbiguousDecimal(text)) {
    return i18n.t('validation.ambiguousNumber', {
      whole: text.trim().replace(/[.,]/, ''),
      decimal: `${text.trim()}0`,
    });
  }
  const typedValue = parseDecimal(text);
  if (typedValue === null) return i18n.t('validation.number');
  if (isInteger && !Number.isInteger(typedValue)) return i18n.t('validation.integer');
  const value = unit ? convertToStored(typedValue, unit) : typedValue;
  if (isPositive && value <= 0) return i18n.t('validation.positive');
  if (value < minimum) return i18n.t('validation.minimum', { limit: formatLimit(minimum, unit) });
  if (value > maximum) return i18n.t('validation.maximum', { limit: formatLimit(maximum, unit) });
  return null;
}

/** Validates the text of a NumberField. Empty text passes unless required() is added. */
export function buildDecimalSchema(limits: DecimalLimits): StringSchema {
  return string()
    .trim()
    .test('decimal', (text, context) => {
      const message = text ? findDecimalError(text, limits) : null;
      return message === null || context.createError({ message });
    });
}
