import type { Write } from '../sync/writes';
import type { NotificationRead, PageNotificationRead } from '../types/api';
import type { ApiClient } from './apiClient';

export async function registerPushToken(api: ApiClient): Promise<string> {
  return (await api.sendRequest('POST /push-tokens')).pushToken;
}

export function fetchNotifications(api: ApiClient, cursor?: string): Promise<PageNotificationRead> {
  return api.sendRequest('GET /notifications', { query: { cursor } });
}

/** Returns the first page, newest first. */
export async function fetchUnreadNotifications(api: ApiClient): Promise<NotificationRead[]> {
  return (await api.sendRequest('GET /notifications', { query: { unread: true } })).items;
}

export function buildReadReceipt(receiptId: string, notificationIds: string[]): Write {
  return {
    route: 'POST /notifications/read',
    recordId: receiptId,
    body: { ids: notificationIds },
    summary: '',
  };
}
