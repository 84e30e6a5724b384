import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import { spacing } from '../../theme/metrics';
import type { WeatherDayRead } from '../../types/api';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FlexColumn, Row } from '../common/Row';
import { WeatherIcon } from './WeatherIcon';

export function DayWeatherCard({ day }: { day: WeatherDayRead }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { formatPercent, formatRain, formatTemperature } = useWeatherText();
  const { sky, tMax, tMin, precipMm, windKph, humidity } = day;
  const figures = [
    {
      label: t('weather.hourly.rain'),
      value: precipMm !== null && (formatRain(precipMm) ?? t('weather.hourly.dry')),
    },
    {
      label: t('weather.hourly.maxWind'),
      value: windKph !== null && formatQuantity('speed', windKph),
    },
    { label: t('weather.hourly.humidity'), value: humidity !== null && formatPercent(humidity) },
  ];
  return (
    <Card>
      <Row accessible gap={spacing.card}>
        <WeatherIcon sky={sky} size={48} color="primary" />
        <FlexColumn>
          <AppText variant="title">
            {formatTemperature(tMax)}
            <AppText
              variant="title"
              color="textSecondary"
            >{` / ${formatTemperature(tMin)}`}</AppText>
          </AppText>
          {sky && <AppText variant="secondary">{t(`weather.sky.${sky}`)}</AppText>}
        </FlexColumn>
      </Row>
      <Row isWrapping>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="caption">{label}</AppText>
            <AppText variant="strong">{value || t('weather.missingValue')}</AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
