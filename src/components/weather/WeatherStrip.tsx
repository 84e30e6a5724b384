import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import type { WeatherDayRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { Sparkline, SPARKLINE_HEIGHT } from '../charts/Sparkline';
import { AppText, MAX_FONT_SCALE } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { HeaderPanel } from '../layout/HeaderPanel';
import { WeatherIcon } from './WeatherIcon';

/** On a narrower screen, or with larger text, the strip scrolls. */
const MIN_COLUMN_WIDTH = 44;
const MIN_TEMPERATURE_SPAN_C = 6;

/** The forecast on the gradient header. A day opens its hourly forecast. */
export function WeatherStrip({ days }: { days: WeatherDayRead[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatDate, formatRelativeDate } = useFormat();
  const { formatRain, formatTemperature } = useWeatherText();
  const today = useToday();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const [sparklineTop, setSparklineTop] = useState(0);
  const columnWidth = Math.max(width / days.length, MIN_COLUMN_WIDTH * fontScale);

  function describeDay({ date, sky, tMax, tMin, precipMm }: WeatherDayRead): string {
    return joinDetails(
      formatRelativeDate(date, 'weekday'),
      sky && t(`weather.sky.${sky}`),
      t('weather.highAndLow', { high: formatTemperature(tMax), low: formatTemperature(tMin) }),
      formatRain(precipMm),
    );
  }

  return (
    <HeaderPanel style={styles.panel}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {days.map((day) => (
          <Touchable
            key={day.date}
            aria-label={describeDay(day)}
            onPress={() => navigation.navigate('HourlyForecast', { date: day.date })}
            style={[styles.day, { width: columnWidth }]}
          >
            <AppText
              variant={day.date === today ? 'badge' : 'caption'}
              color="onHeader"
              style={styles.weekday}
            >
              {day.date === today ? t('time.today') : formatDate(day.date, 'shortWeekday')}
            </AppText>
            <WeatherIcon sky={day.sky} color="onHeader" />
            <AppText variant="strong" color="onHeader">
              {formatTemperature(day.tMax)}
            </AppText>
            <View
              onLayout={(event) => setSparklineTop(event.nativeEvent.layout.y)}
              style={styles.sparklineSpacer}
            />
            <AppText variant="caption" color="onHeaderSecondary">
              {formatTemperature(day.tMin)}
            </AppText>
            <AppText variant="caption" color="accent" numberOfLines={1} adjustsFontSizeToFit>
              {formatRain(day.precipMm)}
            </AppText>
          </Touchable>
        ))}
        {width > 0 && (
          <View style={[styles.sparkline, { top: sparklineTop, width: columnWidth * days.length }]}>
            <Sparkline
              values={days.map((day) => day.tMax)}
              columnWidth={columnWidth}
              color={colors.onHeaderSecondary}
              minimumSpan={MIN_TEMPERATURE_SPAN_C}
            />
          </View>
        )}
      </ScrollView>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  day: { alignItems: 'center', paddingVertical: 10 },
  weekday: { lineHeight: 18, marginBottom: 2 },
  sparklineSpacer: { height: SPARKLINE_HEIGHT },
  sparkline: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
