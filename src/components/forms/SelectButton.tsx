import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { getInputBoxStyle } from '../common/Input';
import { Touchable } from '../common/Touchable';

interface SelectButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. Its accessible name is "label: value". */
export function SelectButton({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  isInvalid,
  onPress,
}: SelectButtonProps) {
  const { t } = useTranslation();
  const text = valueText || (placeholder ?? t('common.choose'));
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={getInputBoxStyle(useTheme(), { isInvalid })}
    >
      <AppText color={valueText ? 'text' : 'textSecondary'} numberOfLines={3} style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, marginVertical: spacing.small },
});
