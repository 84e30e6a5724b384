import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { resolveColor, type ColorName, type Theme } from '../../theme/colors';
import { radii, spacing, touchTargets } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'outline' | 'text' | 'accent' | 'floating' | 'onHeader' | 'danger' | 'suggestion';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 48 high instead of 56. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** The button's share of a row. */
  flex?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(
  { colors, tones, shadows }: Theme,
  variant: ButtonVariant | 'disabled',
): [ColorName, ViewStyle] {
  switch (variant) {
    case 'primary':
      return ['onPrimary', { backgroundColor: colors.primary }];
    case 'outline':
      return [
        'primary',
        { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
      ];
    case 'text':
      return ['primary', { minHeight: touchTargets.minimum }];
    case 'accent':
      return ['onAccent', { backgroundColor: colors.accent }];
    case 'floating':
      return [
        'onAccent',
        { ...styles.floating, backgroundColor: colors.accent, boxShadow: shadows.floating },
      ];
    case 'onHeader':
      return ['onAccent', { backgroundColor: colors.onHeader }];
    case 'disabled':
      return ['neutral', { backgroundColor: tones.neutral.background }];
    default:
      return [variant, { backgroundColor: tones[variant].background }];
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  flex,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const [contentColor, surfaceStyle] = getAppearance(theme, isDisabled ? 'disabled' : variant);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, surfaceStyle, { flex }, style]}
    >
      {isBusy && <ActivityIndicator color={resolveColor(theme, contentColor)} />}
      {icon && !isBusy && <Icon name={icon} size={22} color={contentColor} />}
      <AppText variant="button" color={contentColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.primary,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderRadius: radii.card,
  },
  floating: { paddingHorizontal: spacing.margin, borderRadius: radii.pill },
  compact: { minHeight: touchTargets.minimum },
});
