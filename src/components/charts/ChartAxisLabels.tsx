import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

const MAX_LABEL_COUNT = 4;
/** More labels fit when they are as short as the seven weekday abbreviations. */
const MAX_CHARACTER_COUNT = 21;

/** Labels every column of a short series, and the first, middle and last of a longer one. */
export function ChartAxisLabels({ labels }: { labels: string[] }) {
  const isComplete =
    labels.length <= MAX_LABEL_COUNT || labels.join('').length <= MAX_CHARACTER_COUNT;
  const visibleLabels = isComplete
    ? labels
    : [labels[0], labels[Math.floor(labels.length / 2)], labels.at(-1)];
  const edgeStyles = isComplete ? [] : [styles.first, undefined, styles.last];
  return (
    <Row gap={0} style={styles.row}>
      {visibleLabels.map((label, index) => (
        <AppText key={index} variant="caption" isCentered style={[styles.label, edgeStyles[index]]}>
          {label}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.small },
  label: { flex: 1 },
  first: { textAlign: 'left' },
  last: { textAlign: 'right' },
});
