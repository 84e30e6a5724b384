import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { Adapters } from '../adapters';
import { ApiClient } from '../services/apiClient';
import type { ApiError } from '../utils/apiError';
import { subscribeToResume } from '../utils/resumeEvents';
import { openQueryCache } from './queryCache';
import { createQueryRefresher } from './queryRefresh';
import { deleteSession, type Account, type StoredSession } from './storedSession';
import { WriteQueue } from './writeQueue';
import { createWriteSender } from './writeSender';
import { WriteStorage } from './writeStorage';

/** Everything that belongs to one signed-in user. */
export interface Session {
  /** The user and course as they were at sign-in. */
  account: Account;
  api: ApiClient;
  queue: WriteQueue;
  queryClient: QueryClient;
  closeSession: () => void;
  /** Deletes the token, cache and notifications. Unsent writes stay for the user's next sign-in. */
  deleteSessionData: () => Promise<void>;
}

export async function openSession(
  adapters: Adapters,
  { sessionToken, account }: StoredSession,
  onSessionEnd: (session: Session, error: ApiError) => void,
): Promise<Session> {
  const { queryClient, closeCache, deleteCache } = await openQueryCache(account.user.id);
  const api = new ApiClient(adapters.apiConnection, {
    sessionToken,
    onSessionEnd: (error) => onSessionEnd(session, error),
  });
  const queue = new WriteQueue({
    storage: new WriteStorage(AsyncStorage, account.user.id),
    sender: createWriteSender(api, adapters.files),
    createId: randomUUID,
    onWriteSent: createQueryRefresher(queryClient),
  });
  const unsubscribeFromResume = subscribeToResume(() => queue.flushQueue());

  const session: Session = {
    account,
    api,
    queue,
    queryClient,
    closeSession() {
      unsubscribeFromResume();
      queue.stopQueue();
      closeCache();
    },
    async deleteSessionData() {
      await deleteSession(adapters.secureStorage);
      await Promise.all([
        deleteCache(),
        queue.deleteSentWrites(),
        adapters.push.dismissAllNotifications(),
        adapters.push.stopBackgroundPolling(),
      ]);
    },
  };
  await queue.startQueue();
  return session;
}
