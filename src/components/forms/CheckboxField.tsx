import { StyleSheet } from 'react-native';

import { useFormField } from '../../hooks/forms/useFormField';
import { spacing, touchTargets } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { FlexColumn } from '../common/Row';
import { Touchable } from '../common/Touchable';
import type { FieldProps } from './FieldFrame';

/** The whole row is the touch target. */
export function CheckboxField({ name, label, hint }: Omit<FieldProps, 'isOptional'>) {
  const { value, setValue } = useFormField<boolean>(name);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => setValue(!value)}
      style={styles.row}
    >
      <FlexColumn>
        <AppText variant="strong">{label}</AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </FlexColumn>
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={value ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
});
