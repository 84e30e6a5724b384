import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Connectivity } from '../../adapters/connectivity';

/** Reports reconnection and foregrounding to TanStack Query, which the write queue also follows. */
export function useDeviceEvents(connectivity: Connectivity): void {
  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
