/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  /** The IANA zone in which the user reads and picks value. */
  timeZone: string;
  is24Hour: boolean;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
