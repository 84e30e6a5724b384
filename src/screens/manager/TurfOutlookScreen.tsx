import { useTranslation } from 'react-i18next';

import { TreatmentStatusCards } from '../../components/applications/TreatmentStatusCards';
import { Skeleton } from '../../components/common/Skeleton';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { BrownPatchCard } from '../../components/turf/BrownPatchCard';
import { DollarSpotCard } from '../../components/turf/DollarSpotCard';
import { FrostCard } from '../../components/turf/FrostCard';
import { GrowthPotentialCard } from '../../components/turf/GrowthPotentialCard';
import { PythiumCard } from '../../components/turf/PythiumCard';
import { SprayWindowCard } from '../../components/turf/SprayWindowCard';
import { WaterBalanceCard } from '../../components/turf/WaterBalanceCard';
import { StaleWeatherBanner } from '../../components/weather/StaleWeatherBanner';
import { WeatherCredit } from '../../components/weather/WeatherCredit';
import { WeatherUnavailable } from '../../components/weather/WeatherUnavailable';
import { useCourse } from '../../context/AccountContext';
import { useToday } from '../../hooks/common/useNow';
import { combineQueryStates } from '../../hooks/sync/queryState';
import { useWeather, useWeatherHours } from '../../hooks/weather/useWeather';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import { joinDetails } from '../../utils/lists';
import { findWeatherDay } from '../../utils/weather/weather';

export function TurfOutlookScreen() {
  const { t } = useTranslation();
  const { grassType } = useCourse();
  const { describeUpdate } = useWeatherText();
  const today = useToday();
  const weather = useWeather();
  const hours = useWeatherHours();
  const { refetch } = combineQueryStates(weather, hours);
  const { days, fetchedAt } = weather.data;

  return (
    <ScrollScreen
      title={t('turf.title')}
      subtitle={joinDetails(t(`turf.grass.${grassType}`), describeUpdate(fetchedAt))}
      query={{ ...weather, refetch }}
    >
      {findWeatherDay(days, today) ? (
        <>
          <StaleWeatherBanner weather={weather.data} />
          <DollarSpotCard days={days} />
          {hours.status === 'loading' ? (
            <Skeleton cardCount={1} />
          ) : (
            <SprayWindowCard hours={hours.data} />
          )}
          <GrowthPotentialCard days={days} />
          <TreatmentStatusCards />
          <WaterBalanceCard days={days} />
          <BrownPatchCard days={days} />
          <PythiumCard days={days} />
          <FrostCard days={days} />
          <WeatherCredit />
        </>
      ) : (
        <>
          <WeatherUnavailable onRetry={refetch} />
          <TreatmentStatusCards />
        </>
      )}
    </ScrollScreen>
  );
}
