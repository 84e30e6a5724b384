import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useFormat } from '../../hooks/common/useFormat';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useForm } from '../../hooks/forms/useForm';
import { useEarlierPlans } from '../../hooks/plans/useEarlierPlans';
import { usePlanActions } from '../../hooks/plans/usePlanActions';
import type { PlanUpdate } from '../../types/api';
import type { PlanningData } from '../../utils/plans/daySchedule';
import type { NewTask } from '../../utils/plans/planUpdates';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import { getBlockedReasonLabel } from '../../utils/tasks/blockedReasons';
import { findFormLastCut } from '../../utils/tasks/taskDefaults';
import {
  buildTaskFormUpdate,
  buildTaskFormValues,
  buildTaskSchema,
  findSelectedTemplate,
} from '../../utils/tasks/taskForm';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { TimeField } from '../forms/DateTimeField';
import { FormScreen } from '../forms/FormScreen';
import { FormSection } from '../forms/FormSection';
import { TextField } from '../forms/TextField';
import { DurationField } from './DurationPicker';
import { MowingSection } from './MowingSection';
import { TaskCrewSection } from './TaskCrewSection';
import { TaskJobSection } from './TaskJobSection';
import { TaskStatusBadge } from './TaskStatusBadge';
import { TaskWarnings } from './TaskWarnings';

interface TaskFormProps {
  /** Saving a 'suggestion' accepts it. */
  mode: 'add' | 'edit' | 'suggestion';
  plan: EditablePlan;
  initialTask: NewTask;
  suggestionReason?: string;
  draftName?: string;
  data: PlanningData;
}

export function TaskForm({
  mode,
  plan,
  initialTask,
  suggestionReason,
  draftName,
  data,
}: TaskFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { editPlans } = usePlanActions();
  const showToast = useToast();
  const showError = useErrorToast();
  const task = useInitialValue(initialTask);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const context = { plan, task, data, format, earlierDays: useEarlierPlans(plan.date) };
  const isPublished = plan.status === 'published';
  const publishedTask = isPublished && plan.savedPlan?.tasks.find(({ id }) => id === task.id);

  async function saveUpdate(update: PlanUpdate, message: string): Promise<void> {
    await editPlans([{ plan, update }]);
    // A staged change has its own banner in the editor.
    if (!isPublished) showToast({ message });
  }

  const form = useForm({
    initialValues: buildTaskFormValues(context),
    schema: buildTaskSchema(plan.status, format),
    draftName,
    onSubmit: (values) =>
      saveUpdate(
        buildTaskFormUpdate(values, context),
        t('taskForm.saved', { count: values.machineIds.length }),
      ),
  });
  const { values } = form;
  const isMowing = findSelectedTemplate(values, context)?.isMowing || values.cutDirection !== null;

  return (
    <FormScreen
      form={form}
      title={t(`taskForm.titles.${mode}`)}
      subtitle={format.formatDate(plan.date, 'long')}
      submitLabel={t(`taskForm.submit.${mode}`)}
      headerAction={
        mode === 'edit' && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('taskForm.remove')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )
      }
    >
      {suggestionReason ? (
        <Banner tone="suggestion" icon="creation" title={suggestionReason} />
      ) : null}
      {publishedTask && (
        <RowGroup>
          <ListRow
            title={t('taskForm.progress')}
            subtitle={getBlockedReasonLabel(publishedTask.blockedReason ?? '')}
            badges={<TaskStatusBadge status={publishedTask.status} />}
            onPress={() => navigation.navigate('TaskDetail', { taskId: task.id, date: plan.date })}
          />
        </RowGroup>
      )}
      <TaskJobSection context={context} />
      <TaskCrewSection context={context} />
      <TaskWarnings context={context} />
      <FormSection title={t('taskForm.time')}>
        <TimeField name="start" label={t('taskForm.start')} />
        <DurationField name="durationMin" label={t('taskForm.duration')} />
      </FormSection>
      {isMowing && (
        <MowingSection direction={values.cutDirection} lastCut={findFormLastCut(values, context)} />
      )}
      <FormSection title={t('taskForm.instructions')}>
        <TextField name="notes" label={t('common.notes')} multiline isOptional />
      </FormSection>
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        title={t('taskForm.removeTitle')}
        message={t(`taskForm.removeMessages.${plan.status}`)}
        confirmLabel={t('common.remove')}
        isDestructive
        onConfirm={() =>
          saveUpdate({ removeTaskIds: [task.id] }, t('taskForm.removed')).catch(showError)
        }
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </FormScreen>
  );
}
