import { useApi } from '../../context/SessionContext';
import { fetchNotifications } from '../../services/notifications';
import type { QueuedWrite } from '../../sync/writes';
import type { NotificationRead } from '../../types/api';
import { useSyncedPages, type SyncedPages } from '../sync/useSyncedPages';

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

/** Returns the user's notifications, newest first. unreadIds covers the loaded pages. */
export function useNotifications(): SyncedPages<NotificationRead> & { unreadIds: string[] } {
  const api = useApi();
  const query = useSyncedPages({
    queryKey: ['notifications', 'list'],
    fetchPage: (cursor) => fetchNotifications(api, cursor),
    applyWrite: applyReadReceipt,
  });
  return { ...query, unreadIds: query.data.filter(({ readAt }) => !readAt).map(({ id }) => id) };
}
