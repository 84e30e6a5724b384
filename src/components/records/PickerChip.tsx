import { useState } from 'react';

import { Chip } from '../common/Chip';
import type { Option } from '../common/OptionList';
import { PickerSheet } from '../common/PickerSheet';

interface PickerChipProps<Value> {
  title: string;
  options: Option<Value>[];
  /** With null the chip is unselected and shows title. */
  value: Value;
  onSelect: (value: Value) => void;
}

/** A filter chip that opens its options in a sheet. */
export function PickerChip<Value>(props: PickerChipProps<Value>) {
  const { title, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => value !== null && option.value === value);

  return (
    <>
      <Chip
        label={selectedOption?.label ?? title}
        isSelected={value !== null}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
