import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { applyArea, applyTemplate } from '../../utils/tasks/taskDefaults';
import {
  CUSTOM_TEMPLATE_ID,
  type TaskFormContext,
  type TaskFormValues,
} from '../../utils/tasks/taskForm';
import { getTaskTypeLabel, sortTemplates, TASK_APPEARANCES } from '../../utils/tasks/tasks';
import { MAX_LENGTHS } from '../../utils/validation';
import { AreaField } from '../areas/AreaField';
import type { Option } from '../common/OptionList';
import { FormSection } from '../forms/FormSection';
import { PickerField } from '../forms/PickerField';
import { TextField } from '../forms/TextField';

/** What the task is, and where. */
export function TaskJobSection({ context }: { context: TaskFormContext }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<TaskFormValues>();
  const templates = context.data.templates.filter(
    ({ id, active }) => active || id === values.templateId,
  );
  const options: Option<string>[] = [
    {
      value: CUSTOM_TEMPLATE_ID,
      label: t('taskForm.customType'),
      icon: 'pencil-outline',
      tone: 'neutral',
    },
    ...sortTemplates(templates).map((template) => ({
      value: template.id,
      label: getTaskTypeLabel(template.name),
      ...TASK_APPEARANCES[template.icon],
    })),
  ];

  return (
    <FormSection title={t('taskForm.job')}>
      <PickerField
        name="templateId"
        label={t('taskForm.type')}
        options={options}
        recentName="task-types"
        onChange={(templateId) => void setValues(applyTemplate(values, templateId, context))}
      />
      {values.templateId === CUSTOM_TEMPLATE_ID && (
        <TextField
          name="customType"
          label={t('taskForm.customName')}
          placeholder={t('taskForm.customPlaceholder')}
          maxLength={MAX_LENGTHS.name}
        />
      )}
      <AreaField
        name="areaId"
        label={t('taskForm.area')}
        placeholder={t('taskForm.noArea')}
        isOptional
        onChange={(areaId) => void setValues(applyArea(values, areaId, context))}
      />
    </FormSection>
  );
}
