import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Card } from './Card';
import { FlexColumn, Row } from './Row';

const PULSE_DURATION_MS = 800;

export function Skeleton({ cardCount = 4 }: { cardCount?: number }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().tones.neutral.background };
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap={spacing.gap}>
            <View style={[styles.tile, fill]} />
            <FlexColumn style={styles.list}>
              <View style={[styles.titleLine, fill]} />
              <View style={[styles.subtitleLine, fill]} />
            </FlexColumn>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
  tile: { width: 52, height: 52, borderRadius: radii.card },
  titleLine: { width: '72%', height: 16, borderRadius: radii.pill },
  subtitleLine: { width: '46%', height: 12, borderRadius: radii.pill },
});
