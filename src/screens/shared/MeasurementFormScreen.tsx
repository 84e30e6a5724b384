import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lazy } from 'yup';

import { AreaField } from '../../components/areas/AreaField';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { CorrectionReasonField } from '../../components/corrections/CorrectionReasonField';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { MeasurementField } from '../../components/measurements/MeasurementField';
import { MeasurementTypeTiles } from '../../components/measurements/MeasurementTypeTiles';
import { TargetGauge } from '../../components/measurements/TargetGauge';
import { useCurrentUser } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useForm } from '../../hooks/forms/useForm';
import { useMeasurementActions } from '../../hooks/measurements/useMeasurementActions';
import { useMeasurementFormat } from '../../hooks/measurements/useMeasurementFormat';
import { useMeasurement } from '../../hooks/measurements/useMeasurements';
import { useMeasurementTarget } from '../../hooks/measurements/useMeasurementTargets';
import { useRejectedWriteReason } from '../../hooks/sync/useRejectedWrite';
import type { StackScreenProps } from '../../navigation/routes';
import type { MeasurementRead, MeasurementType } from '../../types/api';
import { isCorrection } from '../../utils/corrections';
import {
  buildMeasurementSchema,
  type MeasurementFormValues,
} from '../../utils/measurements/measurementForms';
import {
  buildInput,
  parseInputValue,
  requireInputValue,
} from '../../utils/measurements/measurementInput';

interface MeasurementFormProps {
  measurement: MeasurementRead | undefined;
  initialType: MeasurementType;
  onStartBatch: (type: MeasurementType) => void;
}

function MeasurementForm({ measurement, initialType, onStartBatch }: MeasurementFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isReasonRequired = isCorrection(useCurrentUser(), measurement);
  const { getScale } = useMeasurementFormat();
  const { createMeasurement, updateMeasurement } = useMeasurementActions();
  const initialReason = useRejectedWriteReason(measurement?.id);
  const [openedAt] = useState(() => new Date().toISOString());
  const initialMeasurement = useInitialValue(measurement);
  const form = useForm<MeasurementFormValues>({
    initialValues: {
      type: initialType,
      areaId: measurement?.areaId ?? '',
      input: buildInput(measurement?.value, getScale(initialType)),
      takenAt: measurement?.takenAt ?? openedAt,
      reason: initialReason,
    },
    schema: lazy(({ type }: MeasurementFormValues) =>
      buildMeasurementSchema(getScale(type), isReasonRequired),
    ),
    draftName: `measurement:${measurement?.id ?? 'new'}`,
    async onSubmit({ input, reason, ...values }) {
      const fields = { ...values, value: requireInputValue(input, getScale(values.type)) };
      if (initialMeasurement)
        await updateMeasurement(initialMeasurement, fields, reason.trim() || undefined);
      else await createMeasurement(fields);
      showToast({ message: t('measurements.saved') });
    },
  });
  const scale = getScale(form.values.type);
  const target = useMeasurementTarget(scale.type);

  return (
    <FormScreen
      form={form}
      title={t(measurement ? 'measurements.edit' : 'measurements.title')}
      subtitle={measurement?.userName}
      submitLabel={t('measurements.save')}
    >
      <RejectionBanner recordId={measurement?.id} />
      {!measurement && (
        <Banner
          tone="success"
          icon="format-list-numbered"
          title={t('measurementBatches.invitation')}
          onPress={() => onStartBatch(scale.type)}
        />
      )}
      <MeasurementTypeTiles />
      <Card>
        <AreaField name="areaId" label={t('measurements.area')} />
        <MeasurementField name="input" label={t('measurements.reading')} scale={scale} />
        {target && (
          <TargetGauge value={parseInputValue(form.values.input, scale)} target={target} />
        )}
      </Card>
      <Card>
        {isReasonRequired && <CorrectionReasonField />}
        <DateTimeField name="takenAt" label={t('measurements.takenAt')} />
      </Card>
    </FormScreen>
  );
}

export function MeasurementFormScreen({ route, navigation }: StackScreenProps<'MeasurementForm'>) {
  const { t } = useTranslation();
  const { measurementId, type = 'greenSpeedFt' } = route.params ?? {};
  const query = useMeasurement(measurementId);
  if (measurementId && !query.data)
    return <MissingRecordScreen title={t('measurements.edit')} query={query} />;
  return (
    <MeasurementForm
      measurement={query.data}
      initialType={query.data?.type ?? type}
      onStartBatch={(batchType) => navigation.replace('MeasurementBatch', { type: batchType })}
    />
  );
}
