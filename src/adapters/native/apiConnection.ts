import Constants from 'expo-constants';

import type { ApiConnection } from '../../services/apiClient';

export function getApiConnection(): ApiConnection {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || !apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  }
  return { baseUrl: apiUrl.replace(/\/$/, '') };
}
