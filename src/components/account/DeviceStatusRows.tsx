import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { usePermission } from '../../hooks/common/usePermission';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { useUnsentWrites } from '../../hooks/sync/useUnsentWrites';
import { joinDetails } from '../../utils/lists';
import { ListRow } from '../common/ListRow';

export function InboxRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useNotifications().unreadIds.length;
  const { status } = usePermission(useAdapters().push);
  const isOff = status === 'denied' || status === 'undetermined';
  const summary = joinDetails(
    isOff && t('notifications.permission.off'),
    count > 0 && t('notifications.unreadCount', { count }),
  );
  return (
    <ListRow
      icon={isOff ? 'bell-off-outline' : 'bell-outline'}
      tone={isOff ? 'warning' : 'success'}
      title={t('notifications.title')}
      subtitle={summary || t('notifications.noneUnread')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

export function SyncStatusRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rejectedCount, pendingCount, summary } = useUnsentWrites();
  const rowProps = {
    title: t('pendingWrites.title'),
    subtitle: summary || t('pendingWrites.allSent'),
    onPress: () => navigation.navigate('PendingWrites'),
  };
  if (rejectedCount > 0) return <ListRow {...rowProps} icon="cloud-alert-outline" tone="danger" />;
  if (pendingCount > 0) return <ListRow {...rowProps} icon="cloud-clock-outline" tone="warning" />;
  return <ListRow {...rowProps} icon="cloud-check-outline" />;
}
