import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import type { ProductUnit } from '../../types/api';
import { TRINEXAPAC_PRESET, type ProductFormValues } from '../../utils/products/productForm';
import { PRODUCT_CATEGORIES, PRODUCT_STYLES } from '../../utils/products/products';
import {
  getDefaultRateUnit,
  getRateUnitSymbol,
  RATE_UNITS_BY_PRODUCT_UNIT,
} from '../../utils/products/rateUnits';
import { Banner } from '../common/Banner';
import { SegmentField } from '../forms/ChoiceField';
import { FieldRow } from '../forms/FieldFrame';
import { FormSection } from '../forms/FormSection';
import { PickerField } from '../forms/PickerField';
import { NumberField, TextField } from '../forms/TextField';

export function ProductNameSection() {
  const { t } = useTranslation();
  const categoryOptions = PRODUCT_CATEGORIES.map((category) => ({
    value: category,
    label: t(`products.categories.${category}`),
    ...PRODUCT_STYLES[category],
  }));
  return (
    <FormSection title={t('products.product')}>
      <TextField
        name="name"
        label={t('products.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PickerField name="category" label={t('products.form.category')} options={categoryOptions} />
    </FormSection>
  );
}

export function ProductLimitsSection() {
  const { t } = useTranslation();
  const { units } = useCourse();
  const { values, setFieldValue } = useFormikContext<ProductFormValues>();
  const rateUnitOptions = RATE_UNITS_BY_PRODUCT_UNIT[values.unit].map((rateUnit) => ({
    value: rateUnit,
    label: getRateUnitSymbol(rateUnit),
  }));
  return (
    <FormSection title={t('products.form.limits')} detail={t('products.form.fromLabel')}>
      <SegmentField<ProductUnit>
        name="unit"
        label={t('products.form.unit')}
        options={[
          { value: 'L', label: t('products.form.volume') },
          { value: 'kg', label: t('products.form.mass') },
        ]}
        onChange={(unit) => {
          if (unit !== values.unit)
            void setFieldValue(
              'rateUnit',
              getDefaultRateUnit({ unit, labelRateUnit: null }, units),
            );
        }}
      />
      <FieldRow minFieldWidth={140}>
        <NumberField name="maxRate" label={t('products.maxRate')} />
        <PickerField
          name="rateUnit"
          label={t('products.form.rateUnit')}
          options={rateUnitOptions}
        />
      </FieldRow>
      <NumberField
        name="reEntryHours"
        label={t('products.reEntry')}
        hint={t('products.form.reEntryHint')}
        unit="h"
        keyboardType="number-pad"
      />
    </FormSection>
  );
}

export function ProductRegistrationSection() {
  const { t } = useTranslation();
  return (
    <FormSection title={t('products.registration')} detail={t('products.form.forRegister')}>
      <TextField
        name="regNumber"
        label={t('products.regNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <TextField
        name="activeIngredient"
        label={t('products.activeIngredient')}
        autoCorrect={false}
        isOptional
      />
      <TextField
        name="resistanceGroups"
        label={t('products.resistanceGroups')}
        hint={t('products.form.groupsHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <TextField
        name="manufacturer"
        label={t('products.manufacturer')}
        autoCapitalize="words"
        isOptional
      />
    </FormSection>
  );
}

/** Published regulator intervals are in °C, so these fields ignore the course's units. */
export function ProductRegulatorSection() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<ProductFormValues>();
  return (
    <FormSection title={t('products.regulator')} detail={t('common.optional')}>
      <FieldRow>
        <NumberField name="regulatorBaseC" label={t('products.regulatorBase')} unit="°C" isSigned />
        <NumberField
          name="regulatorTargetDegreeDays"
          label={t('products.regulatorTarget')}
          unit={t('products.degreeDays')}
        />
      </FieldRow>
      <Banner
        tone="info"
        icon="book-open-variant"
        title={t('products.form.presetTitle')}
        message={t('products.form.presetMessage')}
        action={{
          label: t('products.form.usePreset'),
          onPress: () => void setValues({ ...values, ...TRINEXAPAC_PRESET }),
        }}
      />
    </FormSection>
  );
}
