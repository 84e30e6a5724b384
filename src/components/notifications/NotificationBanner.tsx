import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCourse } from '../../context/AccountContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { radii, spacing } from '../../theme/metrics';
import { describeNotification, type NotificationPayload } from '../../utils/notifications';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { FlexColumn } from '../common/Row';
import { Touchable } from '../common/Touchable';

const DISPLAY_DURATION_MS = 8000;

interface NotificationBannerProps {
  payload: NotificationPayload;
  onOpen: () => void;
  onDismiss: () => void;
}

/** Announces a notification over the top of any screen. */
export function NotificationBanner({ payload, onOpen, onDismiss }: NotificationBannerProps) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { timezone } = useCourse();
  const { title, body, icon, tone } = describeNotification(payload, useFormat(), timezone);
  const surfaceStyle = {
    top: useSafeAreaInsets().top + spacing.small,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  };

  const dismissBanner = useEffectEvent(onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timer = setTimeout(() => dismissBanner(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [title, body]);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(220)}
      exiting={FadeOutUp.duration(160)}
      style={[styles.banner, surfaceStyle]}
    >
      <Touchable
        onPress={() => {
          onDismiss();
          onOpen();
        }}
        style={styles.content}
      >
        <IconTile icon={icon} tone={tone} size={44} />
        <FlexColumn>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" numberOfLines={3}>
            {body}
          </AppText>
        </FlexColumn>
      </Touchable>
      <IconButton
        icon="close"
        label={t('notifications.dismiss')}
        color="textSecondary"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.gap,
    right: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    paddingRight: 0,
  },
});
