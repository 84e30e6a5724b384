import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, touchTargets } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextLink, type Action } from './TextLink';

/** Keeps the toast above a tab bar and an action bar together. */
const BOTTOM_OFFSET = 150;

const TONE_ICONS = {
  success: 'check-circle',
  info: 'information',
  warning: 'alert',
  danger: 'alert-circle',
} as const;

export interface ToastContent {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  action?: Action;
}

/** Only the action takes taps, so a toast never blocks the screen under it. */
export function Toast({
  message,
  tone = 'success',
  action,
  onDismiss,
}: ToastContent & { onDismiss?: () => void }) {
  const { tones, shadows } = useTheme();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const surfaceStyle = {
    backgroundColor: tones[tone].background,
    borderColor: tones[tone].foreground,
    boxShadow: shadows.floating,
  };
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      pointerEvents="box-none"
      style={[styles.position, { bottom }]}
    >
      <View role="alert" style={[styles.toast, surfaceStyle]}>
        <Row style={styles.message}>
          <Icon name={TONE_ICONS[tone]} color={tone} />
          <AppText variant="label" color={tone}>
            {message}
          </AppText>
        </Row>
        {action && (
          <TextLink
            label={action.label}
            color={tone}
            isUnderlined
            onPress={() => {
              onDismiss?.();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.margin, right: spacing.margin },
  toast: {
    pointerEvents: 'box-none',
    minHeight: touchTargets.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  message: { pointerEvents: 'none', flex: 1, paddingVertical: spacing.gap },
});
