import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('stores a value that a locked phone can read and a backup cannot move', async () => {
  await nativeSecureStorage.setItem('session-token', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
