import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { useNow } from '../../hooks/common/useNow';
import { spacing } from '../../theme/metrics';
import {
  endsOnNextDay,
  readReEntryHours,
  readTimeRange,
  type ApplicationContext,
  type ApplicationValues,
} from '../../utils/applications/formValues';
import { calculateRestrictionEnd } from '../../utils/applications/restrictions';
import { countMinutesBetween, getLocalDate, getLocalTime } from '../../utils/dates';
import { NoteBox } from '../common/NoteBox';
import { TextLink } from '../common/TextLink';
import { DateField, TimeField } from '../forms/DateTimeField';
import { FieldRow } from '../forms/FieldFrame';
import { FormSection } from '../forms/FormSection';

/** A form that was opened to mix the tank is saved after the work, when its end time is old. */
const STALE_END_MINUTES = 10;

export function TimeSection({ context }: { context: ApplicationContext }) {
  const { t } = useTranslation();
  const { formatShortDateTime, formatTime } = useFormat();
  const nowMs = useNow();
  const { values, errors, dirty, setFieldValue } = useFormikContext<ApplicationValues>();
  const { timezone, record } = context;
  const { endAt } = readTimeRange(values, timezone);
  const reEntryHours = readReEntryHours(values, context);
  const currentTime = getLocalTime(nowMs, timezone);
  const isToday = values.date === getLocalDate(nowMs, timezone);
  const isEndStale = !record && isToday && countMinutesBetween(endAt, nowMs) >= STALE_END_MINUTES;

  // An untouched form is left alone, or closing it would ask to discard a change.
  const shouldUpdateEnd = values.isEndAutomatic && dirty && isToday && values.endTime < currentTime;
  useEffect(() => {
    if (shouldUpdateEnd) void setFieldValue('endTime', currentTime);
  }, [shouldUpdateEnd, currentTime, setFieldValue]);

  return (
    <FormSection title={t('applications.form.timeTitle')}>
      <DateField name="date" label={t('applications.fields.date')} />
      <FieldRow>
        <TimeField name="startTime" label={t('applications.fields.start')} />
        <TimeField
          name="endTime"
          label={t('applications.fields.end')}
          hint={endsOnNextDay(values) ? t('applications.form.endsNextDay') : undefined}
          onChange={() => void setFieldValue('isEndAutomatic', false)}
        />
      </FieldRow>
      {isEndStale && (
        <TextLink
          label={t('applications.form.endNow', { time: formatTime(nowMs) })}
          onPress={() => void setFieldValue('endTime', currentTime)}
          style={styles.link}
        />
      )}
      {reEntryHours > 0 && !errors.endTime && (
        <NoteBox
          text={t('applications.form.closedUntil', {
            time: formatShortDateTime(calculateRestrictionEnd(endAt, reEntryHours)),
          })}
        />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.gap },
});
