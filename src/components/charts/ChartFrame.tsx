import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { calculateScale } from '../../utils/charts';
import { AppText } from '../common/AppText';
import { ChartAxisLabels } from './ChartAxisLabels';
import { ChartLegend, DASH_PATTERNS, type LegendItem } from './ChartLegend';
import { ChartSelection } from './ChartSelection';

const PLOT_HEIGHT = 112;
/** gifted-charts reserves this much above the highest tick. */
const PLOT_TOP_PADDING = 10;
const TICK_CHARACTER_WIDTH = 6;

export interface ChartPoint {
  label: string;
  /** In display units. Null leaves a gap. */
  value: number | null;
}

export interface ChartProps {
  /** Read by a screen reader, before the values. */
  title: string;
  /** Evenly spaced. */
  points: ChartPoint[];
  formatValue: (value: number) => string;
  tone: Tone;
  /** The point for the present. Later points are drawn as a forecast. */
  currentIndex?: number;
  /** Values that the vertical axis contains whatever the points are. */
  axisValues?: number[];
  threshold?: { value: number; label: string };
  targetBand?: { minimum: number; maximum: number; label: string };
}

interface PlotLayout {
  columnWidth: number;
  /** The distance of each point from the bottom of the plot, which is the library's value. */
  heights: (number | null)[];
  axisProps: BarChartPropsType & LineChartPropsType;
}

interface ChartFrameProps extends ChartProps {
  forecastSwatch: Omit<LegendItem, 'label'>;
  renderPlot: (layout: PlotLayout) => ReactNode;
}

/** The axes, threshold, target band, selection and legend of LineChart and BarChart. */
export function ChartFrame({
  title,
  points,
  formatValue,
  currentIndex,
  axisValues = [],
  threshold,
  targetBand,
  forecastSwatch,
  renderPlot,
}: ChartFrameProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);

  const { minimum, maximum, ticks } = calculateScale([
    ...points.flatMap(({ value }) => value ?? []),
    ...axisValues,
    ...(threshold ? [threshold.value] : []),
    ...(targetBand ? [targetBand.minimum, targetBand.maximum] : []),
  ]);
  const getHeight = (value: number): number =>
    ((value - minimum) / (maximum - minimum)) * PLOT_HEIGHT;
  const axisWidth =
    Math.max(...ticks.map((tick) => formatValue(tick).length)) * TICK_CHARACTER_WIDTH +
    spacing.card;
  const plotWidth = width - axisWidth;
  const columnWidth = plotWidth / points.length;
  const heights = points.map(({ value }) => (value === null ? null : getHeight(value)));
  const descriptions = points.map(
    ({ label, value }) => `${label} · ${value === null ? t('charts.noValue') : formatValue(value)}`,
  );

  const [dashWidth, dashGap] = DASH_PATTERNS.dotted;
  const axisProps: PlotLayout['axisProps'] = {
    width: plotWidth,
    height: PLOT_HEIGHT,
    maxValue: PLOT_HEIGHT,
    noOfSections: ticks.length - 1,
    endSpacing: 0,
    disableScroll: true,
    hideYAxisText: true,
    yAxisLabelWidth: axisWidth,
    yAxisThickness: 0,
    yAxisExtraHeight: PLOT_TOP_PADDING,
    xAxisColor: colors.border,
    rulesType: 'solid',
    rulesColor: colors.border,
    showReferenceLine1: threshold !== undefined,
    referenceLine1Position: threshold && getHeight(threshold.value),
    referenceLine1Config: {
      type: 'dashed',
      color: colors.textSecondary,
      thickness: 1.5,
      width: plotWidth,
      dashWidth,
      dashGap,
    },
  };
  const bandStyle = targetBand && {
    left: axisWidth,
    top: PLOT_TOP_PADDING + PLOT_HEIGHT - getHeight(targetBand.maximum),
    bottom: getHeight(targetBand.minimum),
    backgroundColor: tones.success.background,
  };

  const legendItems: LegendItem[] = [];
  if (currentIndex !== undefined)
    legendItems.push({ ...forecastSwatch, label: t('charts.forecast') });
  if (threshold)
    legendItems.push({ label: threshold.label, color: colors.textSecondary, shape: 'dotted' });
  if (targetBand)
    legendItems.push({ label: targetBand.label, color: tones.success.background, shape: 'block' });

  const isMeasured = width > 0 && points.length > 0;
  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${descriptions.join(', ')}`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={styles.plot}>
          {bandStyle && <View style={[StyleSheet.absoluteFill, bandStyle]} />}
          {ticks.map((tick) => (
            <AppText
              key={tick}
              variant="caption"
              allowFontScaling={false}
              style={[styles.tick, { bottom: getHeight(tick) - typography.caption.lineHeight / 2 }]}
            >
              {formatValue(tick)}
            </AppText>
          ))}
          <View style={styles.series}>
            {isMeasured && renderPlot({ columnWidth, heights, axisProps })}
          </View>
          <View style={[StyleSheet.absoluteFill, { left: axisWidth }]}>
            <ChartSelection descriptions={descriptions} columnWidth={columnWidth} />
          </View>
        </View>
        <View style={{ marginLeft: axisWidth }}>
          <ChartAxisLabels labels={points.map(({ label }) => label)} />
        </View>
      </View>
      <ChartLegend items={legendItems} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.small },
  plot: { height: PLOT_TOP_PADDING + PLOT_HEIGHT },
  series: { pointerEvents: 'none' },
  tick: { position: 'absolute', left: 0 },
});
