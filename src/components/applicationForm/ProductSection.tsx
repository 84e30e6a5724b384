import { useFormikContext } from 'formik';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useCourse } from '../../context/AccountContext';
import { useRecentTankMixes } from '../../hooks/applications/useTankMixes';
import { useFormField } from '../../hooks/forms/useFormField';
import type { ProductRead } from '../../types/api';
import type {
  ApplicationContext,
  ApplicationValues,
  ProductValues,
} from '../../utils/applications/formValues';
import { buildProductValues } from '../../utils/applications/initialValues';
import { listCommonTargets } from '../../utils/applications/labels';
import { MAX_PRODUCTS_PER_TANK } from '../../utils/applications/schema';
import { joinDetails } from '../../utils/lists';
import { PRODUCT_STYLES } from '../../utils/products/products';
import { getDefaultRateUnit } from '../../utils/products/rateUnits';
import { sortByName } from '../../utils/search';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import type { Option } from '../common/OptionList';
import { PickerSheet } from '../common/PickerSheet';
import { FieldError } from '../forms/FieldFrame';
import { ProductCard } from './ProductCard';

function buildProductOption(
  { id, name, category, activeIngredient }: ProductRead,
  t: TFunction,
): Option<string> {
  const description = joinDetails(t(`products.categories.${category}`), activeIngredient);
  return { value: id, label: name, description, ...PRODUCT_STYLES[category] };
}

/** A tank mix takes several products. A saved record has one, which can be exchanged. */
export function ProductSection({ context }: { context: ApplicationContext }) {
  const { t } = useTranslation();
  const { units } = useCourse();
  const { values, setValues } = useFormikContext<ApplicationValues>();
  const { value: entries, error, setValue: setEntries } = useFormField<ProductValues[]>('products');
  const recentTanks = useRecentTankMixes().data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const availableProducts = [...context.products.values()].filter(
    ({ id, active }) => active && !entries.some(({ productId }) => productId === id),
  );

  /** A product starts with the rate and target of its latest use. */
  function buildEntry(product: ProductRead): ProductValues {
    const latestUse = recentTanks
      .flatMap((tank) => tank.products)
      .find(({ productId }) => productId === product.id);
    if (latestUse) return buildProductValues(latestUse);
    const [target = ''] = listCommonTargets(product.category, t);
    const rateUnit = getDefaultRateUnit(product, units);
    return { productId: product.id, rate: '', rateUnit, total: null, target };
  }

  function selectProduct(productId: string): void {
    const product = context.products.get(productId);
    if (!product) return;
    if (!context.record) return setEntries([...entries, buildEntry(product)]);
    const { regNumber, activeIngredient } = product;
    void setValues({ ...values, products: [buildEntry(product)], regNumber, activeIngredient });
  }

  return (
    <>
      {entries.map((entry, index) => {
        const product = context.products.get(entry.productId);
        if (!product) return null;
        const action = context.record ? (
          <IconButton
            icon="swap-horizontal"
            label={t('applications.form.changeProduct')}
            color="textSecondary"
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          <IconButton
            icon="close"
            label={t('applications.form.removeProduct', { product: product.name })}
            color="textSecondary"
            onPress={() => setEntries(entries.filter((other) => other !== entry))}
          />
        );
        return (
          <Animated.View key={product.id} entering={FadeIn}>
            <ProductCard
              name={`products.${index}`}
              product={product}
              context={context}
              action={action}
            />
          </Animated.View>
        );
      })}
      {!context.record && entries.length < MAX_PRODUCTS_PER_TANK && (
        <Button
          label={t(
            entries.length === 0
              ? 'applications.form.addFirstProduct'
              : 'applications.form.addProduct',
          )}
          icon="plus"
          variant="outline"
          isCompact
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {error ? <FieldError message={error} /> : null}
      <PickerSheet<string>
        isOpen={isPickerOpen}
        title={t('applications.fields.product')}
        options={sortByName(availableProducts).map((product) => buildProductOption(product, t))}
        value={undefined}
        recentName="product"
        emptyMessage={t('applications.form.allProductsAdded')}
        onSelect={selectProduct}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
