import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, touchTargets } from '../../theme/metrics';
import { AppText } from './AppText';
import type { Option } from './OptionList';
import { Touchable } from './Touchable';

const INSET = 3;
/** The most that lets five segments fit in a card on a 320-wide screen. */
const MIN_SEGMENT_WIDTH = 46;

interface SegmentsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** 'tab' switches what the screen shows; 'radio' sets a value. */
  role?: 'tab' | 'radio';
}

export function Segments<Value>({ options, value, onChange, role = 'tab' }: SegmentsProps<Value>) {
  const { colors, tones, shadows, isDark } = useTheme();
  const selectedStyle = {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: shadows.card,
  };
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      style={[styles.track, { backgroundColor: tones.neutral.background }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && selectedStyle]}>
              <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.input + INSET },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_SEGMENT_WIDTH,
    minHeight: touchTargets.minimum,
    padding: INSET,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.tight,
    borderRadius: radii.input,
  },
});
