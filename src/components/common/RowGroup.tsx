import { Children, Fragment, isValidElement, memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Card } from './Card';

export const Divider = memo(function Divider() {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.border }]} />;
});

/** A card of rows with a divider between each two. */
export function RowGroup({ children, outlineTone }: PropsWithChildren<{ outlineTone?: Tone }>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isFlush outlineTone={outlineTone}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.card },
});
