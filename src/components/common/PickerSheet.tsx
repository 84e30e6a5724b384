import { useTranslation } from 'react-i18next';

import { useRecentOptions } from '../../hooks/forms/useRecentOptions';
import { toggleValue } from '../../utils/lists';
import { Button } from './Button';
import { OptionList, type Option } from './OptionList';
import { Sheet } from './Sheet';

export interface PickerOptions<Value> {
  options: Option<Value>[];
  emptyMessage?: string;
  /** Pickers with the same recentName list the user's recent choices first. */
  recentName?: string;
}

interface BaseProps<Value> extends PickerOptions<Value> {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

interface PickerSheetProps<Value> extends BaseProps<Value> {
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

/** Closes as soon as an option is chosen. */
export function PickerSheet<Value>({
  options,
  value,
  emptyMessage,
  recentName,
  onSelect,
  ...sheetProps
}: PickerSheetProps<Value>) {
  const { sortedOptions, rememberValues } = useRecentOptions(recentName, options);
  return (
    <Sheet {...sheetProps} hasOwnScrolling>
      <OptionList
        role="radio"
        options={sortedOptions}
        selectedValues={value === undefined ? [] : [value]}
        emptyMessage={emptyMessage}
        onPress={(selectedValue) => {
          sheetProps.onClose();
          rememberValues([selectedValue]);
          onSelect(selectedValue);
        }}
      />
    </Sheet>
  );
}

interface MultiPickerSheetProps<Value> extends BaseProps<Value> {
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function MultiPickerSheet<Value>({
  options,
  values,
  emptyMessage,
  recentName,
  onChange,
  onClose,
  ...sheetProps
}: MultiPickerSheetProps<Value>) {
  const { t } = useTranslation();
  const { sortedOptions, rememberValues } = useRecentOptions(recentName, options);

  function closeSheet(): void {
    onClose();
    rememberValues(values);
  }

  return (
    <Sheet
      {...sheetProps}
      subtitle={t('form.selected', { count: values.length })}
      hasOwnScrolling
      onClose={closeSheet}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <OptionList
        role="checkbox"
        options={sortedOptions}
        selectedValues={values}
        emptyMessage={emptyMessage}
        onPress={(value) => onChange(toggleValue(values, value))}
      />
    </Sheet>
  );
}
