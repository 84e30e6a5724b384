import { useTranslation } from 'react-i18next';

import { RejectionBanner } from '../../components/common/RejectionBanner';
import { FormScreen } from '../../components/forms/FormScreen';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import {
  ProductLimitsSection,
  ProductNameSection,
  ProductRegistrationSection,
  ProductRegulatorSection,
} from '../../components/products/ProductFormSections';
import { useCourse } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useForm } from '../../hooks/forms/useForm';
import { useProductActions } from '../../hooks/products/useProductActions';
import { useProducts } from '../../hooks/products/useProducts';
import type { StackScreenProps } from '../../navigation/routes';
import type { ProductRead } from '../../types/api';
import {
  buildProductFields,
  buildProductFormValues,
  PRODUCT_SCHEMA,
} from '../../utils/products/productForm';
import { pickChangedFields } from '../../utils/records';

function ProductForm({ product }: { product: ProductRead | undefined }) {
  const { t } = useTranslation();
  const { units } = useCourse();
  const showToast = useToast();
  const { createProduct, updateProduct } = useProductActions();
  // Both sides of the comparison are parsed from text, so an untouched rate is never a change.
  const initialValues = useInitialValue(buildProductFormValues(product, units));
  const form = useForm({
    initialValues,
    schema: PRODUCT_SCHEMA,
    draftName: `product:${product?.id ?? 'new'}`,
    async onSubmit(values) {
      const fields = buildProductFields(values);
      if (product)
        await updateProduct(product, pickChangedFields(buildProductFields(initialValues), fields));
      else await createProduct(fields);
      showToast({ message: t('products.saved') });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(product ? 'products.edit' : 'products.new')}
      subtitle={product && t('products.form.editHint')}
      submitLabel={t('products.form.save')}
    >
      <RejectionBanner recordId={product?.id} />
      <ProductNameSection />
      <ProductLimitsSection />
      {form.values.category === 'growthRegulator' && <ProductRegulatorSection />}
      <ProductRegistrationSection />
    </FormScreen>
  );
}

export function ProductFormScreen({ route }: StackScreenProps<'ProductForm'>) {
  const { t } = useTranslation();
  const productId = route.params?.productId;
  const query = useProducts();
  const product = query.data.find(({ id }) => id === productId);
  if (productId && !product)
    return <MissingRecordScreen title={t('products.edit')} query={query} />;
  return <ProductForm product={product} />;
}
