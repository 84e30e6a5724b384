import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchNotifications } from '../../services/notifications';
import { INBOX_KEY } from '../../sync/inboxCache';
import type { QueuedWrite } from '../../sync/writes';
import type { NotificationRead } from '../../types/api';
import { useSyncedPages, type PagesDefinition, type SyncedPages } from '../sync/useSyncedPages';

function applyReadReceipt(
  notifications: NotificationRead[],
  write: QueuedWrite,
): NotificationRead[] {
  if (write.route !== 'POST /notifications/read') return notifications;
  return notifications.map((notification) =>
    write.body.ids.includes(notification.id)
      ? { ...notification, readAt: write.createdAt }
      : notification,
  );
}

export function buildNotificationsQuery(api: ApiClient): PagesDefinition<NotificationRead> {
  return {
    queryKey: INBOX_KEY,
    fetchPage: (cursor) => fetchNotifications(api, cursor),
  };
}

/** Returns the user's notifications, newest first. unreadIds covers the loaded pages. */
export function useNotifications(): SyncedPages<NotificationRead> & { unreadIds: string[] } {
  const api = useApi();
  const query = useSyncedPages({
    ...buildNotificationsQuery(api),
    applyWrite: applyReadReceipt,
  });
  return { ...query, unreadIds: query.data.filter(({ readAt }) => !readAt).map(({ id }) => id) };
}
