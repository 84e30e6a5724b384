import AsyncStorage from '@react-native-async-storage/async-storage';

import phoneStorage from '../../dev/releases/1.0.0/phoneStorage.json';
import { WriteStorage } from './writeStorage';

test('opens every write that release 1.0.0 queued, in order', async () => {
  const entries = Object.entries(phoneStorage);
  const [, userId] = entries[0][0].split(':');
  for (const [key, write] of entries.reverse())
    await AsyncStorage.setItem(key, JSON.stringify(write));

  const writes = await new WriteStorage(AsyncStorage, userId).loadWrites();

  expect(writes).toMatchObject(
    Object.values(phoneStorage).map(({ id, route, body }) => ({ id, route, body, sentAtMs: null })),
  );
});
