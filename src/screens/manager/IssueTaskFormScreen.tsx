import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestrictionBanner } from '../../components/applications/RestrictionBanner';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { DateField, TimeField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { TextField } from '../../components/forms/TextField';
import { MissingIssueScreen } from '../../components/issues/MissingIssueScreen';
import { PhotoStrip } from '../../components/media/PhotoStrip';
import { DurationField } from '../../components/tasks/DurationPicker';
import { UserField } from '../../components/users/UserField';
import { useCourse } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useArea } from '../../hooks/areas/useAreas';
import { useToday } from '../../hooks/common/useNow';
import { useForm } from '../../hooks/forms/useForm';
import { useIssueActions } from '../../hooks/issues/useIssueActions';
import { useIssue } from '../../hooks/issues/useIssues';
import { useDayPlan } from '../../hooks/plans/useDayPlan';
import { usePlanningData } from '../../hooks/plans/usePlanningData';
import { useUserWorkloadLabel } from '../../hooks/plans/useWorkloadLabel';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import { NO_ITEMS } from '../../hooks/sync/useSyncedQuery';
import type { StackScreenProps } from '../../navigation/routes';
import type { IssueRead } from '../../types/api';
import { combineLocalTime } from '../../utils/dates';
import { getIssueTitle } from '../../utils/issues/issues';
import {
  buildIssueTaskSchema,
  buildIssueTaskValues,
  buildIssueTaskFields,
} from '../../utils/issues/issueTaskForm';

export function IssueTaskFormScreen({ route }: StackScreenProps<'IssueTaskForm'>) {
  const query = useIssue(route.params.issueId);
  return query.data ? <IssueTaskForm issue={query.data} /> : <MissingIssueScreen query={query} />;
}

function IssueTaskForm({ issue }: { issue: IssueRead }) {
  const { t } = useTranslation();
  const { timezone } = useCourse();
  const today = useToday();
  const showToast = useToast();
  const { convertIssue } = useIssueActions();
  const area = useArea(issue.areaId);
  const unsentWrite = useUnsentWrite(issue.id);
  const rejectedTask =
    unsentWrite?.route === 'POST /issues/{id}/task' ? unsentWrite.body : undefined;
  const [initialValues] = useState(() => buildIssueTaskValues(issue, timezone, rejectedTask));
  // The schema depends on the chosen day's plan, so that date is needed before the form exists.
  const [planDate, setPlanDate] = useState(initialValues.date);
  const plan = useDayPlan(planDate).data;
  const isPlanPublished = plan?.status === 'published';
  const describeUser = useUserWorkloadLabel(
    { date: planDate, tasks: plan?.tasks ?? NO_ITEMS },
    usePlanningData().data,
  );

  const form = useForm({
    initialValues,
    schema: buildIssueTaskSchema(today, isPlanPublished),
    draftName: `issue-task:${issue.id}`,
    async onSubmit(values) {
      await convertIssue(issue, buildIssueTaskFields(values, issue));
      showToast({ message: t('issues.task.added') });
    },
  });
  const { date, start } = form.values;
  if (date !== planDate) setPlanDate(date);

  return (
    <FormScreen
      form={form}
      title={t('issues.task.title')}
      subtitle={getIssueTitle(issue)}
      submitLabel={t('issues.task.submit')}
    >
      <RejectionBanner recordId={issue.id} />
      <RestrictionBanner areaId={issue.areaId} at={combineLocalTime(date, start, timezone)} />
      <FormSection title={t('issues.task.when')}>
        <UserField
          name="assigneeId"
          label={t('issues.task.assignee')}
          placeholder={isPlanPublished ? undefined : t('issues.detail.unassigned')}
          hint={t(isPlanPublished ? 'issues.task.publishedHint' : 'issues.task.draftHint')}
          isOptional={!isPlanPublished}
          describeUser={describeUser}
        />
        <FieldRow minFieldWidth={140}>
          <DateField name="date" label={t('issues.task.date')} />
          <TimeField name="start" label={t('issues.task.start')} />
        </FieldRow>
        <DurationField name="durationMin" label={t('issues.task.duration')} />
      </FormSection>
      <FormSection title={t('issues.task.what')} detail={area?.name}>
        <TextField name="type" label={t('issues.task.type')} />
        <TextField name="notes" label={t('common.notes')} isOptional multiline />
        <PhotoStrip photoKeys={issue.photoKeys} />
      </FormSection>
    </FormScreen>
  );
}
