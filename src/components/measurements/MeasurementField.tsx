import { useFormField } from '../../hooks/forms/useFormField';
import type { MeasurementInput, MeasurementScale } from '../../utils/measurements/measurementInput';
import { FieldFrame, type FieldProps } from '../forms/FieldFrame';
import { MeasurementInputs } from './MeasurementInputs';

/** Holds a MeasurementInput. Validate it with buildInputSchema. */
export function MeasurementField({
  name,
  scale,
  ...frameProps
}: FieldProps & { scale: MeasurementScale }) {
  const { value, error, setValue, markTouched } = useFormField<MeasurementInput>(name);
  return (
    <FieldFrame {...frameProps} error={error}>
      <MeasurementInputs
        label={frameProps.label}
        scale={scale}
        input={value}
        isInvalid={Boolean(error)}
        onChange={setValue}
        onBlur={markTouched}
      />
    </FieldFrame>
  );
}
