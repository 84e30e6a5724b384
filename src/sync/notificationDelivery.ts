import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '../adapters';
import { i18n } from '../i18n';
import { fetchCourse, fetchCurrentUser } from '../services/account';
import { ApiClient } from '../services/apiClient';
import { fetchUnreadNotifications } from '../services/notifications';
import type { NotificationRead } from '../types/api';
import { createDateFormatter } from '../utils/dateFormatter';
import { describeNotification, selectAlerts } from '../utils/notifications';
import { loadSession, type Account } from './storedSession';

type DeliveryAdapters = Pick<Adapters, 'apiConnection' | 'push' | 'secureStorage'>;

/** Several pages of unread notifications. */
const MAX_RECEIVED_ID_COUNT = 300;

/** Updates of the received ids run one at a time, so two pushes cannot claim one notification. */
let lastClaim: Promise<unknown> = Promise.resolve();

async function storeReceivedIds(
  userId: string,
  notifications: NotificationRead[],
): Promise<NotificationRead[]> {
  const key = `received-notifications:${userId}`;
  const receivedIds: string[] = JSON.parse((await AsyncStorage.getItem(key)) ?? '[]');
  const newNotifications = notifications.filter(({ id }) => !receivedIds.includes(id));
  const allIds = [...newNotifications.map(({ id }) => id), ...receivedIds];
  await AsyncStorage.setItem(key, JSON.stringify(allIds.slice(0, MAX_RECEIVED_ID_COUNT)));
  return newNotifications;
}

/** Returns the unread notifications that this phone has not received before, newest first. */
export async function fetchNewNotifications(
  api: ApiClient,
  userId: string,
): Promise<NotificationRead[]> {
  const unreadNotifications = await fetchUnreadNotifications(api);
  if (unreadNotifications.length === 0) return [];
  const claim = Promise.allSettled([lastClaim]).then(() =>
    storeReceivedIds(userId, unreadNotifications),
  );
  lastClaim = claim;
  return claim;
}

/** Adds notifications to the phone's notification centre, oldest first. */
export async function showSystemNotifications(
  { push, secureStorage }: DeliveryAdapters,
  { user, course }: Account,
  notifications: NotificationRead[],
): Promise<void> {
  if ((await push.getPermission()) !== 'granted') return;
  const { timezone, units } = course;
  const formatter = createDateFormatter({ t: i18n.t, language: i18n.language, timezone, units });
  for (const notification of [...notifications].reverse()) {
    // The user may have signed out while the request was in progress.
    if ((await loadSession(secureStorage))?.account.user.id !== user.id) return;
    const { title, body } = describeNotification(notification.payload, formatter, timezone);
    await push.showNotification({ userId: user.id, notification, title, body });
  }
}

/** The background task. It runs without React, so it reads the session from storage. */
export async function pollNotifications(adapters: DeliveryAdapters): Promise<void> {
  const storedSession = await loadSession(adapters.secureStorage);
  if (!storedSession) return;
  const api = new ApiClient(adapters.apiConnection, { sessionToken: storedSession.sessionToken });
  const [user, course] = await Promise.all([fetchCurrentUser(api), fetchCourse(api)]);
  if (i18n.language !== user.language) await i18n.changeLanguage(user.language);
  const notifications = await fetchNewNotifications(api, user.id);
  await showSystemNotifications(adapters, { user, course }, selectAlerts(notifications));
}
