import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, touchTargets } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Adds a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu,
  role = 'button',
}: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, surfaceStyle]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="label" color={contentColor} numberOfLines={1}>
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={18} color={contentColor} />}
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of a screen with the standard margin. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: touchTargets.minimum,
    minHeight: touchTargets.minimum,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.margin },
  scrollerContent: { gap: spacing.small, paddingHorizontal: spacing.margin },
});
