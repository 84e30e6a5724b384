import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/common/useNow';
import { useNextMorning } from '../../hooks/weather/useNextMorning';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import type { WeatherDayRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { findWeatherDay } from '../../utils/weather/weather';
import { Banner } from '../common/Banner';

/** The risks that have no card on the Dashboard. Each appears only while it applies. */
export function RiskBanners({ days }: { days: WeatherDayRead[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeFrost } = useWeatherText();
  const morning = useNextMorning();
  const currentDay = findWeatherDay(days, useToday());
  const morningDay = findWeatherDay(days, morning.date);
  const openOutlook = (): void => navigation.navigate('TurfOutlook');
  return (
    <>
      {morningDay?.frostAlert && (
        <Banner
          tone="info"
          icon="snowflake"
          title={t('turf.frost.title')}
          message={joinDetails(morning.label, describeFrost(morningDay))}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Plan', params: { date: morning.date } })
          }
        />
      )}
      {morningDay?.pythiumAlert && (
        <Banner
          tone="danger"
          icon="alert"
          title={t('dashboard.pythiumWarning')}
          message={t('turf.pythium.alertAdvice')}
          onPress={openOutlook}
        />
      )}
      {currentDay?.brownPatchAlert && (
        <Banner
          tone="danger"
          icon="alert"
          title={t('dashboard.brownPatchWarning')}
          message={t('turf.brownPatch.alertAdvice')}
          onPress={openOutlook}
        />
      )}
    </>
  );
}
