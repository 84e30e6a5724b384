import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormField } from '../../hooks/forms/useFormField';
import { useMeasurementTypeOptions } from '../../hooks/measurements/useMeasurementTypeOptions';
import { radii } from '../../theme/metrics';
import type { MeasurementType } from '../../types/api';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

/** Fits the longest word of any label, so larger text gets fewer tiles per row. */
const MIN_TILE_WIDTH = 86;

/** Holds the form's "type". */
export function MeasurementTypeTiles() {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { fontScale } = useWindowDimensions();
  const options = useMeasurementTypeOptions();
  const { value: selectedType, setValue } = useFormField<MeasurementType>('type');
  const tileStyle = { minWidth: MIN_TILE_WIDTH * fontScale, boxShadow: shadows.card };
  return (
    <Row role="radiogroup" aria-label={t('measurements.type')} isWrapping>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedType;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => setValue(value)}
            style={[
              styles.tile,
              tileStyle,
              { backgroundColor: isSelected ? colors.primary : colors.surface },
            ]}
          >
            {icon && <Icon name={icon} color={isSelected ? 'onPrimary' : 'primary'} />}
            <AppText variant="badge" color={isSelected ? 'onPrimary' : 'text'} isCentered>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
});
