import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { buildMachineCategoryOptions } from '../../utils/machines/machines';
import { AreaField } from '../areas/AreaField';
import { CheckboxField } from '../forms/CheckboxField';
import { FormSection } from '../forms/FormSection';
import { PickerField } from '../forms/PickerField';
import { NumberField, TextField } from '../forms/TextField';
import { DurationField } from '../tasks/DurationPicker';
import { TaskIconField } from './TaskIconField';

export function TaskTemplateFields({ isMowing }: { isMowing: boolean }) {
  const { t } = useTranslation();
  const { getUnit } = useFormat();

  return (
    <>
      <FormSection title={t('taskForm.job')}>
        <TextField name="name" label={t('taskTemplates.name')} />
        <TaskIconField name="icon" label={t('taskTemplates.icon')} />
        <AreaField
          name="areaId"
          label={t('taskForm.area')}
          placeholder={t('taskForm.noArea')}
          isOptional
        />
        <DurationField name="durationMin" label={t('taskForm.duration')} />
        <CheckboxField
          name="isMowing"
          label={t('taskTemplates.isMowing')}
          hint={t('taskTemplates.isMowingHint')}
        />
        {isMowing && (
          <NumberField
            name="cutHeight"
            label={t('mowing.height')}
            unit={getUnit('height').symbol}
            isOptional
          />
        )}
      </FormSection>
      <FormSection title={t('taskForm.crew')}>
        <NumberField
          name="crewSize"
          label={t('taskTemplates.crewSize')}
          keyboardType="number-pad"
        />
        <PickerField
          name="machineCategory"
          label={t('taskTemplates.machineCategory')}
          options={buildMachineCategoryOptions()}
          placeholder={t('taskForm.noMachine')}
          isOptional
        />
        <CheckboxField name="requiresCertificate" label={t('taskTemplates.requiresCertificate')} />
      </FormSection>
      <FormSection title={t('taskTemplates.schedule')}>
        <NumberField
          name="intervalDays"
          label={t('taskTemplates.interval')}
          hint={t('taskTemplates.intervalHint')}
          unit={t('taskTemplates.daysUnit')}
          keyboardType="number-pad"
          isOptional
        />
        <CheckboxField
          name="beforePlay"
          label={t('taskTemplates.beforePlay')}
          hint={t('taskTemplates.beforePlayHint')}
        />
      </FormSection>
      <FormSection title={t('taskTemplates.weatherLimits')}>
        <NumberField
          name="maxRain"
          label={t('taskTemplates.maxRain')}
          unit={getUnit('rainfall').symbol}
          isOptional
        />
        <NumberField
          name="maxWind"
          label={t('taskTemplates.maxWind')}
          unit={getUnit('speed').symbol}
          isOptional
        />
        <CheckboxField name="avoidFrost" label={t('taskTemplates.avoidFrost')} />
      </FormSection>
    </>
  );
}
