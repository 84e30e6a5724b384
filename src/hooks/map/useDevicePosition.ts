import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { DevicePosition } from '../../adapters/location';
import { useAdapters } from '../../context/AdaptersContext';
import { logError } from '../../utils/logError';

/**
 * Returns the latest GPS reading, or null before the first. Set isEnabled once the location
 * permission is granted. The position is watched only while the screen is focused.
 */
export function useDevicePosition(isEnabled: boolean): DevicePosition | null {
  const { location } = useAdapters();
  const isWatching = useIsFocused() && isEnabled;
  const [position, setPosition] = useState<DevicePosition | null>(null);

  useEffect(() => {
    if (!isWatching) return;
    const subscription = location.watchPosition(setPosition).catch(logError);
    return () => void subscription.then((stopWatching) => stopWatching?.());
  }, [isWatching, location]);

  return isEnabled ? position : null;
}
