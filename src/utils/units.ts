import type { UnitSystem } from '../types/api';
import { parseDecimal } from './numbers';

export const M2_PER_HECTARE = 10_000;
export const M2_PER_SQUARE_FOOT = 0.09290304;
export const M2_PER_ACRE = 4046.8564224;
const LITRES_PER_GALLON = 3.785411784;
export const LITRES_PER_FLUID_OUNCE = LITRES_PER_GALLON / 128;
export const KG_PER_POUND = 0.45359237;
export const KG_PER_OUNCE = KG_PER_POUND / 16;
const MM_PER_INCH = 25.4;
const METRES_PER_FOOT = 0.3048;
const KM_PER_MILE = 1.609344;

export interface DisplayUnit {
  symbol: string;
  /** The size of one display unit, in the stored unit. */
  size: number;
  /** The display value of a stored zero. */
  offset: number;
  fractionDigits: number;
}

export function defineUnit(
  symbol: string,
  size: number,
  fractionDigits: number,
  offset = 0,
): DisplayUnit {
  return { symbol, size, fractionDigits, offset };
}

/** Stored units are m², L, kg, L/ha, km/h, °C, mm, m and h. */
const DISPLAY_UNITS = {
  area: { metric: defineUnit('m²', 1, 0), us: defineUnit('ft²', M2_PER_SQUARE_FOOT, 0) },
  largeArea: {
    metric: defineUnit('ha', M2_PER_HECTARE, 1),
    us: defineUnit('acres', M2_PER_ACRE, 1),
  },
  volume: { metric: defineUnit('L', 1, 2), us: defineUnit('gal', LITRES_PER_GALLON, 2) },
  smallVolume: {
    metric: defineUnit('mL', 0.001, 0),
    us: defineUnit('fl oz', LITRES_PER_FLUID_OUNCE, 1),
  },
  mass: { metric: defineUnit('kg', 1, 2), us: defineUnit('lb', KG_PER_POUND, 2) },
  smallMass: { metric: defineUnit('g', 0.001, 0), us: defineUnit('oz', KG_PER_OUNCE, 1) },
  waterRate: {
    metric: defineUnit('L/ha', 1, 0),
    us: defineUnit('gal/acre', (LITRES_PER_GALLON * M2_PER_HECTARE) / M2_PER_ACRE, 1),
  },
  speed: { metric: defineUnit('km/h', 1, 0), us: defineUnit('mph', KM_PER_MILE, 0) },
  temperature: { metric: defineUnit('°C', 1, 0), us: defineUnit('°F', 5 / 9, 0, 32) },
  rainfall: { metric: defineUnit('mm', 1, 0), us: defineUnit('in', MM_PER_INCH, 2) },
  height: { metric: defineUnit('mm', 1, 1), us: defineUnit('in', MM_PER_INCH, 3) },
  distance: { metric: defineUnit('m', 1, 0), us: defineUnit('ft', METRES_PER_FOOT, 0) },
  longDistance: { metric: defineUnit('km', 1000, 1), us: defineUnit('mi', KM_PER_MILE * 1000, 1) },
  meterHours: { metric: defineUnit('h', 1, 2), us: defineUnit('h', 1, 2) },
} satisfies Record<string, Record<UnitSystem, DisplayUnit>>;

export type QuantityKind = keyof typeof DISPLAY_UNITS;

export function getDisplayUnit(kind: QuantityKind, units: UnitSystem): DisplayUnit {
  return DISPLAY_UNITS[kind][units];
}

export function convertToDisplay(storedValue: number, unit: DisplayUnit): number {
  return storedValue / unit.size + unit.offset;
}

export function convertToStored(displayValue: number, unit: DisplayUnit): number {
  return (displayValue - unit.offset) * unit.size;
}

/** Returns the stored value of text typed in unit, or null unless text is a number. */
export function parseQuantity(text: string | null, unit: DisplayUnit): number | null {
  const displayValue = text ? parseDecimal(text) : null;
  return displayValue === null ? null : convertToStored(displayValue, unit);
}
