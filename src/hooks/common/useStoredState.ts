import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

import { useAuthentication } from '../../context/SessionContext';
import { logError } from '../../utils/logError';

interface StoredState<Value> {
  /** Null when nothing is stored, and until isLoaded. */
  value: Value | null;
  isLoaded: boolean;
  /** Null deletes the stored value. */
  storeValue: (value: Value | null) => void;
}

/** Returns the AsyncStorage key of the signed-in user's value, or null without a user or name. */
export function useUserStorageKey(name: string | undefined): string | null {
  const userId = useAuthentication().session?.account.user.id;
  return userId && name ? `state:${userId}:${name}` : null;
}

export async function readStoredValue<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

export function writeStoredValue(key: string, value: unknown): void {
  const write =
    value === null
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, JSON.stringify(value));
  write.catch(logError);
}

/** JSON state of one component that survives a restart. No other user of the phone sees it. */
export function useStoredState<Value>(name: string | undefined): StoredState<Value> {
  const key = useUserStorageKey(name);
  const [entry, setEntry] = useState<{ key: string; value: Value | null } | null>(null);

  useEffect(() => {
    if (!key) return;
    readStoredValue<Value>(key)
      .then((value) => setEntry((current) => (current?.key === key ? current : { key, value })))
      .catch(logError);
  }, [key]);

  const storeValue = useCallback(
    (value: Value | null) => {
      if (!key) return;
      setEntry({ key, value });
      writeStoredValue(key, value);
    },
    [key],
  );

  const isLoaded = entry?.key === key;
  return { value: isLoaded ? entry.value : null, isLoaded, storeValue };
}
