import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { DateField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField, TextField } from '../../components/forms/TextField';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useForm } from '../../hooks/forms/useForm';
import { useMachine } from '../../hooks/machines/useMachines';
import { useMachineServiceActions } from '../../hooks/machines/useMachineServices';
import { useRejectedWrite } from '../../hooks/sync/useRejectedWrite';
import type { StackScreenProps } from '../../navigation/routes';
import type { MachineRead } from '../../types/api';
import { buildServiceSchema } from '../../utils/machines/machineForm';
import { formatMeterInput } from '../../utils/machines/machines';
import { formatInputNumber, parseDecimal, requireDecimal } from '../../utils/numbers';

function MachineServiceForm({ machine, writeId }: { machine: MachineRead; writeId?: string }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const showToast = useToast();
  const today = useToday();
  const { createService } = useMachineServiceActions(machine);
  const rejectedWrite = useRejectedWrite(writeId);
  const rejectedFields =
    rejectedWrite?.route === 'POST /machines/{id}/services' ? rejectedWrite.body : undefined;
  const form = useForm({
    initialValues: {
      date: rejectedFields?.date ?? today,
      hourMeter: rejectedFields
        ? formatInputNumber(rejectedFields.hourMeter)
        : formatMeterInput(machine),
      note: rejectedFields?.note ?? '',
    },
    schema: buildServiceSchema(today),
    draftName: `machine-service:${writeId ?? machine.id}`,
    async onSubmit({ date, hourMeter, note }) {
      await createService(
        { date, hourMeter: requireDecimal(hourMeter), note: note.trim() },
        rejectedWrite,
      );
      showToast({ message: t('machineServices.saved') });
    },
  });
  const serviceMeter = parseDecimal(form.values.hourMeter);

  return (
    <FormScreen
      form={form}
      title={t('machineServices.record')}
      subtitle={machine.name}
      submitLabel={t('machineServices.save')}
    >
      <RejectionBanner recordId={rejectedWrite?.recordId} />
      <Card>
        <FieldRow minFieldWidth={140}>
          <DateField name="date" label={t('machineServices.date')} />
          <NumberField name="hourMeter" label={t('machines.hourMeter')} unit="h" />
        </FieldRow>
        <TextField
          name="note"
          label={t('machineServices.note')}
          placeholder={t('machineServices.notePlaceholder')}
          multiline
          isOptional
        />
      </Card>
      {serviceMeter !== null && machine.serviceIntervalHours !== null && (
        <Banner
          tone="info"
          icon="wrench-clock-outline"
          title={t('machineServices.nextAt', {
            hours: formatQuantity('meterHours', serviceMeter + machine.serviceIntervalHours),
          })}
          message={t('machineServices.nextHint')}
        />
      )}
    </FormScreen>
  );
}

export function MachineServiceFormScreen({ route }: StackScreenProps<'MachineServiceForm'>) {
  const { t } = useTranslation();
  const query = useMachine(route.params.machineId);
  if (!query.data) return <MissingRecordScreen title={t('machineServices.record')} query={query} />;
  return <MachineServiceForm machine={query.data} writeId={route.params.writeId} />;
}
