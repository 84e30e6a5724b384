import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { useFormField } from '../../hooks/forms/useFormField';
import { spacing } from '../../theme/metrics';
import { MINUTES_PER_DAY } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Segments } from '../common/Segments';
import { FieldFrame, type FieldProps } from '../forms/FieldFrame';

const STEP_MIN = 15;
const TASK_PRESETS_MIN = [30, 60, 120, 180, 240];

interface DurationPickerProps {
  /** In minutes, like presets. */
  value: number;
  presets: number[];
  onChange: (value: number) => void;
}

/** Common durations in one tap, and any other in steps of STEP_MIN. */
export function DurationPicker({ value, presets, onChange }: DurationPickerProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return (
    <View style={styles.picker}>
      <Row isSpread>
        <IconButton
          icon="minus"
          variant="tinted"
          label={t('taskForm.shorter', { minutes: STEP_MIN })}
          isDisabled={value <= STEP_MIN}
          onPress={() => onChange(value - STEP_MIN)}
        />
        <AppText aria-live="polite" variant="header">
          {formatDuration(value)}
        </AppText>
        <IconButton
          icon="plus"
          variant="tinted"
          label={t('taskForm.longer', { minutes: STEP_MIN })}
          isDisabled={value + STEP_MIN > MINUTES_PER_DAY}
          onPress={() => onChange(value + STEP_MIN)}
        />
      </Row>
      <Segments
        role="radio"
        options={presets.map((preset) => ({ value: preset, label: formatDuration(preset) }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

/** Holds a number of minutes. */
export function DurationField({ name, ...frameProps }: FieldProps) {
  const { value, setValue } = useFormField<number>(name);
  return (
    <FieldFrame {...frameProps}>
      <DurationPicker value={value} presets={TASK_PRESETS_MIN} onChange={setValue} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.small },
});
