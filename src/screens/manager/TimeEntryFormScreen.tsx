import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/common/Chip';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { Row } from '../../components/common/Row';
import { CorrectionReasonField } from '../../components/corrections/CorrectionReasonField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ShiftTimesSection } from '../../components/timeEntries/ShiftTimesSection';
import { useCourse } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useToday } from '../../hooks/common/useNow';
import { useForm } from '../../hooks/forms/useForm';
import { useRejectedWriteReason } from '../../hooks/sync/useRejectedWrite';
import { useTimeEntry } from '../../hooks/timeEntries/useTimeEntries';
import { useTimeEntryActions } from '../../hooks/timeEntries/useTimeEntryActions';
import type { StackScreenProps } from '../../navigation/routes';
import type { TimeEntryRead } from '../../types/api';
import {
  buildCorrectionValues,
  buildTimeEntrySchema,
  type TimeEntryFormValues,
} from '../../utils/timeEntries/timeEntryForm';

const REASON_NAMES = ['forgotClockIn', 'forgotClockOut', 'phone'] as const;

function TimeEntryForm({
  entry,
  userId = null,
}: {
  entry?: TimeEntryRead;
  userId?: string | null;
}) {
  const { t } = useTranslation();
  const { timezone } = useCourse();
  const today = useToday();
  const showToast = useToast();
  const { addShift, correctEntry } = useTimeEntryActions();
  const originalEntry = useInitialValue(entry);
  const reason = useRejectedWriteReason(entry?.id);
  const form = useForm<TimeEntryFormValues>({
    initialValues: originalEntry
      ? { ...buildCorrectionValues(originalEntry, timezone), reason }
      : { userId, date: today, startTime: null, endTime: null, reason: '' },
    schema: buildTimeEntrySchema(timezone, originalEntry),
    draftName: `time-entry:${entry?.id ?? userId ?? 'new'}`,
    async onSubmit(values) {
      await (originalEntry ? correctEntry(originalEntry, values) : addShift(values));
      showToast({ message: t(entry ? 'timeEntries.form.corrected' : 'timeEntries.form.added') });
    },
  });
  return (
    <FormScreen
      form={form}
      title={t(entry ? 'timeEntries.form.editTitle' : 'timeEntries.form.addTitle')}
      subtitle={entry?.userName}
    >
      <RejectionBanner recordId={entry?.id} />
      <ShiftTimesSection entry={originalEntry} />
      <FormSection title={t('timeEntries.form.why')}>
        <Row isWrapping>
          {REASON_NAMES.map((name) => {
            const preset = t(`timeEntries.form.reasons.${name}`);
            return (
              <Chip
                key={name}
                label={preset}
                isSelected={form.values.reason === preset}
                onPress={() => form.setFieldValue('reason', preset)}
              />
            );
          })}
        </Row>
        <CorrectionReasonField />
      </FormSection>
    </FormScreen>
  );
}

export function TimeEntryFormScreen({ route }: StackScreenProps<'TimeEntryForm'>) {
  const { entryId, userId } = route.params ?? {};
  const { t } = useTranslation();
  const query = useTimeEntry(entryId);
  if (entryId && !query.data)
    return <MissingRecordScreen title={t('timeEntries.form.editTitle')} query={query} />;
  return <TimeEntryForm key={entryId} entry={query.data} userId={userId} />;
}
