import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { useTheme } from '../../context/ThemeContext';
import type { DatePickerProps } from '../datePicker';

/** Android shows its own dialog. It is opened once, since reopening resets the selection. */
function AndroidDatePicker({
  mode,
  value,
  timeZone,
  is24Hour,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour,
      timeZoneName: timeZone,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDatePicker({ title, mode, value, timeZone, onConfirm, onCancel }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState(value);
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selection)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        timeZoneName={timeZone}
        locale={mode === 'date' ? i18n.language : undefined}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
