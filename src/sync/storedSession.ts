import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '../adapters/secureStorage';
import type { CourseRead, UserRead } from '../types/api';

const SESSION_TOKEN_KEY = 'session-token';
const ACCOUNT_KEY = 'account';

/** What the app needs to open without a connection. */
export interface Account {
  user: UserRead;
  course: CourseRead;
}

export interface StoredSession {
  sessionToken: string;
  account: Account;
}

export async function loadSession(secureStorage: SecureStorage): Promise<StoredSession | null> {
  const [sessionToken, account] = await Promise.all([
    secureStorage.getItem(SESSION_TOKEN_KEY),
    AsyncStorage.getItem(ACCOUNT_KEY),
  ]);
  return sessionToken && account ? { sessionToken, account: JSON.parse(account) } : null;
}

export async function saveSession(
  secureStorage: SecureStorage,
  { sessionToken, account }: StoredSession,
): Promise<void> {
  // The token goes first and returns last, so it is never stored beside another user's account.
  await secureStorage.removeItem(SESSION_TOKEN_KEY);
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  await secureStorage.setItem(SESSION_TOKEN_KEY, sessionToken);
}

export async function deleteSession(secureStorage: SecureStorage): Promise<void> {
  await secureStorage.removeItem(SESSION_TOKEN_KEY);
  await AsyncStorage.removeItem(ACCOUNT_KEY);
}
