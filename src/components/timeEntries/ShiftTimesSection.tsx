import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useUsers } from '../../hooks/users/useUsers';
import type { TimeEntryRead, UserRead } from '../../types/api';
import { countMinutesBetween } from '../../utils/dates';
import {
  canStayOpen,
  endsOnNextDay,
  parseShiftTimes,
  type TimeEntryFormValues,
} from '../../utils/timeEntries/timeEntryForm';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { DateField, TimeField } from '../forms/DateTimeField';
import { FieldRow } from '../forms/FieldFrame';
import { FormSection } from '../forms/FormSection';
import { UserField } from '../users/UserField';

/** Fills the times that are still empty from the person's working hours. */
function UsualHoursButton({ user }: { user: UserRead }) {
  const { t } = useTranslation();
  const { formatLocalTime } = useFormat();
  const { values, setValues } = useFormikContext<TimeEntryFormValues>();
  const hours = { start: formatLocalTime(user.shiftStart), end: formatLocalTime(user.shiftEnd) };
  return (
    <Button
      label={t(
        values.startTime ? 'timeEntries.form.usualEnd' : 'timeEntries.form.usualHours',
        hours,
      )}
      icon="clock-check-outline"
      variant="outline"
      isCompact
      onPress={() =>
        setValues({
          ...values,
          startTime: values.startTime ?? user.shiftStart,
          endTime: user.shiftEnd,
        })
      }
    />
  );
}

function ShiftTotal({ entry }: { entry: TimeEntryRead | undefined }) {
  const { t } = useTranslation();
  const { timezone } = useCourse();
  const { formatDuration } = useFormat();
  const { values } = useFormikContext<TimeEntryFormValues>();
  const { clockIn, clockOut } = parseShiftTimes(values, timezone, entry);
  if (!clockIn || !clockOut) return null;

  const minutes = Math.max(countMinutesBetween(clockIn, clockOut), 0);
  const title = t('timeEntries.form.total', { duration: formatDuration(minutes) });
  if (endsOnNextDay(values)) {
    return (
      <Banner
        tone="warning"
        icon="weather-night"
        title={title}
        message={t('timeEntries.form.endsNextDay')}
      />
    );
  }
  const previousMinutes = entry?.minutes ?? minutes;
  const message =
    previousMinutes === minutes
      ? undefined
      : t('timeEntries.form.previousTotal', { duration: formatDuration(previousMinutes) });
  return <Banner tone="success" icon="timer-outline" title={title} message={message} />;
}

/** entry is the one being corrected, whose person cannot change. */
export function ShiftTimesSection({ entry }: { entry: TimeEntryRead | undefined }) {
  const { t } = useTranslation();
  const { values } = useFormikContext<TimeEntryFormValues>();
  const { timezone } = useCourse();
  const user = useUsers().data.find(({ id }) => id === values.userId);
  return (
    <FormSection title={t('timeEntries.title')}>
      {!entry && <UserField name="userId" label={t('timeEntries.form.person')} />}
      <DateField name="date" label={t('timeEntries.form.date')} />
      <FieldRow>
        <TimeField name="startTime" label={t('timeEntries.clockIn')} />
        <TimeField
          name="endTime"
          label={t('timeEntries.clockOut')}
          isOptional={canStayOpen(values, timezone, entry)}
        />
      </FieldRow>
      {user && !values.endTime && <UsualHoursButton user={user} />}
      <ShiftTotal entry={entry} />
    </FormSection>
  );
}
