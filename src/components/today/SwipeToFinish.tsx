import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Long enough that a thumb drifting sideways during a scroll finishes nothing. */
const SWIPE_THRESHOLD = 120;
const ACTIVATION_OFFSET = 20;

/** It is fully opaque once releasing the card would finish the task. */
function FinishAction({ translation }: { translation: SharedValue<number> }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.primary;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max(translation.get() / SWIPE_THRESHOLD, 0), 1),
  }));
  return (
    <Animated.View aria-hidden style={[styles.action, { backgroundColor }, fadeStyle]}>
      <Icon name="check-circle" size={28} color="onPrimary" />
      <AppText variant="button" color="onPrimary">
        {t('taskDetail.done')}
      </AppText>
    </Animated.View>
  );
}

interface SwipeToFinishProps extends PropsWithChildren {
  isEnabled: boolean;
  onFinish: () => void;
}

export function SwipeToFinish({ isEnabled, onFinish, children }: SwipeToFinishProps) {
  // A pressed card is translucent, and would show the action through itself.
  const backingStyle = { backgroundColor: useTheme().colors.background, borderRadius: radii.card };
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      leftThreshold={SWIPE_THRESHOLD}
      dragOffsetFromLeft={ACTIVATION_OFFSET}
      overshootLeft={false}
      containerStyle={styles.container}
      childrenContainerStyle={backingStyle}
      renderLeftActions={(_, translation) => <FinishAction translation={translation} />}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onFinish();
      }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    borderRadius: radii.card,
  },
});
