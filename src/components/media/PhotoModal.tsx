import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { spacing, touchTargets } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

interface PhotoModalProps extends PropsWithChildren {
  title: string;
  controls: ReactNode;
  onClose: () => void;
}

/** The black full-screen frame of the camera and the photo viewer. It is open while mounted. */
export function PhotoModal({ title, controls, onClose, children }: PhotoModalProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const backgroundColor = useTheme().colors.photoBackdrop;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <Animated.View
          entering={FadeIn}
          onAccessibilityEscape={onClose}
          style={[styles.fill, { backgroundColor, paddingTop: top, paddingBottom: bottom }]}
        >
          <Row style={styles.header}>
            <IconButton
              icon="close"
              variant="onHeader"
              label={t('common.close')}
              onPress={onClose}
            />
            <AppText
              role="heading"
              variant="strong"
              color="onHeader"
              isCentered
              style={styles.title}
            >
              {title}
            </AppText>
          </Row>
          <View style={styles.fill}>{children}</View>
          <Row style={styles.controls}>{controls}</Row>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  header: { padding: spacing.gap },
  title: { flex: 1, marginRight: touchTargets.minimum + spacing.small },
  controls: { justifyContent: 'space-evenly', paddingVertical: spacing.margin },
});
