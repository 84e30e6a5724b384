import { StyleSheet, View } from 'react-native';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';

import { listLineSegments } from '../../utils/charts';

export const SPARKLINE_HEIGHT = 22;

const DOT_RADIUS = 2.5;
/** Keeps the dots of the lowest and highest value inside the drawing. */
const VERTICAL_PADDING = 4;

interface SparklineProps {
  values: (number | null)[];
  columnWidth: number;
  color: string;
  /** The smallest difference of values that fills the height. */
  minimumSpan: number;
}

/** A decorative line with a dot in the middle of each column. The text beside it has the values. */
export function Sparkline({ values, columnWidth, color, minimumSpan }: SparklineProps) {
  const numbers = values.flatMap((value) => value ?? []);
  const lowest = Math.min(...numbers);
  const highest = Math.max(...numbers);
  const midpoint = (lowest + highest) / 2;
  const span = Math.max(highest - lowest, minimumSpan);
  const heightPerUnit = (SPARKLINE_HEIGHT - 2 * VERTICAL_PADDING) / span;
  const data = values.map((value) => ({
    value: value === null ? 0 : SPARKLINE_HEIGHT / 2 + (value - midpoint) * heightPerUnit,
  }));
  return (
    <View aria-hidden style={styles.sparkline}>
      <GiftedLineChart
        dataSet={listLineSegments(values).map(({ startIndex, endIndex }) => ({
          data,
          startIndex,
          endIndex,
          color,
          thickness: 1.5,
          dataPointsColor: color,
          dataPointsRadius: DOT_RADIUS,
        }))}
        width={columnWidth * values.length}
        height={SPARKLINE_HEIGHT}
        maxValue={SPARKLINE_HEIGHT}
        spacing={columnWidth}
        initialSpacing={columnWidth / 2}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { height: SPARKLINE_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
});
