import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, touchTargets } from '../../theme/metrics';
import { brandColorPresets } from '../../theme/reportColors';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function ColorSwatches({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (color: string) => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={styles.grid}>
      {brandColorPresets.map(({ name, color }) => {
        const isSelected = color === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`branding.colors.${name}`)}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <View
              style={[styles.ring, { borderColor: isSelected ? colors.primary : colors.border }]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isSelected && <Icon name="check-bold" size={18} color="onHeader" />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.small,
    marginHorizontal: -spacing.small,
  },
  cell: { width: '20%', alignItems: 'center' },
  ring: {
    width: touchTargets.minimum,
    height: touchTargets.minimum,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
