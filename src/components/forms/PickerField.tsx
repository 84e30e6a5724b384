import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../../hooks/forms/useFormField';
import { MultiPickerSheet, PickerSheet, type PickerOptions } from '../common/PickerSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { SelectButton } from './SelectButton';

export interface PickerFieldProps<Value> extends FieldProps, PickerOptions<Value> {
  placeholder?: string;
  onChange?: (value: Value | null) => void;
}

/** Holds one option's value, or null. An optional field also offers "None". */
export function PickerField<Value>({
  name,
  label,
  hint,
  isOptional,
  options,
  placeholder,
  onChange,
  ...sheetProps
}: PickerFieldProps<Value>) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<Value | null>(name);
  const [isOpen, setIsOpen] = useState(false);
  const noneOption = { value: null, label: placeholder ?? t('common.none') };
  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} error={error}>
      <SelectButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={isOptional ? noneOption.label : placeholder}
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet<Value | null>
        {...sheetProps}
        isOpen={isOpen}
        title={label}
        options={isOptional ? [noneOption, ...options] : options}
        value={value}
        onSelect={(selectedValue) => {
          setValue(selectedValue);
          onChange?.(selectedValue);
        }}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}

export interface MultiPickerFieldProps<Value> extends FieldProps, PickerOptions<Value> {
  placeholder?: string;
  onChange?: (values: Value[]) => void;
}

export function MultiPickerField<Value>({
  name,
  label,
  hint,
  isOptional,
  placeholder,
  onChange,
  ...sheetProps
}: MultiPickerFieldProps<Value>) {
  const { value: values, error, setValue } = useFormField<Value[]>(name);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = sheetProps.options.filter((option) => values.includes(option.value));
  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} error={error}>
      <SelectButton
        label={label}
        valueText={selectedOptions.map((option) => option.label).join(', ')}
        placeholder={placeholder}
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <MultiPickerSheet
        {...sheetProps}
        isOpen={isOpen}
        title={label}
        values={values}
        onChange={(selectedValues) => {
          setValue(selectedValues);
          onChange?.(selectedValues);
        }}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
