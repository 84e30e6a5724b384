import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListScreen } from '../../components/layout/ListScreen';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermission';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { useCourse } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useNotificationActions } from '../../hooks/notifications/useNotificationActions';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { getLocalDate } from '../../utils/dates';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { timezone } = useCourse();
  const { formatRelativeDate } = useFormat();
  const query = useNotifications();
  const { markAsRead, openNotification } = useNotificationActions();
  const unreadCount = query.unreadIds.length;
  return (
    <ListScreen
      title={t('notifications.title')}
      subtitle={
        unreadCount > 0 ? t('notifications.unreadCount', { count: unreadCount }) : undefined
      }
      headerAction={
        unreadCount > 0 && (
          <IconButton
            icon="check-all"
            variant="tinted"
            label={t('notifications.markAllAsRead')}
            onPress={() => markAsRead(query.unreadIds)}
          />
        )
      }
      query={query}
      items={query.data}
      controls={<NotificationPermissionBanner />}
      getSectionTitle={({ createdAt }) => formatRelativeDate(getLocalDate(createdAt, timezone))}
      renderRow={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      emptyState={
        <EmptyState
          icon="bell-outline"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        />
      }
    />
  );
}
