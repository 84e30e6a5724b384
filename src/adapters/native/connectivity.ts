import NetInfo from '@react-native-community/netinfo';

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
    // Both values are null until they are known.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
