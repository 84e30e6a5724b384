import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance } from 'react-native';

import {
  isFeetComplete,
  type MeasurementInput,
  type MeasurementScale,
} from '../../utils/measurements/measurementInput';
import { MEASUREMENT_RANGES } from '../../utils/measurements/measurements';
import { Input, type InputProps } from '../common/Input';
import { FlexColumn, Row } from '../common/Row';
import { SIGNED_KEYBOARD } from '../forms/TextField';

const MAX_TEXT_LENGTH = 8;

interface MeasurementInputsProps extends Pick<
  InputProps,
  'ref' | 'isInvalid' | 'submitBehavior' | 'onFocus' | 'onBlur' | 'onSubmitEditing'
> {
  label: string;
  scale: MeasurementScale;
  input: MeasurementInput;
  onChange: (input: MeasurementInput) => void;
}

/** One numeric input, or feet and inches for green speed. ref is that of the first input. */
export function MeasurementInputs({
  ref,
  label,
  scale,
  input,
  onChange,
  ...otherProps
}: MeasurementInputsProps) {
  const { t } = useTranslation();
  const inchesRef = useRef<TextInputInstance>(null);
  // No selectTextOnFocus: it runs late, and would overwrite a digit typed just after a focus move.
  const inputProps = { maxLength: MAX_TEXT_LENGTH, ...otherProps };

  if (scale.type !== 'greenSpeedFt') {
    return (
      <Input
        {...inputProps}
        ref={ref}
        aria-label={label}
        unit={scale.unit.symbol}
        keyboardType={MEASUREMENT_RANGES[scale.type].minimum < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
        value={input.value}
        onChangeText={(value) => onChange({ ...input, value })}
      />
    );
  }

  return (
    <Row gap={6}>
      <FlexColumn>
        <Input
          {...inputProps}
          ref={ref}
          aria-label={t('measurements.feetOf', { label })}
          unit="ft"
          keyboardType="number-pad"
          value={input.value}
          onChangeText={(value) => {
            onChange({ ...input, value });
            if (isFeetComplete(value)) inchesRef.current?.focus();
          }}
        />
      </FlexColumn>
      <FlexColumn>
        <Input
          {...inputProps}
          ref={inchesRef}
          aria-label={t('measurements.inchesOf', { label })}
          unit="in"
          keyboardType="decimal-pad"
          value={input.inches}
          onChangeText={(inches) => onChange({ ...input, inches })}
        />
      </FlexColumn>
    </Row>
  );
}
