import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  accessibilityLabel?: string;
  outlineTone?: Tone;
  /** Removes the padding, for rows or a picture that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  outlineTone,
  isFlush,
  style,
}: CardProps) {
  const { colors, tones, shadows } = useTheme();
  const cardStyle = [
    styles.card,
    isFlush ? styles.flush : styles.padded,
    { backgroundColor: colors.surface, boxShadow: shadows.card },
    outlineTone && { borderWidth: 2, borderColor: tones[outlineTone].foreground },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  padded: { padding: spacing.card, gap: spacing.gap },
  flush: { overflow: 'hidden' },
});
