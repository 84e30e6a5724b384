import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import type { Colors } from '../../theme/colors';
import { spacing, touchTargets } from '../../theme/metrics';
import type { SprayRating } from '../../types/api';
import { listLocalDates } from '../../utils/dates';
import {
  DAYTIME_END_HOUR,
  DAYTIME_START_HOUR,
  isDaytime,
  type LocalWeatherHour,
} from '../../utils/weather/weatherHours';
import { ChartAxisLabels } from '../charts/ChartAxisLabels';
import { ChartLegend } from '../charts/ChartLegend';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const DAY_COUNT = 3;
const CELL_HEIGHT = 30;
const DAY_LABEL_WIDTH = 48;
const HOURS_OF_DAY = Array.from(
  { length: DAYTIME_END_HOUR - DAYTIME_START_HOUR },
  (_, index) => DAYTIME_START_HOUR + index,
);
const RATINGS: SprayRating[] = ['good', 'marginal', 'unsuitable'];
/** Height repeats what colour says, for low sun and colour blindness. */
const RATING_STYLES: Record<SprayRating, { color: keyof Colors; heightFraction: number }> = {
  good: { color: 'chartGood', heightFraction: 1 },
  marginal: { color: 'chartMarginal', heightFraction: 0.62 },
  unsuitable: { color: 'chartUnsuitable', heightFraction: 0.28 },
};

/** The daytime hours of three days. A day opens its hourly forecast. */
export function SprayRatingGrid({ hours, nowMs }: { hours: LocalWeatherHour[]; nowMs: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatDate, formatLocalTime, formatRelativeDate } = useFormat();
  const today = useToday();

  function renderDay(date: string) {
    const dayHours = hours.filter((hour) => hour.date === date && isDaytime(hour));
    const goodHours = dayHours.filter((hour) => hour.sprayRating === 'good' && hour.endMs > nowMs);
    return (
      <Touchable
        key={date}
        aria-label={t('turf.spray.goodHours', {
          day: formatRelativeDate(date, 'weekday'),
          count: goodHours.length,
        })}
        onPress={() => navigation.navigate('HourlyForecast', { date })}
        style={styles.day}
      >
        <AppText
          variant="badge"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.dayLabel}
        >
          {date === today ? t('time.today') : formatDate(date, 'shortWeekday')}
        </AppText>
        <View style={styles.cells}>
          {HOURS_OF_DAY.map((hourOfDay) => {
            const hour = dayHours.find((candidate) => candidate.hourOfDay === hourOfDay);
            if (!hour?.sprayRating) return <View key={hourOfDay} style={styles.cell} />;
            const { color, heightFraction } = RATING_STYLES[hour.sprayRating];
            const ratingStyle = {
              backgroundColor: colors[color],
              height: CELL_HEIGHT * heightFraction,
            };
            return (
              <View
                key={hourOfDay}
                style={[styles.cell, ratingStyle, hour.endMs <= nowMs && styles.past]}
              />
            );
          })}
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.grid}>
        {listLocalDates(today, DAY_COUNT).map(renderDay)}
        <View style={styles.axis}>
          <ChartAxisLabels
            labels={HOURS_OF_DAY.map((hourOfDay) => formatLocalTime(`${hourOfDay}:00`))}
          />
        </View>
      </View>
      <ChartLegend
        items={RATINGS.map((rating) => ({
          label: t(`turf.spray.ratings.${rating}`),
          color: colors[RATING_STYLES[rating].color],
          heightFraction: RATING_STYLES[rating].heightFraction,
          shape: 'block',
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { marginTop: -spacing.small },
  day: { minHeight: touchTargets.minimum, flexDirection: 'row', alignItems: 'center' },
  dayLabel: { width: DAY_LABEL_WIDTH },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  cell: { flex: 1, borderRadius: 5 },
  past: { opacity: 0.25 },
  axis: { marginLeft: DAY_LABEL_WIDTH, marginTop: -spacing.small },
});
