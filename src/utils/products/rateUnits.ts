/** The units in which a label states a rate. Litres never convert to kilograms. */

import type { ProductRead, ProductUnit, RateUnit, UnitSystem } from '../../types/api';
import {
  KG_PER_OUNCE,
  KG_PER_POUND,
  LITRES_PER_FLUID_OUNCE,
  M2_PER_ACRE,
  M2_PER_HECTARE,
  M2_PER_SQUARE_FOOT,
} from '../units';

export const RATE_FRACTION_DIGITS = 4;
const ACRES_PER_HA = M2_PER_HECTARE / M2_PER_ACRE;
const THOUSAND_FT2_PER_HA = M2_PER_HECTARE / (1000 * M2_PER_SQUARE_FOOT);

/** factor is the size of the unit in L/ha or kg/ha. */
const RATE_UNITS: Record<RateUnit, { symbol: string; factor: number }> = {
  'L/ha': { symbol: 'L/ha', factor: 1 },
  'mL/ha': { symbol: 'mL/ha', factor: 0.001 },
  'floz/1000ft2': {
    symbol: 'fl oz/1000 ft²',
    factor: LITRES_PER_FLUID_OUNCE * THOUSAND_FT2_PER_HA,
  },
  'floz/acre': { symbol: 'fl oz/acre', factor: LITRES_PER_FLUID_OUNCE * ACRES_PER_HA },
  'kg/ha': { symbol: 'kg/ha', factor: 1 },
  'g/ha': { symbol: 'g/ha', factor: 0.001 },
  'g/m2': { symbol: 'g/m²', factor: 10 },
  'oz/1000ft2': { symbol: 'oz/1000 ft²', factor: KG_PER_OUNCE * THOUSAND_FT2_PER_HA },
  'oz/acre': { symbol: 'oz/acre', factor: KG_PER_OUNCE * ACRES_PER_HA },
  'lb/1000ft2': { symbol: 'lb/1000 ft²', factor: KG_PER_POUND * THOUSAND_FT2_PER_HA },
  'lb/acre': { symbol: 'lb/acre', factor: KG_PER_POUND * ACRES_PER_HA },
};

export const RATE_UNITS_BY_PRODUCT_UNIT: Record<ProductUnit, RateUnit[]> = {
  L: ['L/ha', 'mL/ha', 'floz/1000ft2', 'floz/acre'],
  kg: ['kg/ha', 'g/ha', 'g/m2', 'oz/1000ft2', 'oz/acre', 'lb/1000ft2', 'lb/acre'],
};

const DEFAULT_RATE_UNITS: Record<UnitSystem, Record<ProductUnit, RateUnit>> = {
  metric: { L: 'L/ha', kg: 'kg/ha' },
  us: { L: 'floz/1000ft2', kg: 'oz/1000ft2' },
};

export function getRateUnitSymbol(rateUnit: RateUnit): string {
  return RATE_UNITS[rateUnit].symbol;
}

export function getProductUnit(rateUnit: RateUnit): ProductUnit {
  return RATE_UNITS_BY_PRODUCT_UNIT.L.includes(rateUnit) ? 'L' : 'kg';
}

/** Returns the unit on the product's label, or else the usual one in the course's units. */
export function getDefaultRateUnit(
  product: Pick<ProductRead, 'unit' | 'labelRateUnit'>,
  units: UnitSystem,
): RateUnit {
  return product.labelRateUnit ?? DEFAULT_RATE_UNITS[units][product.unit];
}

/** Returns rate in L/ha for a volume, and in kg/ha for a mass. */
export function convertToRatePerHa(rate: number, rateUnit: RateUnit): number {
  return rate * RATE_UNITS[rateUnit].factor;
}

export function convertFromRatePerHa(ratePerHa: number, rateUnit: RateUnit): number {
  return ratePerHa / RATE_UNITS[rateUnit].factor;
}
