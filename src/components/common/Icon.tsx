import createIconSet from '@expo/vector-icons/createIconSet';
import { memo } from 'react';

import { useTheme } from '../../context/ThemeContext';
import { resolveColor, type ColorName } from '../../theme/colors';
import { ICON_CODE_POINTS } from '../../theme/iconCodePoints';

const FontIcon = createIconSet(ICON_CODE_POINTS, 'icons', require('../../../assets/icons.ttf'));

export type IconName = keyof typeof ICON_CODE_POINTS;

export const iconFontAssets = FontIcon.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An icon is decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const theme = useTheme();
  return <FontIcon aria-hidden name={name} size={size} color={resolveColor(theme, color)} />;
});
