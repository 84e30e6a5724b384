import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { CorrectionReasonField } from '../../components/corrections/CorrectionReasonField';
import { DateField } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { UsageSection } from '../../components/machineLogs/UsageSection';
import { MachineField } from '../../components/machines/MachineField';
import { useCurrentUser } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useToday } from '../../hooks/common/useNow';
import { useForm } from '../../hooks/forms/useForm';
import { useMachineLogActions } from '../../hooks/machineLogs/useMachineLogActions';
import { useMachineLog } from '../../hooks/machineLogs/useMachineLogs';
import { useMachines } from '../../hooks/machines/useMachines';
import { useRejectedWriteReason } from '../../hooks/sync/useRejectedWrite';
import type { StackScreenProps } from '../../navigation/routes';
import type { MachineLogRead, MachineRead } from '../../types/api';
import { isCorrection } from '../../utils/corrections';
import {
  buildMachineLogFields,
  buildMachineLogFormValues,
  buildMachineLogSchema,
} from '../../utils/machines/machineLogForm';
import {
  formatMeterInput,
  getMachineStatus,
  MACHINE_STATUS_STYLES,
} from '../../utils/machines/machines';
import { indexById } from '../../utils/records';

function MachineWarning({ machine }: { machine: MachineRead }) {
  const { t } = useTranslation();
  const status = getMachineStatus(machine);
  if (status !== 'outOfService' && status !== 'serviceDue') return null;
  return (
    <Banner
      {...MACHINE_STATUS_STYLES[status]}
      title={t(`machines.statuses.${status}`)}
      message={t('machineLogs.statusWarning')}
    />
  );
}

interface MachineLogFormProps {
  log: MachineLogRead | undefined;
  machines: MachineRead[];
  machineId?: string;
  taskId?: string;
}

function MachineLogForm({ log, machines, machineId = '', taskId }: MachineLogFormProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const showToast = useToast();
  const today = useToday();
  const isReasonRequired = isCorrection(useCurrentUser(), log);
  const { createLog, updateLog } = useMachineLogActions();
  const initialReason = useRejectedWriteReason(log?.id);
  const machinesById = indexById(machines);
  const initialLog = useInitialValue(log);
  const form = useForm({
    initialValues: {
      ...buildMachineLogFormValues(log, { machine: machinesById.get(machineId), date: today }),
      reason: initialReason,
    },
    schema: buildMachineLogSchema(today, isReasonRequired),
    draftName: `machine-log:${log?.id ?? taskId ?? machineId}`,
    async onSubmit(values) {
      const fields = buildMachineLogFields(values);
      if (initialLog) await updateLog(initialLog, fields, values.reason.trim() || undefined);
      else await createLog(fields, taskId ?? null);
      showToast({ message: t('machineLogs.saved') });
    },
  });
  const machine = machinesById.get(form.values.machineId);

  function prefillMeterStart(selectedId: string | null): void {
    if (log || !selectedId || selectedId === machine?.id) return;
    void form.setFieldValue('meterStart', formatMeterInput(machinesById.get(selectedId)));
    void form.setFieldValue('isDurationConfirmed', false);
  }

  return (
    <FormScreen
      form={form}
      title={t(log ? 'machineLogs.edit' : 'machineLogs.new')}
      subtitle={log?.userName}
      submitLabel={t('machineLogs.save')}
    >
      <RejectionBanner recordId={log?.id} />
      <Card>
        <MachineField
          name="machineId"
          label={t('machines.machine')}
          hint={
            machine &&
            t('machineLogs.lastReading', { hours: formatQuantity('meterHours', machine.hourMeter) })
          }
          onChange={prefillMeterStart}
        />
        {machine && !log && <MachineWarning machine={machine} />}
      </Card>
      <UsageSection />
      <Card>
        {isReasonRequired && <CorrectionReasonField />}
        <DateField name="date" label={t('machineLogs.date')} />
        <TextField
          name="note"
          label={t('machineLogs.note')}
          placeholder={t('machineLogs.notePlaceholder')}
          multiline
          isOptional
        />
      </Card>
    </FormScreen>
  );
}

export function MachineLogFormScreen({ route }: StackScreenProps<'MachineLogForm'>) {
  const { t } = useTranslation();
  const { logId, ...defaults } = route.params ?? {};
  const logQuery = useMachineLog(logId);
  const machinesQuery = useMachines();
  if (logId && !logQuery.data)
    return <MissingRecordScreen title={t('machineLogs.edit')} query={logQuery} />;
  if (machinesQuery.status !== 'ready')
    return <MissingRecordScreen title={t('machineLogs.new')} query={machinesQuery} />;
  return <MachineLogForm {...defaults} log={logQuery.data} machines={machinesQuery.data} />;
}
