import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { useFormField } from '../../hooks/forms/useFormField';
import { combineLocalTime, getLocalDate, getLocalTime } from '../../utils/dates';
import { IconButton } from '../common/IconButton';
import { FlexColumn, Row } from '../common/Row';
import { FieldFrame, FieldRow, type FieldProps } from './FieldFrame';
import { LocalPickerButton } from './LocalPicker';

interface LocalFieldProps extends FieldProps {
  onChange?: (value: string) => void;
}

function LocalValueField({
  name,
  mode,
  onChange,
  ...frameProps
}: LocalFieldProps & { mode: 'date' | 'time' }) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<string | null>(name);
  const { label, isOptional } = frameProps;
  return (
    <FieldFrame {...frameProps} error={error}>
      <Row gap={0}>
        <FlexColumn>
          <LocalPickerButton
            label={label}
            mode={mode}
            value={value}
            isInvalid={Boolean(error)}
            onChange={(pickedValue) => {
              setValue(pickedValue);
              onChange?.(pickedValue);
            }}
          />
        </FlexColumn>
        {isOptional && value !== null && (
          <IconButton
            icon="close"
            label={t('form.clearField', { label })}
            color="textSecondary"
            onPress={() => setValue(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

/** Holds a local date or null. */
export function DateField(props: LocalFieldProps) {
  return <LocalValueField {...props} mode="date" />;
}

/** Holds a local time or null. */
export function TimeField(props: LocalFieldProps) {
  return <LocalValueField {...props} mode="time" />;
}

/** Holds an ISO timestamp or null. Android has no combined picker, so it shows two buttons. */
export function DateTimeField({ name, ...frameProps }: FieldProps) {
  const { t } = useTranslation();
  const { timezone } = useCourse();
  const { value, error, setValue } = useFormField<string | null>(name);
  const { label } = frameProps;
  return (
    <FieldFrame {...frameProps} error={error}>
      <FieldRow minFieldWidth={140}>
        <LocalPickerButton
          label={t('form.dateOf', { label })}
          mode="date"
          value={value && getLocalDate(value, timezone)}
          isInvalid={Boolean(error)}
          onChange={(date) =>
            setValue(combineLocalTime(date, getLocalTime(value ?? Date.now(), timezone), timezone))
          }
        />
        <LocalPickerButton
          label={t('form.timeOf', { label })}
          mode="time"
          value={value && getLocalTime(value, timezone)}
          isInvalid={Boolean(error)}
          onChange={(time) =>
            setValue(combineLocalTime(getLocalDate(value ?? Date.now(), timezone), time, timezone))
          }
        />
      </FieldRow>
    </FieldFrame>
  );
}
