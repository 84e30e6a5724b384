import { useState } from 'react';

import { useCourse } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormat } from '../../hooks/common/useFormat';
import { combineLocalTime, getLocalDate, getLocalTime } from '../../utils/dates';
import { SelectButton } from './SelectButton';

// The picker edits calendar fields only, so it works in UTC, where no day has a clock change.
const PICKER_ZONE = 'UTC';
const NEUTRAL_DATE = '2020-01-01';
const NEUTRAL_TIME = '12:00';

interface LocalPickerProps {
  title: string;
  mode: 'date' | 'time';
  /** A local date or a local time, according to mode. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** The phone's date or time picker. It is open for as long as it is mounted. */
export function LocalPicker({ value, onConfirm, ...pickerProps }: LocalPickerProps) {
  const { DatePicker } = useAdapters();
  const { is24Hour } = useFormat();
  const isDate = pickerProps.mode === 'date';
  const instant = isDate
    ? combineLocalTime(value, NEUTRAL_TIME, PICKER_ZONE)
    : combineLocalTime(NEUTRAL_DATE, value, PICKER_ZONE);
  return (
    <DatePicker
      {...pickerProps}
      value={new Date(instant)}
      timeZone={PICKER_ZONE}
      is24Hour={is24Hour}
      onConfirm={(date) =>
        onConfirm(isDate ? getLocalDate(date, PICKER_ZONE) : getLocalTime(date, PICKER_ZONE))
      }
    />
  );
}

interface LocalPickerButtonProps {
  label: string;
  mode: 'date' | 'time';
  value: string | null;
  isInvalid?: boolean;
  onChange: (value: string) => void;
}

export function LocalPickerButton({
  label,
  mode,
  value,
  isInvalid,
  onChange,
}: LocalPickerButtonProps) {
  const { timezone } = useCourse();
  const { formatDate, formatLocalTime } = useFormat();
  const [pickerValue, setPickerValue] = useState<string | null>(null);
  const formatValue = mode === 'date' ? formatDate : formatLocalTime;
  const getLocalValue = mode === 'date' ? getLocalDate : getLocalTime;
  return (
    <>
      <SelectButton
        label={label}
        valueText={value ? formatValue(value) : undefined}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        isInvalid={isInvalid}
        onPress={() => setPickerValue(value ?? getLocalValue(Date.now(), timezone))}
      />
      {pickerValue !== null && (
        <LocalPicker
          title={label}
          mode={mode}
          value={pickerValue}
          onConfirm={(pickedValue) => {
            setPickerValue(null);
            onChange(pickedValue);
          }}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
