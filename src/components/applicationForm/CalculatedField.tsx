import { useFormField } from '../../hooks/forms/useFormField';
import { Input } from '../common/Input';
import { FieldFrame } from '../forms/FieldFrame';
import { NUMBER_INPUT_PROPS } from '../forms/TextField';

interface CalculatedFieldProps {
  name: string;
  label: string;
  accessibilityLabel?: string;
  unit: string;
  calculatedText: string;
  /** Replaces the default handler, for a change that also affects other fields. */
  onChangeText?: (text: string) => void;
}

/** Shows calculatedText while its value is null. Leaving it empty returns to the calculation. */
export function CalculatedField({
  name,
  label,
  accessibilityLabel,
  unit,
  calculatedText,
  onChangeText,
}: CalculatedFieldProps) {
  const { value, error, setValue, markTouched } = useFormField<string | null>(name);
  return (
    <FieldFrame label={label} error={error}>
      <Input
        {...NUMBER_INPUT_PROPS}
        aria-label={accessibilityLabel ?? label}
        unit={unit}
        value={value ?? calculatedText}
        isInvalid={Boolean(error)}
        onChangeText={onChangeText ?? setValue}
        onBlur={() => {
          markTouched();
          if (value === '') setValue(null);
        }}
      />
    </FieldFrame>
  );
}
