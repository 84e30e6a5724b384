import type { IconName } from '../../components/common/Icon';
import type { Tone } from '../../theme/colors';
import type { ProductCategory, ProductRead, RateUnit, UnitSystem } from '../../types/api';
import { convertFromRatePerHa, getDefaultRateUnit } from './rateUnits';

export const PRODUCT_CATEGORIES: ProductCategory[] = [
  'fungicide',
  'herbicide',
  'insecticide',
  'growthRegulator',
  'fertiliser',
  'wettingAgent',
  'other',
];

export const PRODUCT_STYLES: Record<ProductCategory, { icon: IconName; tone: Tone }> = {
  fungicide: { icon: 'mushroom-outline', tone: 'suggestion' },
  herbicide: { icon: 'flower-outline', tone: 'warning' },
  insecticide: { icon: 'bug-outline', tone: 'danger' },
  growthRegulator: { icon: 'grass', tone: 'success' },
  fertiliser: { icon: 'sprout-outline', tone: 'success' },
  wettingAgent: { icon: 'water-outline', tone: 'info' },
  other: { icon: 'flask-outline', tone: 'neutral' },
};

export type ProductLimits = Pick<
  ProductRead,
  'unit' | 'maxRatePerHa' | 'labelRateUnit' | 'reEntryHours'
>;

/** Returns the maximum rate in the unit of the product's label. */
export function getMaxRate(
  product: ProductLimits,
  units: UnitSystem,
): { rate: number; rateUnit: RateUnit } {
  const rateUnit = getDefaultRateUnit(product, units);
  return { rate: convertFromRatePerHa(product.maxRatePerHa, rateUnit), rateUnit };
}
