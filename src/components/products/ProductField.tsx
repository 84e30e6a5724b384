import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../../hooks/forms/useFormField';
import { useProducts } from '../../hooks/products/useProducts';
import type { ProductRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { PRODUCT_STYLES } from '../../utils/products';
import { sortByName } from '../../utils/search';
import type { Option } from '../common/OptionList';
import { PickerField, type PickerFieldProps } from '../forms/PickerField';

export function buildProductOption(product: ProductRead, t: TFunction): Option<string> {
  return {
    value: product.id,
    label: product.name,
    description: joinDetails(
      t(`products.categories.${product.category}`),
      product.activeIngredient,
    ),
    ...PRODUCT_STYLES[product.category],
  };
}

/** Holds a product's id, or null. An inactive product is listed only while it is the value. */
export function ProductField(fieldProps: Omit<PickerFieldProps<string>, 'options'>) {
  const { t } = useTranslation();
  const { value } = useFormField<string | null>(fieldProps.name);
  const products = useProducts().data.filter(({ id, active }) => active || id === value);
  return (
    <PickerField
      recentName="product"
      emptyMessage={t('products.noOptions')}
      {...fieldProps}
      options={sortByName(products).map((product) => buildProductOption(product, t))}
    />
  );
}
