import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

const STRIPE_COUNT = 14;
const STRIPE_WIDTH = 34;
const STRIPE_LENGTH = 1400;

/** Fills its parent with the brand gradient and faint mowing stripes. */
export const BrandBackground = memo(function BrandBackground() {
  const { colors, headerGradient } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={headerGradient}
      style={[StyleSheet.absoluteFill, styles.gradient]}
    >
      <View style={styles.stripes}>
        {Array.from({ length: STRIPE_COUNT }, (_, index) => (
          <View key={index} style={[styles.stripe, { backgroundColor: colors.headerStripe }]} />
        ))}
      </View>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  gradient: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  stripes: { flexDirection: 'row', gap: STRIPE_WIDTH, transform: [{ rotate: '25deg' }] },
  stripe: { width: STRIPE_WIDTH, height: STRIPE_LENGTH },
});
