import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInputInstance } from 'react-native';

import { useFormField } from '../../hooks/forms/useFormField';
import { spacing } from '../../theme/metrics';
import type { AreaRead, MeasurementTargetRead } from '../../types/api';
import type { BatchEntry } from '../../utils/measurements/measurementBatchForm';
import {
  EMPTY_INPUT,
  parseInputValue,
  type MeasurementScale,
} from '../../utils/measurements/measurementInput';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { FieldError } from '../forms/FieldFrame';
import { MeasurementInputs } from './MeasurementInputs';
import { TargetBadge } from './TargetBadge';

const MIN_NAME_WIDTH = 80;
const INPUTS_WIDTH = 158;

interface BatchEntryRowProps {
  inputRef: Ref<TextInputInstance>;
  area: AreaRead;
  scale: MeasurementScale;
  target: MeasurementTargetRead | undefined;
  onFocus: () => void;
  onSubmit: () => void;
}

export function BatchEntryRow({
  inputRef,
  area,
  scale,
  target,
  onFocus,
  onSubmit,
}: BatchEntryRowProps) {
  const { fontScale } = useWindowDimensions();
  const {
    value: entry,
    error,
    setValue,
    markTouched,
  } = useFormField<BatchEntry | undefined>(`entriesByAreaId.${area.id}`);
  return (
    <View style={styles.row}>
      <Row isWrapping>
        <Row
          isSpread
          isWrapping
          gap={2}
          style={[styles.name, { minWidth: MIN_NAME_WIDTH * fontScale }]}
        >
          <AppText variant="strong">{area.name}</AppText>
          {entry && <TargetBadge value={parseInputValue(entry, scale)} target={target} isCompact />}
        </Row>
        <View style={[styles.inputs, { width: INPUTS_WIDTH * fontScale }]}>
          <MeasurementInputs
            ref={inputRef}
            label={area.name}
            scale={scale}
            input={entry ?? EMPTY_INPUT}
            isInvalid={Boolean(error)}
            submitBehavior="submit"
            onChange={(input) =>
              setValue({ ...input, takenAt: entry?.takenAt ?? new Date().toISOString() })
            }
            onFocus={onFocus}
            onBlur={markTouched}
            onSubmitEditing={onSubmit}
          />
        </View>
      </Row>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.tight, paddingHorizontal: spacing.card, paddingVertical: spacing.small },
  name: { flex: 1 },
  inputs: { maxWidth: '100%' },
});
