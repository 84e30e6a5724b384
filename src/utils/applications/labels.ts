import type { TFunction } from 'i18next';

import type { ApplicationWarning, ProductCategory, WindDirection } from '../../types/api';
import type { QuantityFormatter } from '../quantityFormatter';
import { listByIds } from '../records';
import type { ApplicationReferences } from './recordChanges';
import { HIGH_WIND_KPH } from './rules';

const TARGET_KEYS = {
  fungicide: [
    'diseaseControl',
    'dollarSpot',
    'microdochium',
    'anthracnose',
    'brownPatch',
    'pythium',
    'fairyRing',
  ],
  herbicide: ['weedControl', 'broadleafWeeds', 'grassWeeds', 'moss'],
  insecticide: ['insectControl', 'grubs', 'leatherjackets', 'cutworms'],
  growthRegulator: ['growthRegulation', 'seedheads'],
  fertiliser: ['nutrition', 'colour', 'recovery'],
  wettingAgent: ['moisture', 'dryPatch'],
  other: ['maintenance', 'recovery'],
} as const satisfies Record<ProductCategory, string[]>;

/** The first target is the category's default. */
export function listCommonTargets(category: ProductCategory, t: TFunction): string[] {
  return TARGET_KEYS[category].map((key) => t(`applications.targets.${key}`));
}

/** Of the four cardinal letters, only W differs in Spanish. */
export function formatWindDirection(direction: WindDirection, t: TFunction): string {
  return direction.replaceAll('W', t('weather.compass.W'));
}

export function describeWarning(
  warning: ApplicationWarning,
  t: TFunction,
  format: QuantityFormatter,
): string {
  const windLimit = format.formatQuantity('speed', HIGH_WIND_KPH, 1);
  return t(`applications.warnings.${warning}`, { windLimit });
}

export function joinAreaNames(areaIds: string[], { areas }: ApplicationReferences): string {
  return listByIds(areas, areaIds)
    .map(({ name }) => name)
    .join(', ');
}

export function joinProductNames(
  tankProducts: { productId: string }[],
  { products }: ApplicationReferences,
): string {
  return tankProducts.flatMap(({ productId }) => products.get(productId)?.name ?? []).join(' + ');
}
