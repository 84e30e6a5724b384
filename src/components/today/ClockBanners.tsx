import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useLocationPermission } from '../../hooks/common/useLocationPermission';
import { useCurrentShift, useOwnRecentEntries } from '../../hooks/timeEntries/useCurrentShift';
import { Banner } from '../common/Banner';
import { PermissionBanner } from '../common/PermissionBanner';
import { RejectionBanner } from '../common/RejectionBanner';

function LocationDeniedBanner() {
  const { t } = useTranslation();
  if (useLocationPermission().status !== 'denied') return null;
  return (
    <PermissionBanner
      icon="map-marker-off-outline"
      title={t('clock.locationDeniedTitle')}
      message={t('clock.locationDeniedMessage')}
    />
  );
}

/** What the user should know before the next clock-in, and any tap that the server rejected. */
export function ClockBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const entries = useOwnRecentEntries().data;
  const isClockedOut = useCurrentShift().openEntry === undefined;
  const [latestEntry] = entries;
  return (
    <>
      {entries.map(({ id }) => (
        <RejectionBanner key={id} recordId={id} />
      ))}
      {isClockedOut && latestEntry?.clockOut === null && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('clock.missingClockOutTitle', {
            date: formatDate(latestEntry.workDate, 'short'),
          })}
          message={t('clock.missingClockOutMessage')}
          onPress={() => navigation.navigate('TimeEntryDetail', { entryId: latestEntry.id })}
        />
      )}
      {isClockedOut && <LocationDeniedBanner />}
    </>
  );
}
