import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCourse } from '../../context/AccountContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { radii, spacing } from '../../theme/metrics';
import type { NotificationRead } from '../../types/api';
import { describeNotification } from '../../utils/notifications';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

interface NotificationRowProps {
  notification: NotificationRead;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormat();
  const { timezone } = useCourse();
  const { title, body, icon, tone } = describeNotification(
    notification.payload,
    formatter,
    timezone,
  );
  return (
    <ListRow
      title={title}
      subtitle={body}
      icon={icon}
      tone={tone}
      onPress={onPress}
      trailing={
        <View style={styles.status}>
          <AppText variant="caption">{formatter.formatTime(notification.createdAt)}</AppText>
          {!notification.readAt && (
            <View
              role="img"
              aria-label={t('notifications.unread')}
              style={[styles.dot, { backgroundColor: colors.primary }]}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    gap: spacing.small,
    paddingTop: spacing.tight,
  },
  dot: { width: 12, height: 12, borderRadius: radii.pill },
});
