import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormField } from '../../hooks/forms/useFormField';
import { spacing } from '../../theme/metrics';
import type { ProductRead } from '../../types/api';
import {
  AMOUNT_UNITS,
  formatAmount,
  formatAmountInput,
  formatMaximumRate,
} from '../../utils/applications/amounts';
import {
  readAreaTreated,
  readCalculatedTotal,
  type ApplicationContext,
  type ApplicationValues,
  type ProductValues,
} from '../../utils/applications/formValues';
import { findRateError } from '../../utils/applications/schema';
import { joinDetails } from '../../utils/lists';
import { PRODUCT_STYLES } from '../../utils/products/products';
import { getRateUnitSymbol } from '../../utils/products/rateUnits';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Input } from '../common/Input';
import { FlexColumn, Row } from '../common/Row';
import { TextLink } from '../common/TextLink';
import { FieldFrame, FieldRow } from '../forms/FieldFrame';
import { NUMBER_INPUT_PROPS } from '../forms/TextField';
import { CalculatedField } from './CalculatedField';
import { RateUnitButton } from './RateUnitButton';
import { TargetField } from './TargetField';

/** A longer symbol, such as "fl oz/1000 ft²", gets the card's full width for its rate. */
const MAX_SHORT_SYMBOL_LENGTH = 5;
const FIELD_WIDTHS = { shortSymbol: 140, longSymbol: 200 };

interface ProductCardProps {
  /** The path of the product's values in the form. */
  name: string;
  product: ProductRead;
  context: ApplicationContext;
  action: ReactNode;
}

export function ProductCard({ name, product, context, action }: ProductCardProps) {
  const { t } = useTranslation();
  const { format } = context;
  const { values } = useFormikContext<ApplicationValues>();
  const { value: entry, setValue: setEntry } = useFormField<ProductValues>(name);
  const rateField = useFormField<string>(`${name}.rate`);
  const { rateUnit } = entry;
  // A rate above the maximum is shown as it is typed, before the user leaves the field.
  const rateError = findRateError(entry, context) ?? rateField.error;
  const calculatedTotal = readCalculatedTotal(entry, readAreaTreated(values, context));
  const hasLongSymbol = getRateUnitSymbol(rateUnit).length > MAX_SHORT_SYMBOL_LENGTH;
  const qualifyLabel = (label: string): string =>
    t('applications.fields.ofProduct', { label, product: product.name });

  return (
    <Card>
      <Row gap={spacing.gap} style={styles.header}>
        <IconTile {...PRODUCT_STYLES[product.category]} />
        <FlexColumn>
          <AppText role="heading" variant="strong">
            {product.name}
          </AppText>
          <AppText variant="secondary">
            {joinDetails(
              t('applications.form.maximum', {
                rate: formatMaximumRate(product.maxRatePerHa, rateUnit, format),
              }),
              product.reEntryHours > 0 &&
                t('applications.form.reEntry', { hours: product.reEntryHours }),
            )}
          </AppText>
        </FlexColumn>
        {action}
      </Row>
      <FieldRow minFieldWidth={hasLongSymbol ? FIELD_WIDTHS.longSymbol : FIELD_WIDTHS.shortSymbol}>
        <FieldFrame label={t('applications.fields.rate')} error={rateError}>
          <Input
            {...NUMBER_INPUT_PROPS}
            aria-label={qualifyLabel(t('applications.fields.rate'))}
            value={entry.rate}
            isInvalid={Boolean(rateError)}
            onChangeText={(rate) => setEntry({ ...entry, rate, total: null })}
            onBlur={rateField.markTouched}
            trailing={
              <RateUnitButton
                label={qualifyLabel(t('applications.fields.rateUnit'))}
                product={product}
                value={rateUnit}
                onChange={(unit) => setEntry({ ...entry, rateUnit: unit, total: null })}
              />
            }
          />
        </FieldFrame>
        <CalculatedField
          name={`${name}.total`}
          label={t('applications.fields.total')}
          accessibilityLabel={qualifyLabel(t('applications.fields.total'))}
          unit={AMOUNT_UNITS[rateUnit].symbol}
          calculatedText={formatAmountInput(calculatedTotal, rateUnit)}
        />
      </FieldRow>
      {entry.total !== null && calculatedTotal !== null && (
        <TextLink
          label={t('applications.form.calculatedTotal', {
            total: formatAmount(calculatedTotal, rateUnit, format),
          })}
          onPress={() => setEntry({ ...entry, total: null })}
          style={styles.link}
        />
      )}
      <TargetField
        name={`${name}.target`}
        category={product.category}
        qualifyLabel={qualifyLabel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -spacing.gap, marginTop: -spacing.tight },
  link: { marginVertical: -spacing.gap },
});
