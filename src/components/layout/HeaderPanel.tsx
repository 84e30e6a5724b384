import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';

/** A translucent card on the gradient header. */
export function HeaderPanel({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const backgroundColor = useTheme().colors.headerPanel;
  return <View style={[styles.panel, { backgroundColor }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.gap, padding: spacing.card, borderRadius: radii.tile },
});
