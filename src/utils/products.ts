import type { IconName } from '../components/common/Icon';
import type { Tone } from '../theme/colors';
import type { ProductCategory } from '../types/api';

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
