import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { spacing, touchTargets } from '../../theme/metrics';
import type { ProductRead, RateUnit } from '../../types/api';
import { formatMaximumRate } from '../../utils/applications/amounts';
import { getRateUnitSymbol, RATE_UNITS_BY_PRODUCT_UNIT } from '../../utils/products/rateUnits';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PickerSheet } from '../common/PickerSheet';
import { Touchable } from '../common/Touchable';

interface RateUnitButtonProps {
  label: string;
  product: ProductRead;
  value: RateUnit;
  onChange: (rateUnit: RateUnit) => void;
}

/** The unit at the end of a rate input. It offers the units that suit the product. */
export function RateUnitButton({ label, product, value, onChange }: RateUnitButtonProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const options = RATE_UNITS_BY_PRODUCT_UNIT[product.unit].map((rateUnit) => ({
    value: rateUnit,
    label: getRateUnitSymbol(rateUnit),
    description: t('applications.form.maximum', {
      rate: formatMaximumRate(product.maxRatePerHa, rateUnit, format),
    }),
  }));
  return (
    <>
      <Touchable
        aria-label={`${label}: ${getRateUnitSymbol(value)}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.button}
      >
        <AppText variant="secondary">{getRateUnitSymbol(value)}</AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      <PickerSheet
        isOpen={isOpen}
        title={t('applications.fields.rateUnit')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: touchTargets.minimum,
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingRight: spacing.small,
  },
});
