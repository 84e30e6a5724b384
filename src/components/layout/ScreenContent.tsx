import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useBottomInset } from './ActionBar';

/** A column of cards with the standard margin and gap. */
export function ScreenContent({ children }: PropsWithChildren) {
  const paddingBottom = useBottomInset() + spacing.margin;
  return <View style={[styles.content, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.card,
  },
});
