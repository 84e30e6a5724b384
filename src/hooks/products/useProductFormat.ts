import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { joinDetails } from '../../utils/lists';
import { getMaxRate, type ProductLimits } from '../../utils/products/products';
import { getRateUnitSymbol, RATE_FRACTION_DIGITS } from '../../utils/products/rateUnits';
import { useFormat } from '../common/useFormat';

interface ProductFormatter {
  formatMaxRate: (product: ProductLimits) => { value: string; unit: string };
  /** "Max 10 L/ha · re-entry 4 h" */
  formatLimits: (product: ProductLimits) => string;
}

export function useProductFormat(): ProductFormatter {
  const { t } = useTranslation();
  const { units } = useCourse();
  const { formatNumber } = useFormat();

  function formatMaxRate(product: ProductLimits): { value: string; unit: string } {
    const { rate, rateUnit } = getMaxRate(product, units);
    return { value: formatNumber(rate, RATE_FRACTION_DIGITS), unit: getRateUnitSymbol(rateUnit) };
  }

  return {
    formatMaxRate,
    formatLimits: (product) =>
      joinDetails(
        t('products.maxRateOf', formatMaxRate(product)),
        product.reEntryHours > 0 && t('products.reEntryOf', { hours: product.reEntryHours }),
      ),
  };
}
