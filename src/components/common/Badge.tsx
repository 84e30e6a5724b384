import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** Place it in a Row, where it takes the width of its label. */
export const Badge = memo(function Badge({ label, icon, tone }: BadgeProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={15} color={tone} />
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingLeft: 8,
    paddingRight: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
