import type { UnitSystem } from '../types/api';
import { formatInputNumber } from './numbers';
import {
  convertToDisplay,
  getDisplayUnit,
  parseQuantity,
  type DisplayUnit,
  type QuantityKind,
} from './units';

/** From this size on, an area is shown in hectares or acres. */
const LARGE_AREA_M2 = 20_000;
/** From this length on, a distance is shown in kilometres or miles. */
const LONG_DISTANCE_M = 1000;

/** A storedValue is in the API's unit for its kind. */
export interface QuantityFormatter {
  getUnit: (kind: QuantityKind) => DisplayUnit;
  /** "1,204.6" */
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** "8 km/h" or "5 mph" */
  formatQuantity: (kind: QuantityKind, storedValue: number, maxFractionDigits?: number) => string;
  /** "10,840 m²" or "6.6 ha" */
  formatArea: (sizeM2: number) => string;
  /** "350 m" or "2.1 km" */
  formatDistance: (distanceM: number) => string;
  /** "14°" */
  formatDegrees: (temperatureC: number) => string;
  /** The text for an input field, in display units. */
  formatQuantityInput: (
    kind: QuantityKind,
    storedValue: number | null | undefined,
    fractionDigits?: number,
  ) => string;
  /** The stored value of an input field's text, or null when the text is not a number. */
  parseQuantityInput: (kind: QuantityKind, text: string) => number | null;
}

// Constructing an Intl.NumberFormat is slow in Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(language: string, maximumFractionDigits: number): Intl.NumberFormat {
  const key = `${language}:${maximumFractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ?? new Intl.NumberFormat(language, { maximumFractionDigits });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

export function createQuantityFormatter(language: string, units: UnitSystem): QuantityFormatter {
  const getUnit = (kind: QuantityKind): DisplayUnit => getDisplayUnit(kind, units);

  function formatNumber(value: number, maxFractionDigits = 2): string {
    return getNumberFormat(language, maxFractionDigits).format(value).replace(/^-0$/, '0');
  }

  function formatQuantity(
    kind: QuantityKind,
    storedValue: number,
    maxFractionDigits?: number,
  ): string {
    const unit = getUnit(kind);
    const displayValue = convertToDisplay(storedValue, unit);
    return `${formatNumber(displayValue, maxFractionDigits ?? unit.fractionDigits)} ${unit.symbol}`;
  }

  return {
    getUnit,
    formatNumber,
    formatQuantity,
    formatArea: (sizeM2) => formatQuantity(sizeM2 < LARGE_AREA_M2 ? 'area' : 'largeArea', sizeM2),
    formatDistance: (distanceM) =>
      formatQuantity(distanceM < LONG_DISTANCE_M ? 'distance' : 'longDistance', distanceM),
    formatDegrees: (temperatureC) =>
      `${formatNumber(convertToDisplay(temperatureC, getUnit('temperature')), 0)}°`,
    formatQuantityInput(kind, storedValue, fractionDigits) {
      if (storedValue === null || storedValue === undefined) return '';
      return formatInputNumber(convertToDisplay(storedValue, getUnit(kind)), fractionDigits);
    },
    parseQuantityInput: (kind, text) => parseQuantity(text, getUnit(kind)),
  };
}
