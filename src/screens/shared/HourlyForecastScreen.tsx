import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Row';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { DaySummaryCard } from '../../components/weather/DaySummaryCard';
import { HourlyChartCard } from '../../components/weather/HourlyChartCard';
import { HourRow } from '../../components/weather/HourRow';
import { StaleWeatherBanner } from '../../components/weather/StaleWeatherBanner';
import { WeatherCredit } from '../../components/weather/WeatherCredit';
import { WeatherUnavailable } from '../../components/weather/WeatherUnavailable';
import { useFormat } from '../../hooks/common/useFormat';
import { useNow, useToday } from '../../hooks/common/useNow';
import { combineQueryStates } from '../../hooks/sync/queryState';
import { useWeather, useWeatherHours } from '../../hooks/weather/useWeather';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { addLocalDays } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import { findWeatherDay } from '../../utils/weather';

export function HourlyForecastScreen({ navigation, route }: StackScreenProps<'HourlyForecast'>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormat();
  const { describeUpdate } = useWeatherText();
  const today = useToday();
  const nowMs = useNow();
  const weather = useWeather();
  const allHours = useWeatherHours();
  const query = combineQueryStates(weather, allHours);
  const day = findWeatherDay(weather.data.days, date);
  const hours = allHours.data.filter((hour) => hour.date === date);
  const listedHours = date === today ? hours.filter((hour) => hour.endMs > nowMs) : hours;

  return (
    <ScrollScreen
      title={formatRelativeDate(date, 'weekday')}
      subtitle={joinDetails(formatDate(date, 'short'), describeUpdate(weather.data.fetchedAt))}
      query={query}
      headerAction={
        <Row gap={spacing.tight}>
          <IconButton
            icon="chevron-left"
            variant="tinted"
            label={t('weather.hourly.previousDay')}
            isDisabled={date <= today}
            onPress={() => navigation.setParams({ date: addLocalDays(date, -1) })}
          />
          <IconButton
            icon="chevron-right"
            variant="tinted"
            label={t('weather.hourly.nextDay')}
            isDisabled={!allHours.data.some((hour) => hour.date > date)}
            onPress={() => navigation.setParams({ date: addLocalDays(date, 1) })}
          />
        </Row>
      }
    >
      {hours.length === 0 ? (
        <WeatherUnavailable onRetry={query.refetch} />
      ) : (
        <>
          <StaleWeatherBanner weather={weather.data} />
          {day && <DaySummaryCard day={day} />}
          <HourlyChartCard hours={hours} />
          <SectionHeader
            title={t('weather.hourly.title')}
            detail={t('weather.hourly.sprayGuidance')}
          />
          <RowGroup>
            {listedHours.map((hour) => (
              <HourRow key={hour.time} hour={hour} />
            ))}
          </RowGroup>
          <WeatherCredit />
        </>
      )}
    </ScrollScreen>
  );
}
