import { useFormat } from '../../hooks/common/useFormat';
import { useWeather } from '../../hooks/weather/useWeather';
import { spacing } from '../../theme/metrics';
import { findWeatherDay } from '../../utils/weather/weather';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { WeatherIcon } from '../weather/WeatherIcon';

const MIN_SHOWN_RAIN_MM = 0.5;

/** The sky, the high, the low and any rain. Renders nothing for a date without a forecast. */
export function DayForecast({ date }: { date: string }) {
  const { formatDegrees, formatQuantity } = useFormat();
  const day = findWeatherDay(useWeather().data.days, date);
  if (!day || day.tMax === null || day.tMin === null) return null;
  return (
    <Row accessible gap={spacing.tight}>
      <WeatherIcon sky={day.sky} size={20} color="textSecondary" />
      <AppText variant="label">{formatDegrees(day.tMax)}</AppText>
      <AppText variant="secondary">{formatDegrees(day.tMin)}</AppText>
      {day.precipMm !== null && day.precipMm >= MIN_SHOWN_RAIN_MM && (
        <AppText variant="label" color="info">
          {formatQuantity('rainfall', day.precipMm)}
        </AppText>
      )}
    </Row>
  );
}
