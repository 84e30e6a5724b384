import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

export const DASH_PATTERNS = { dashed: [5, 4], dotted: [2, 3] };

const SWATCH_WIDTH = 14;
const SWATCH_HEIGHT = 12;

export interface LegendItem {
  label: string;
  color: string;
  shape: keyof typeof DASH_PATTERNS | 'block';
  /** The height of a block, from 0 to 1. */
  heightFraction?: number;
}

function Swatch({ color, shape, heightFraction = 1 }: LegendItem) {
  if (shape === 'block') {
    const height = SWATCH_HEIGHT * heightFraction;
    return <View style={[styles.block, { height, backgroundColor: color }]} />;
  }
  return (
    <Svg width={SWATCH_WIDTH} height={2}>
      <Line
        x2={SWATCH_WIDTH}
        y1={1}
        y2={1}
        stroke={color}
        strokeWidth={2}
        strokeDasharray={DASH_PATTERNS[shape]}
      />
    </Svg>
  );
}

export function ChartLegend({ items }: { items: LegendItem[] }) {
  if (items.length === 0) return null;
  return (
    <View style={styles.legend}>
      {items.map((item) => (
        <Row key={item.label} gap={6}>
          <Swatch {...item} />
          <AppText variant="caption">{item.label}</AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.card,
    rowGap: spacing.tight,
  },
  block: { width: SWATCH_WIDTH, borderRadius: 3 },
});
