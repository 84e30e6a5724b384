import type { KeyValueStorage } from '../../src/sync/writeStorage';

/** A phone's storage, kept in valuesByKey. Each change first waits for beforeChange. */
export function createMemoryStorage(
  valuesByKey = new Map<string, string>(),
  beforeChange = async (): Promise<void> => {},
): KeyValueStorage {
  return {
    getAllKeys: async () => [...valuesByKey.keys()],
    multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    async setItem(key, value) {
      await beforeChange();
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      await beforeChange();
      valuesByKey.delete(key);
    },
  };
}
