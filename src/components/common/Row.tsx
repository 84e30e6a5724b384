import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme/metrics';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Row({ gap, isSpread, isWrapping, style, ...viewProps }: RowProps) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        gap !== undefined && { rowGap: gap, columnGap: gap },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

/** Takes the remaining width of a Row. */
export function FlexColumn({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    rowGap: spacing.small,
    columnGap: spacing.small,
  },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  column: { flex: 1 },
});
