import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import { useTheme } from '../../context/ThemeContext';
import { ChartFrame, type ChartProps } from './ChartFrame';

const BAR_WIDTH_FRACTION = 0.64;
const MAX_BAR_WIDTH = 32;
const BAR_RADIUS = 3;
/** The alpha channel of a hex colour. */
const FORECAST_ALPHA = '80';

/** For values of zero or more. */
export function BarChart(props: ChartProps) {
  const { tone, currentIndex = Infinity, axisValues = [] } = props;
  const color = useTheme().tones[tone].foreground;
  const forecastColor = color + FORECAST_ALPHA;
  return (
    <ChartFrame
      {...props}
      axisValues={[0, ...axisValues]}
      forecastSwatch={{ color: forecastColor, shape: 'block' }}
      renderPlot={({ columnWidth, heights, axisProps }) => {
        const barWidth = Math.min(columnWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
        // gifted-charts pads two nested views by initialSpacing, which can double it.
        const spacer = { value: 0, barWidth: (columnWidth - barWidth) / 2, spacing: 0 };
        const bars = heights.map((height, index) => ({
          value: height ?? 0,
          frontColor: index > currentIndex ? forecastColor : color,
        }));
        return (
          <GiftedBarChart
            {...axisProps}
            barWidth={barWidth}
            spacing={columnWidth - barWidth}
            initialSpacing={0}
            barBorderTopLeftRadius={BAR_RADIUS}
            barBorderTopRightRadius={BAR_RADIUS}
            disablePress
            data={[spacer, ...bars]}
          />
        );
      }}
    />
  );
}
