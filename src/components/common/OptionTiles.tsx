import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './OptionList';
import { Row } from './Row';
import { Touchable } from './Touchable';

/** Fits the longest word of any label, so larger text gets fewer tiles per row. */
const MIN_TILE_WIDTH = 86;

interface OptionTilesProps<Value> {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, each shown as a tile with its icon. */
export function OptionTiles<Value extends string>({
  accessibilityLabel,
  options,
  value: selectedValue,
  onChange,
}: OptionTilesProps<Value>) {
  const { colors, shadows } = useTheme();
  const { fontScale } = useWindowDimensions();
  const tileStyle = { minWidth: MIN_TILE_WIDTH * fontScale, boxShadow: shadows.card };
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} isWrapping>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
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
