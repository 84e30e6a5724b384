import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { resolveColor, type ColorName } from '../../theme/colors';
import { typography, type TextVariant } from '../../theme/typography';
import { insertNoBreakSpaces } from '../../utils/lineBreaks';

export const MAX_FONT_SCALE = 2;
/** Headings start large, and at MAX_FONT_SCALE they would break inside a word. */
const MAX_HEADING_FONT_SCALE = 1.5;
const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'header'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={
        HEADING_VARIANTS.includes(variant) ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE
      }
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        { color: resolveColor(theme, color ?? defaultColor) },
        isCentered && styles.centered,
        style,
      ]}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </Text>
  );
});

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
