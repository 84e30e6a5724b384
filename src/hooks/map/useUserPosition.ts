import { useTranslation } from 'react-i18next';

import type { DevicePosition } from '../../adapters/location';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/ToastContext';
import { logError } from '../../utils/logError';
import { useLocationPermission } from '../common/useLocationPermission';
import { useDevicePosition } from './useDevicePosition';

interface UserPosition {
  position: DevicePosition | null;
  /** Requests the permission if needed. On failure it shows a toast and resolves to null. */
  locateUser: () => Promise<DevicePosition | null>;
}

export function useUserPosition(): UserPosition {
  const { t } = useTranslation();
  const { location, openSystemSettings } = useAdapters();
  const showToast = useToast();
  const { status, requestPermission } = useLocationPermission();
  const position = useDevicePosition(status === 'granted');

  async function locateUser(): Promise<DevicePosition | null> {
    if (position) return position;
    try {
      if ((await requestPermission()) === 'granted') return await location.getCurrentPosition();
      const action = { label: t('common.openSettings'), onPress: openSystemSettings };
      showToast({ tone: 'warning', message: t('map.locationDenied'), action });
    } catch (error) {
      logError(error);
      showToast({ tone: 'warning', message: t('map.noPosition') });
    }
    return null;
  }

  return { position, locateUser };
}
