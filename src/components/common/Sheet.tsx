import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { ModalToast } from '../../context/ToastContext';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { FlexColumn, Row } from './Row';

const OPEN_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 160, easing: Easing.in(Easing.cubic) };
const MODAL_DISMISSAL_MS = 90;

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Fixed under the content, for the sheet's buttons. */
  footer?: ReactNode;
  /** Set when children contain a list that scrolls by itself. */
  hasOwnScrolling?: boolean;
}

/** iOS cannot present a sheet or a system picker while another sheet is still closing. */
export function runAfterSheetCloses(action: () => void): void {
  // Each wait starts after the previous step's render, so a slow render cannot use it up.
  const waitForDismissal = () => setTimeout(action, MODAL_DISMISSAL_MS);
  const waitForAnimation = () => setTimeout(waitForDismissal, CLOSE_TIMING.duration);
  setTimeout(waitForAnimation, 0);
}

/** A bottom sheet. Its children are mounted only while it is on screen. */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), CLOSE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? <SheetModal {...props} /> : null;
}

function SheetModal({
  isOpen,
  title,
  subtitle,
  onClose,
  footer,
  hasOwnScrolling,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const progress = useSharedValue(0);

  // KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    progress.set(isOpen ? withTiming(1, OPEN_TIMING) : withTiming(0, CLOSE_TIMING));
  }, [isOpen, progress]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight }],
  }));
  const panelStyle = {
    backgroundColor: colors.surface,
    marginTop: insets.top + spacing.section,
    paddingBottom: Math.max(insets.bottom, spacing.card),
  };

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={!isOpen}
        style={[styles.container, !isOpen && styles.closing]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
        >
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle, slideStyle]}
        >
          <Row style={styles.header}>
            <FlexColumn>
              <AppText role="heading" variant="header">
                {title}
              </AppText>
              {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
            </FlexColumn>
            <IconButton
              icon="close"
              label={t('common.close')}
              color="textSecondary"
              onPress={onClose}
            />
          </Row>
          {hasOwnScrolling ? (
            children
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
        {isOpen && <ModalToast />}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: {
    paddingLeft: spacing.margin,
    paddingRight: spacing.small,
    paddingTop: spacing.card,
    paddingBottom: spacing.small,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.margin, paddingVertical: spacing.tight },
  footer: { gap: spacing.small, paddingHorizontal: spacing.margin, paddingTop: spacing.card },
});
