import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { logError } from '../../utils/logError';
import type { Connectivity } from '../connectivity';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // A captive portal also answers with status 200, but not with JSON.
    reachabilityTest: async (response) =>
      response.ok && Boolean(response.headers.get('content-type')?.includes('json')),
    useNativeReachability: false,
  });
  return {
    subscribe(listener) {
      // Both values are null until they are known.
      const unsubscribe = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
      // iOS reports no network change that happens while the app is in the background.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') NetInfo.refresh().catch(logError);
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
