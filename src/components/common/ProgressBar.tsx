import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { resolveColor, type ColorName } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { clampValue } from '../../utils/numbers';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  /** 'accent' is for the gradient header. */
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps) {
  const theme = useTheme();
  const percent = Math.round(clampValue(fraction || 0, 0, 1) * 100);
  const trackColor = color === 'accent' ? theme.colors.headerTrack : theme.tones.neutral.background;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: resolveColor(theme, color) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
