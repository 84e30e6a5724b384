import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { DayWeatherCard } from '../../components/weather/DayWeatherCard';
import { HourlyChartCard } from '../../components/weather/HourlyChartCard';
import { HourRow } from '../../components/weather/HourRow';
import { StaleWeatherBanner } from '../../components/weather/StaleWeatherBanner';
import { WeatherCredit } from '../../components/weather/WeatherCredit';
import { WeatherUnavailable } from '../../components/weather/WeatherUnavailable';
import { useCourse } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useNow, useToday } from '../../hooks/common/useNow';
import { combineQueryStates } from '../../hooks/sync/queryState';
import { useWeather, useWeatherHours } from '../../hooks/weather/useWeather';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import type { StackScreenProps } from '../../navigation/routes';
import { addLocalDays } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import { findWeatherDay } from '../../utils/weather/weather';

export function HourlyForecastScreen({ navigation, route }: StackScreenProps<'HourlyForecast'>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const { name: courseName } = useCourse();
  const { formatRelativeDate } = useFormat();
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
      title={t('weather.hourly.title')}
      subtitle={joinDetails(courseName, describeUpdate(weather.data.fetchedAt))}
      query={query}
      controls={
        <Row isSpread>
          <IconButton
            icon="chevron-left"
            variant="tinted"
            label={t('weather.hourly.previousDay')}
            isDisabled={date <= today}
            onPress={() => navigation.setParams({ date: addLocalDays(date, -1) })}
          />
          <AppText role="heading" variant="cardTitle" isCentered>
            {formatRelativeDate(date, 'long')}
          </AppText>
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
          {day && <DayWeatherCard day={day} />}
          <HourlyChartCard hours={hours} />
          <SectionHeader
            title={t('weather.hourly.list')}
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
