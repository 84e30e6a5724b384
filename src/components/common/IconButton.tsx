import { StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/colors';
import { radii, touchTargets } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tinted' | 'onHeader' | 'floating';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'text',
  tinted: 'success',
  onHeader: 'onHeader',
  floating: 'primary',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
}: IconButtonProps) {
  const { colors, tones, shadows } = useTheme();
  const surfaceStyles: Record<IconButtonVariant, ViewStyle> = {
    plain: {},
    tinted: { backgroundColor: tones.success.background },
    onHeader: { backgroundColor: colors.headerPanel },
    floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, surfaceStyles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={26} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTargets.minimum,
    height: touchTargets.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
});
