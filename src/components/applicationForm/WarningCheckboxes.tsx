import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useFormField } from '../../hooks/forms/useFormField';
import { radii, spacing } from '../../theme/metrics';
import type { ApplicationWarning } from '../../types/api';
import type { ApplicationContext, ApplicationValues } from '../../utils/applications/formValues';
import { describeWarning } from '../../utils/applications/labels';
import { listWarnings, requiresAcknowledgement } from '../../utils/applications/warnings';
import { toggleValue } from '../../utils/lists';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { FlexColumn } from '../common/Row';
import { Touchable } from '../common/Touchable';

export function WarningCheckboxes({ context }: { context: ApplicationContext }) {
  const { values } = useFormikContext<ApplicationValues>();
  return listWarnings(values, context)
    .filter(requiresAcknowledgement)
    .map((warning) => <WarningCheckbox key={warning} warning={warning} />);
}

function WarningCheckbox({ warning }: { warning: ApplicationWarning }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const title = describeWarning(warning, t, useFormat());
  const { value, error, setValue } = useFormField<ApplicationWarning[]>('acknowledgedWarnings');
  const isChecked = value.includes(warning);
  const isInvalid = error !== undefined && !isChecked;
  const tone = isInvalid ? 'danger' : 'warning';
  const hint = t(
    isInvalid ? 'applications.warnings.confirmToSave' : 'applications.warnings.confirm',
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      accessibilityHint={hint}
      aria-checked={isChecked}
      onPress={() => setValue(toggleValue(value, warning))}
      style={[styles.checkbox, { backgroundColor: tones[tone].background }]}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={tone}
      />
      <FlexColumn>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        <AppText variant="secondary" color={tone}>
          {hint}
        </AppText>
      </FlexColumn>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.gap,
    borderRadius: radii.card,
  },
});
