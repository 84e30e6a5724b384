import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '../../src/adapters/datePicker';
import { Button } from '../../src/components/common/Button';
import { Input } from '../../src/components/common/Input';
import { Sheet } from '../../src/components/common/Sheet';
import { combineLocalTime, getLocalDate, getLocalTime } from '../../src/utils/dates';

const TEXT_PATTERNS = {
  date: /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/,
  time: /^([01]?\d|2[0-3]):[0-5]\d$/,
};

/** Takes "YYYY-MM-DD" or "HH:mm" as text. */
export function FakeDatePicker({
  title,
  mode,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t } = useTranslation();
  const [fields, setFields] = useState({
    date: getLocalDate(value, timeZone),
    time: getLocalTime(value, timeZone),
  });
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('common.done')}
          accessibilityLabel="Confirm picker value"
          isDisabled={!TEXT_PATTERNS[mode].test(fields[mode])}
          onPress={() => onConfirm(new Date(combineLocalTime(fields.date, fields.time, timeZone)))}
        />
      }
    >
      <Input
        aria-label="Picker value"
        value={fields[mode]}
        onChangeText={(text) => setFields({ ...fields, [mode]: text })}
      />
    </Sheet>
  );
}
