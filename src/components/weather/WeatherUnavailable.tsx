import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCourse, useIsAdmin } from '../../context/AccountContext';
import { EmptyState } from '../common/EmptyState';

export function WeatherUnavailable({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLocation = useCourse().lat !== null;
  const isAdmin = useIsAdmin();
  return (
    <EmptyState
      icon="weather-cloudy-alert"
      tone="neutral"
      title={t('weather.unavailable')}
      message={t(hasLocation ? 'weather.noForecast' : 'weather.noLocation')}
      action={
        isAdmin && !hasLocation
          ? { label: t('weather.setUpCourse'), onPress: () => navigation.navigate('AdminSettings') }
          : { label: t('common.retry'), onPress: onRetry }
      }
    />
  );
}
