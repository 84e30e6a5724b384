import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAdapters } from '../../dev/fakes/adapters';
import { createInMemoryServer } from '../../dev/fakes/server';
import { openSession } from './session';

test('leaves nothing in storage when a cache write is still scheduled at sign-out', async () => {
  const server = createInMemoryServer();
  const account = { user: server.accounts.crew, course: server.course.record };
  const session = await openSession(
    createFakeAdapters(server),
    { sessionToken: 'token-1', account },
    () => {},
  );
  session.queryClient.setQueryData(['me'], account.user);
  await jest.advanceTimersByTimeAsync(100);
  session.queryClient.setQueryData(['course'], account.course);

  session.closeSession();
  await session.deleteSessionData();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
