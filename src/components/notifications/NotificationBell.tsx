import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { radii } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const MAX_SHOWN_COUNT = 9;

/** The headerAction of a GradientScreen. It opens the inbox and shows the unread count. */
export const NotificationBell = memo(function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const count = useNotifications().unreadIds.length;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        variant="onHeader"
        label={count > 0 ? t('notifications.bellUnread', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor: colors.accent }]}>
          <AppText variant="badge" color="onAccent" allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  count: {
    pointerEvents: 'none',
    position: 'absolute',
    top: -2,
    right: -4,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
});
