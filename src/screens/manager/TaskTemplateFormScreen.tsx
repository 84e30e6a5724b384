import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { CheckboxField } from '../../components/forms/CheckboxField';
import { FormScreen } from '../../components/forms/FormScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TaskTemplateFields } from '../../components/taskTemplates/TaskTemplateFields';
import { useToast } from '../../context/ToastContext';
import { useAreas } from '../../hooks/areas/useAreas';
import { useFormat } from '../../hooks/common/useFormat';
import { useForm } from '../../hooks/forms/useForm';
import { combineQueryStates } from '../../hooks/sync/queryState';
import { useTaskTemplateActions } from '../../hooks/taskTemplates/useTaskTemplateActions';
import { useTaskTemplates } from '../../hooks/taskTemplates/useTaskTemplates';
import type { StackScreenProps } from '../../navigation/routes';
import type { AreaRead, TaskTemplateRead } from '../../types/api';
import { pickChangedFields } from '../../utils/records';
import {
  buildTemplateFormValues,
  buildTemplateSchema,
  parseTemplateFormValues,
  type TemplateFormValues,
} from '../../utils/tasks/taskTemplateForm';
import { DEFAULT_TEMPLATE_FIELDS } from '../../utils/tasks/taskTemplates';

interface TaskTemplateFormProps {
  title: string;
  template: TaskTemplateRead | undefined;
  otherTemplates: TaskTemplateRead[];
  areas: AreaRead[];
}

function TaskTemplateForm({ title, template, otherTemplates, areas }: TaskTemplateFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { createTemplate, updateTemplate } = useTaskTemplateActions();
  const showToast = useToast();
  const form = useForm({
    initialValues: buildTemplateFormValues(template ?? DEFAULT_TEMPLATE_FIELDS, areas, format),
    schema: buildTemplateSchema(otherTemplates, format),
    draftName: `task-template:${template?.id ?? 'new'}`,
    onSubmit: saveTemplate,
  });

  async function saveTemplate(values: TemplateFormValues): Promise<void> {
    const fields = parseTemplateFormValues(values, areas, format);
    // Compared with the form's initial values, a translated name or a rounded limit is no change.
    const initialFields = parseTemplateFormValues(form.initialValues, areas, format);
    if (template) await updateTemplate(template, pickChangedFields(initialFields, fields));
    else await createTemplate(fields);
    showToast({ message: t('taskTemplates.saved') });
  }

  return (
    <FormScreen form={form} title={title}>
      <RejectionBanner recordId={template?.id} />
      <TaskTemplateFields isMowing={form.values.isMowing} />
      {template && (
        <Card>
          <CheckboxField
            name="active"
            label={t('taskTemplates.active')}
            hint={t('taskTemplates.activeHint')}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function TaskTemplateFormScreen({ route }: StackScreenProps<'TaskTemplateForm'>) {
  const { t } = useTranslation();
  const templateId = route.params?.templateId;
  const templates = useTaskTemplates();
  const areas = useAreas();
  const query = combineQueryStates(templates, areas);
  const title = t(templateId ? 'taskTemplates.edit' : 'taskTemplates.add');
  if (query.status !== 'ready') return <ScrollScreen title={title} query={query} />;
  return (
    <TaskTemplateForm
      title={title}
      template={templates.data.find(({ id }) => id === templateId)}
      otherTemplates={templates.data.filter(({ id }) => id !== templateId)}
      areas={areas.data}
    />
  );
}
