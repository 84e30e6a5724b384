import Constants from 'expo-constants';

import { getApiConnection } from './apiConnection';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

test("removes the API address's trailing slash", () => {
  Constants.expoConfig.extra.apiUrl = 'https://dewline.example.com/';

  expect(getApiConnection()).toEqual({ baseUrl: 'https://dewline.example.com' });
});

test('names the setting when the API address is missing', () => {
  Constants.expoConfig.extra.apiUrl = undefined;

  expect(getApiConnection).toThrow('EXPO_PUBLIC_API_URL');
});
