import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Theme } from '../../theme/colors';
import { radii, spacing, touchTargets } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { AppText, MAX_FONT_SCALE } from './AppText';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInputInstance>;
  isInvalid?: boolean;
  unit?: string;
  leading?: ReactNode;
  /** An IconButton at the end of the box. */
  trailing?: ReactNode;
}

/** The outline that text inputs and picker buttons share. */
export function getInputBoxStyle(
  { colors, tones }: Theme,
  { isInvalid, isFocused }: { isInvalid?: boolean; isFocused?: boolean },
): StyleProp<ViewStyle> {
  const highlightColor = isInvalid ? tones.danger.foreground : colors.primary;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: colors.inputBorder },
    (isInvalid || isFocused) && {
      borderColor: highlightColor,
      boxShadow: `0 0 0 1px ${highlightColor}`,
    },
  ];
}

export function Input({
  isInvalid,
  unit,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={getInputBoxStyle(theme, { isInvalid, isFocused })}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.colors.textSecondary}
        cursorColor={theme.colors.primary}
        // iOS moves a multiline input above the keyboard only if it does not scroll by itself.
        scrollEnabled={false}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: theme.colors.text },
        ]}
      />
      {unit ? (
        <AppText variant="secondary" style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: touchTargets.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.gap,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
  trailing: { marginRight: -spacing.gap },
});
