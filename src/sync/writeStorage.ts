import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { isUnsent, WRITE_FORMAT_VERSION, type QueuedWrite } from './writes';

const KEY_PREFIX = 'write:';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'setItem' | 'removeItem'
>;

/** An item of another format version stays in storage, for the release that can read it. */
async function readWrites(storage: KeyValueStorage, keyPrefix: string): Promise<QueuedWrite[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = await storage.multiGet(keys);
  return entries
    .flatMap(([, value]): QueuedWrite[] => (value ? [JSON.parse(value)] : []))
    .filter((write) => write.formatVersion === WRITE_FORMAT_VERSION)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

/** Counts the unsent writes of every user of this phone. */
export async function countUnsentWrites(storage: KeyValueStorage): Promise<number> {
  return (await readWrites(storage, KEY_PREFIX)).filter(isUnsent).length;
}

/** Stores one user's writes, one key per write. */
export class WriteStorage {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = `${KEY_PREFIX}${userId}:`;
  }

  loadWrites(): Promise<QueuedWrite[]> {
    return readWrites(this.storage, this.keyPrefix);
  }

  saveWrite(write: QueuedWrite): Promise<void> {
    return this.storage.setItem(this.keyPrefix + write.id, JSON.stringify(write));
  }

  deleteWrite(writeId: string): Promise<void> {
    return this.storage.removeItem(this.keyPrefix + writeId);
  }
}
