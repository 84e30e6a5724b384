import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { useUserWorkloadLabel } from '../../hooks/plans/useWorkloadLabel';
import { applyAssignees } from '../../utils/tasks/taskDefaults';
import {
  findSelectedTemplate,
  type TaskFormContext,
  type TaskFormValues,
} from '../../utils/tasks/taskForm';
import { FormSection } from '../forms/FormSection';
import { MachineField } from '../machines/MachineField';
import { MultiUserField } from '../users/UserField';

/** Who does the task, and the machine of each. */
export function TaskCrewSection({ context }: { context: TaskFormContext }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<TaskFormValues>();
  const { plan, data } = context;
  const describeUser = useUserWorkloadLabel(plan, data);
  const template = findSelectedTemplate(values, context);
  const crewSize = template?.crewSize ?? 1;

  function getMachineLabel(index: number): string {
    const name = data.users.find(({ id }) => id === values.assigneeIds[index])?.name;
    return values.assigneeIds.length > 1
      ? t('taskForm.machineFor', { name })
      : t('taskForm.machine');
  }

  return (
    <FormSection
      title={t('taskForm.crew')}
      detail={crewSize > 1 ? t('taskForm.usualCrew', { size: crewSize }) : undefined}
    >
      <MultiUserField
        name="assigneeIds"
        label={t('taskForm.people')}
        hint={values.assigneeIds.length > 1 ? t('taskForm.peopleHint') : undefined}
        describeUser={describeUser}
        onChange={(assigneeIds) => void setValues(applyAssignees(values, assigneeIds, context))}
      />
      {values.machineIds.map((_, index) => (
        <MachineField
          key={values.assigneeIds[index] ?? index}
          name={`machineIds.${index}`}
          label={getMachineLabel(index)}
          placeholder={t('taskForm.noMachine')}
          preferredCategory={template?.machineCategory ?? undefined}
          isOptional
        />
      ))}
    </FormSection>
  );
}
