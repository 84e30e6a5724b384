import { useFormField } from '../../hooks/forms/useFormField';
import { toggleValue } from '../../utils/lists';
import { Chip } from '../common/Chip';
import type { Option } from '../common/OptionList';
import { Row } from '../common/Row';
import { Segments } from '../common/Segments';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  onChange?: (value: Value) => void;
}

/** One of a few options, all visible as chips. */
export function ChipField<Value>({
  name,
  options,
  onChange,
  ...frameProps
}: ChoiceFieldProps<Value>) {
  const { value, error, setValue } = useFormField<Value>(name);
  return (
    <FieldFrame {...frameProps} error={error}>
      <Row role="radiogroup" isWrapping>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => {
              setValue(option.value);
              onChange?.(option.value);
            }}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function MultiChipField<Value>({
  name,
  options,
  ...frameProps
}: Omit<ChoiceFieldProps<Value>, 'onChange'>) {
  const { value: values, error, setValue } = useFormField<Value[]>(name);
  return (
    <FieldFrame {...frameProps} error={error}>
      <Row isWrapping>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            icon={option.icon}
            isSelected={values.includes(option.value)}
            onPress={() => setValue(toggleValue(values, option.value))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** One of two to four short options. */
export function SegmentField<Value>({
  name,
  options,
  onChange,
  ...frameProps
}: ChoiceFieldProps<Value>) {
  const { value, error, setValue } = useFormField<Value>(name);
  return (
    <FieldFrame {...frameProps} error={error}>
      <Segments
        role="radio"
        options={options}
        value={value}
        onChange={(selectedValue) => {
          setValue(selectedValue);
          onChange?.(selectedValue);
        }}
      />
    </FieldFrame>
  );
}
