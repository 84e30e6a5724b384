import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNow, useToday } from '../../hooks/common/useNow';
import { useWeather } from '../../hooks/weather/useWeather';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import { spacing, touchTargets } from '../../theme/metrics';
import { joinDetails } from '../../utils/lists';
import { isWeatherStale } from '../../utils/weather/weather';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { WeatherIcon } from './WeatherIcon';

/** One line for a gradient header, which opens the hourly forecast. Empty without weather. */
export const CurrentConditions = memo(function CurrentConditions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTemperature, formatWind } = useWeatherText();
  const today = useToday();
  const nowMs = useNow();
  const { data: weather } = useWeather();
  if (!weather.currentConditions) return null;

  const { sky, tempC } = weather.currentConditions;
  const wind = formatWind(weather.currentConditions);
  return (
    <Touchable
      accessibilityHint={t('weather.hourly.title')}
      onPress={() => navigation.navigate('HourlyForecast', { date: today })}
      style={styles.line}
    >
      <WeatherIcon sky={sky} size={20} color="onHeader" />
      <AppText variant="label" color="onHeader">
        {joinDetails(
          formatTemperature(tempC),
          wind && t('weather.windSummary', { wind }),
          isWeatherStale(weather, nowMs) && t('weather.stale'),
        )}
      </AppText>
      <Icon name="chevron-right" size={18} color="onHeaderSecondary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: {
    minHeight: touchTargets.minimum,
    marginVertical: -spacing.card,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
