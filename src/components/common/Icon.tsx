import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../../context/ThemeContext';
import { resolveColor, type ColorName } from '../../theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFontAssets = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An icon is decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const theme = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(theme, color)}
    />
  );
}
