import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useAbsenceActions } from '../../hooks/absences/useAbsenceActions';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useToday } from '../../hooks/common/useNow';
import { useForm } from '../../hooks/forms/useForm';
import { useEditablePlans } from '../../hooks/plans/useEditablePlans';
import { usePlanRevision } from '../../hooks/plans/usePlanRevision';
import type { AbsenceRead } from '../../types/api';
import {
  ABSENCE_SCHEMA,
  buildReassignmentEdit,
  listReassignments,
  type AbsenceFormValues,
} from '../../utils/plans/absenceForm';
import type { PlanningData } from '../../utils/plans/daySchedule';
import { getPlanState } from '../../utils/plans/stagedUpdates';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { QueryBoundary } from '../common/QueryBoundary';
import { RejectionBanner } from '../common/RejectionBanner';
import { DateField } from '../forms/DateTimeField';
import { FieldRow } from '../forms/FieldFrame';
import { FormScreen } from '../forms/FormScreen';
import { FormSection } from '../forms/FormSection';
import { UserField } from '../users/UserField';
import { ReassignmentCard } from './ReassignmentCard';

const MIN_DATE_FIELD_WIDTH = 140;

interface AbsenceFormProps {
  absence: AbsenceRead | undefined;
  /** The first and last day of a new absence. */
  date: string;
  data: PlanningData;
}

export function AbsenceForm({ absence, date, data }: AbsenceFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { createAbsence, updateAbsence, deleteAbsence } = useAbsenceActions();
  const revisePlans = usePlanRevision();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const originalAbsence = useInitialValue(absence);
  const form = useForm<AbsenceFormValues>({
    initialValues: {
      userId: null,
      startDate: date,
      endDate: date,
      ...absence,
      assigneeIdsByTaskId: {},
    },
    schema: ABSENCE_SCHEMA,
    draftName: `absence:${absence?.id ?? date}`,
    onSubmit: saveAbsence,
  });
  const { values } = form;
  const plans = useEditablePlans(values.startDate > today ? values.startDate : today);
  const reassignments = listReassignments(values, plans.data, data);
  const planStates = reassignments.map(({ plan }) => getPlanState(plan));

  async function saveAbsence({ userId, startDate, endDate }: AbsenceFormValues): Promise<void> {
    if (originalAbsence) await updateAbsence(originalAbsence, { startDate, endDate });
    else if (userId) await createAbsence({ id: randomUUID(), userId, startDate, endDate });
    await revisePlans(reassignments.map(buildReassignmentEdit), t('absences.saved'));
  }

  function extendEndDate(startDate: string): void {
    if (startDate > values.endDate) void form.setFieldValue('endDate', startDate);
  }

  return (
    <FormScreen
      form={form}
      title={t(absence ? 'absences.edit' : 'absences.mark')}
      subtitle={data.users.find(({ id }) => id === absence?.userId)?.name}
      submitLabel={
        planStates.some((state) => state !== 'draft') ? t('absences.saveAndNotify') : undefined
      }
      isSubmitDisabled={plans.status === 'loading'}
      headerAction={
        absence && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('absences.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
    >
      <RejectionBanner recordId={absence?.id} />
      <FormSection title={t('absences.section')}>
        {!absence && <UserField name="userId" label={t('absences.person')} />}
        <FieldRow minFieldWidth={MIN_DATE_FIELD_WIDTH}>
          <DateField name="startDate" label={t('absences.firstDay')} onChange={extendEndDate} />
          <DateField name="endDate" label={t('absences.lastDay')} />
        </FieldRow>
      </FormSection>
      {values.userId !== null && (
        <QueryBoundary query={plans}>
          {reassignments.length === 0 && (
            <Banner tone="success" icon="check-circle-outline" title={t('absences.noTasks')} />
          )}
        </QueryBoundary>
      )}
      {reassignments.map((reassignment) => (
        <ReassignmentCard key={reassignment.plan.date} reassignment={reassignment} data={data} />
      ))}
      {planStates.includes('changed') && (
        <AppText variant="secondary">{t('plans.includesStaged')}</AppText>
      )}
      {absence && (
        <ConfirmSheet
          isOpen={isConfirmingDeletion}
          title={t('absences.deleteTitle')}
          message={t('absences.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() =>
            deleteAbsence(absence).then(
              () => showToast({ message: t('absences.deleted') }),
              showError,
            )
          }
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
}
