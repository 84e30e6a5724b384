import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';

import { useTheme } from '../../context/ThemeContext';
import { interpolateGaps, listLineSegments } from '../../utils/charts';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { DASH_PATTERNS } from './ChartLegend';

interface LineChartProps extends ChartProps {
  /** Joins the points across gaps and marks the last, for values taken on irregular days. */
  isContinuous?: boolean;
}

/** A dot marks the current point, and any point that has no neighbour to be joined to. */
export function LineChart({ isContinuous, ...props }: LineChartProps) {
  const { currentIndex, tone } = props;
  const markedIndex = isContinuous ? props.points.length - 1 : currentIndex;
  const color = useTheme().tones[tone].foreground;
  return (
    <ChartFrame
      {...props}
      forecastSwatch={{ color, shape: 'dashed' }}
      renderPlot={({ columnWidth, heights: pointHeights, axisProps }) => {
        const heights = isContinuous ? interpolateGaps(pointHeights) : pointHeights;
        return (
          <GiftedLineChart
            {...axisProps}
            spacing={columnWidth}
            initialSpacing={columnWidth / 2}
            dataSet={listLineSegments(heights, currentIndex).map(
              ({ startIndex, endIndex, isForecast }) => ({
                data: heights.map((height, index) => ({
                  value: height ?? 0,
                  hideDataPoint: index !== markedIndex && startIndex !== endIndex,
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
        );
      }}
    />
  );
}
