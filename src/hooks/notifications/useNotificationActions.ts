import { randomUUID } from 'expo-crypto';

import { useCourse, useIsManager } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { openNotificationTarget } from '../../navigation/notificationTargets';
import { buildReadReceipt } from '../../services/notifications';
import { refreshNotifiedQueries } from '../../sync/queryRefresh';
import type { NotificationRead } from '../../types/api';
import { getLocalDate } from '../../utils/dates';
import { logError } from '../../utils/logError';
import { useErrorToast } from '../common/useErrorToast';

interface NotificationActions {
  markAsRead: (notificationIds: string[]) => void;
  /** Opens the day or record that the notification is about, and marks it as read. */
  openNotification: (notification: NotificationRead) => void;
}

export function useNotificationActions(): NotificationActions {
  const { push } = useAdapters();
  const { queue, queryClient } = useSession();
  const { timezone } = useCourse();
  const isManager = useIsManager();
  const showError = useErrorToast();

  function markAsRead(notificationIds: string[]): void {
    queue.enqueueWrite(buildReadReceipt(randomUUID(), notificationIds)).catch(showError);
    notificationIds.forEach((id) => push.dismissNotification(id).catch(logError));
  }

  return {
    markAsRead,
    openNotification(notification) {
      void refreshNotifiedQueries(queryClient, [notification]);
      openNotificationTarget(notification.payload, {
        isManager,
        today: getLocalDate(Date.now(), timezone),
      });
      if (!notification.readAt) markAsRead([notification.id]);
    },
  };
}
