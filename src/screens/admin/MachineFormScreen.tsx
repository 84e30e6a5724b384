import { useTranslation } from 'react-i18next';

import { RejectionBanner } from '../../components/common/RejectionBanner';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { PickerField } from '../../components/forms/PickerField';
import { NumberField, TextField } from '../../components/forms/TextField';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { useToast } from '../../context/ToastContext';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useForm } from '../../hooks/forms/useForm';
import { useMachineActions } from '../../hooks/machines/useMachineActions';
import { useMachine } from '../../hooks/machines/useMachines';
import type { StackScreenProps } from '../../navigation/routes';
import type { MachineRead } from '../../types/api';
import {
  buildMachineFields,
  buildMachineFormValues,
  MACHINE_SCHEMA,
} from '../../utils/machines/machineForm';
import { buildMachineCategoryOptions } from '../../utils/machines/machines';
import { pickChangedFields } from '../../utils/records';

function MachineForm({ machine }: { machine: MachineRead | undefined }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { createMachine, updateMachine } = useMachineActions();
  const initialValues = useInitialValue(buildMachineFormValues(machine));
  const form = useForm({
    initialValues,
    schema: MACHINE_SCHEMA,
    draftName: machine ? undefined : 'machine',
    async onSubmit(values) {
      const fields = buildMachineFields(values);
      if (machine)
        await updateMachine(machine, pickChangedFields(buildMachineFields(initialValues), fields));
      else await createMachine(fields);
      showToast({ message: t('machines.saved') });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(machine ? 'machines.edit' : 'machines.new')}
      subtitle={machine?.name}
      submitLabel={t('machines.form.save')}
    >
      <RejectionBanner recordId={machine?.id} />
      <FormSection title={t('machines.machine')}>
        <TextField name="name" label={t('machines.form.name')} hint={t('machines.form.nameHint')} />
        <PickerField
          name="category"
          label={t('machines.form.category')}
          options={buildMachineCategoryOptions()}
        />
        <NumberField
          name="hourMeter"
          label={t('machines.hourMeter')}
          hint={t(machine ? 'machines.form.meterEditHint' : 'machines.form.meterHint')}
          unit="h"
          isOptional
        />
      </FormSection>
      <FormSection title={t('machines.form.service')}>
        <NumberField
          name="serviceIntervalHours"
          label={t('machines.form.interval')}
          hint={t('machines.form.intervalHint')}
          unit="h"
          isOptional
        />
        {!machine && (
          <NumberField
            name="lastServiceMeter"
            label={t('machines.form.lastService')}
            hint={t('machines.form.lastServiceHint')}
            unit="h"
            isOptional
          />
        )}
      </FormSection>
    </FormScreen>
  );
}

export function MachineFormScreen({ route }: StackScreenProps<'MachineForm'>) {
  const { t } = useTranslation();
  const machineId = route.params?.machineId;
  const query = useMachine(machineId);
  if (machineId && !query.data)
    return <MissingRecordScreen title={t('machines.edit')} query={query} />;
  return <MachineForm machine={query.data} />;
}
