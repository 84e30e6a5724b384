import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import { spacing } from '../../theme/metrics';
import type { SprayRating } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { isDaytime, type LocalWeatherHour } from '../../utils/weather/weatherHours';
import { AppText } from '../common/AppText';
import { Badge, type BadgeProps } from '../common/Badge';
import { FlexColumn, Row } from '../common/Row';
import { WeatherIcon } from './WeatherIcon';

const SPRAY_BADGES: Record<SprayRating, Omit<BadgeProps, 'label'>> = {
  good: { icon: 'check', tone: 'success' },
  marginal: { icon: 'alert-outline', tone: 'warning' },
  unsuitable: { icon: 'close', tone: 'neutral' },
};

export function HourRow({ hour }: { hour: LocalWeatherHour }) {
  const { t } = useTranslation();
  const { formatQuantity, formatTime, is24Hour } = useFormat();
  const { formatPercent, formatRain, formatTemperature, formatWind } = useWeatherText();
  const { sky, tempC, precipMm, gustKph, humidity, frostAlert, sprayRating } = hour;
  const rain = formatRain(precipMm);
  return (
    <Row accessible gap={spacing.gap} style={styles.row}>
      <View style={[styles.time, !is24Hour && styles.wideTime]}>
        <AppText variant="badge" color="textSecondary">
          {formatTime(hour.time)}
        </AppText>
        <WeatherIcon sky={sky} isNight={!isDaytime(hour)} color={rain ? 'info' : 'text'} />
      </View>
      <FlexColumn style={styles.details}>
        <Row isWrapping gap={spacing.tight} style={styles.heading}>
          <AppText variant="cardTitle" style={styles.temperature}>
            {formatTemperature(tempC)}
          </AppText>
          {frostAlert && <Badge icon="snowflake" tone="info" label={t('weather.hourly.frost')} />}
          {sprayRating && (
            <Badge {...SPRAY_BADGES[sprayRating]} label={t(`turf.spray.ratings.${sprayRating}`)} />
          )}
        </Row>
        {rain !== null && (
          <AppText variant="badge" color="info">
            {t('weather.hourly.rainAmount', { rain })}
          </AppText>
        )}
        <AppText variant="caption">
          {joinDetails(
            formatWind(hour),
            gustKph !== null &&
              t('weather.hourly.gusts', { speed: formatQuantity('speed', gustKph) }),
            humidity !== null &&
              t('weather.hourly.humidityValue', { percent: formatPercent(humidity) }),
          )}
        </AppText>
      </FlexColumn>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: 10 },
  time: { minWidth: 40, alignItems: 'center' },
  wideTime: { minWidth: 60 },
  heading: { justifyContent: 'flex-end' },
  temperature: { flexGrow: 1 },
  details: { gap: 2 },
});
