import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';

/** The controls under a map that fills the screen. */
export function MapPanel({ children }: PropsWithChildren) {
  const backgroundColor = useTheme().colors.surface;
  return <View style={[styles.panel, { backgroundColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.small, paddingHorizontal: spacing.margin, paddingVertical: spacing.gap },
});
