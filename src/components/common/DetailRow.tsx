import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Row } from './Row';

/** A label and its value, for a RowGroup. A long value moves under its label. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible isSpread isWrapping style={styles.row}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="strong" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    rowGap: 0,
    columnGap: spacing.card,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  value: { maxWidth: '100%' },
});
