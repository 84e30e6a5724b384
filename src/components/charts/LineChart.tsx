import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';

import { useTheme } from '../../context/ThemeContext';
import { listLineSegments } from '../../utils/charts';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { DASH_PATTERNS } from './ChartLegend';

/** A dot marks the current point, and any point that has no neighbour to be joined to. */
export function LineChart(props: ChartProps) {
  const { currentIndex, tone } = props;
  const color = useTheme().tones[tone].foreground;
  return (
    <ChartFrame
      {...props}
      forecastSwatch={{ color, shape: 'dashed' }}
      renderPlot={({ columnWidth, heights, axisProps }) => (
        <GiftedLineChart
          {...axisProps}
          spacing={columnWidth}
          initialSpacing={columnWidth / 2}
          dataSet={listLineSegments(heights, currentIndex).map(
            ({ startIndex, endIndex, isForecast }) => ({
              data: heights.map((height, index) => ({
                value: height ?? 0,
                hideDataPoint: index !== currentIndex && startIndex !== endIndex,
              })),
              startIndex,
              endIndex,
              color,
              thickness: 2.5,
              strokeDashArray: isForecast ? DASH_PATTERNS.dashed : undefined,
              dataPointsColor: color,
              dataPointsRadius: 5,
            }),
          )}
        />
      )}
    />
  );
}
