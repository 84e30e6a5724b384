import { useTranslation } from 'react-i18next';
import { lazy } from 'yup';

import { MultiAreaField } from '../../components/areas/AreaField';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { RowGroup } from '../../components/common/RowGroup';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { PickerField } from '../../components/forms/PickerField';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { BatchEntryRow } from '../../components/measurements/BatchEntryRow';
import { BatchSummary } from '../../components/measurements/BatchSummary';
import { useToast } from '../../context/ToastContext';
import { useAreas } from '../../hooks/areas/useAreas';
import { useForm } from '../../hooks/forms/useForm';
import { useInputSequence } from '../../hooks/forms/useInputSequence';
import {
  listBatchItems,
  useMeasurementActions,
} from '../../hooks/measurements/useMeasurementActions';
import { useMeasurementFormat } from '../../hooks/measurements/useMeasurementFormat';
import { useMeasurementTarget } from '../../hooks/measurements/useMeasurementTargets';
import { useMeasurementTypeOptions } from '../../hooks/measurements/useMeasurementTypeOptions';
import { useRejectedWrite } from '../../hooks/sync/useRejectedWrite';
import type { StackScreenProps } from '../../navigation/routes';
import type { QueuedWrite } from '../../sync/writes';
import type { AreaRead } from '../../types/api';
import {
  buildBatchFormValues,
  buildBatchSchema,
  listBatchAreas,
  listBatchMeasurements,
  listDefaultAreaIds,
  type BatchFormValues,
} from '../../utils/measurements/measurementBatchForm';

interface BatchFormProps {
  areas: AreaRead[];
  initialValues: BatchFormValues;
  draftName: string;
  rejectedWrite: QueuedWrite | undefined;
}

function BatchForm({ areas, initialValues, draftName, rejectedWrite }: BatchFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const typeOptions = useMeasurementTypeOptions();
  const { getScale } = useMeasurementFormat();
  const { createBatch } = useMeasurementActions();
  const form = useForm({
    initialValues,
    schema: lazy((values: BatchFormValues) => buildBatchSchema(values, getScale(values.type))),
    draftName,
    async onSubmit(values) {
      const measurements = listBatchMeasurements(values, getScale(values.type));
      await createBatch(values.type, measurements, rejectedWrite);
      showToast({ message: t('measurementBatches.saved', { count: measurements.length }) });
    },
  });
  const scale = getScale(form.values.type);
  const target = useMeasurementTarget(scale.type);
  const batchAreas = listBatchAreas(form.values, areas);
  const measuredValues = listBatchMeasurements(form.values, scale).map(({ value }) => value);

  const { scrollRef, hasStarted, hasNextInput, registerInput, handleFocus, focusNextInput } =
    useInputSequence(batchAreas.map(({ id }) => id));

  const progressText = t('measurementBatches.progress', {
    done: measuredValues.length,
    total: batchAreas.length,
  });
  return (
    <FormScreen
      form={form}
      scrollRef={scrollRef}
      title={t('measurementBatches.title')}
      subtitle={batchAreas.length > 0 ? progressText : undefined}
      isSubmitDisabled={measuredValues.length === 0 && form.isValid}
      secondaryAction={
        hasNextInput && (
          <Button
            label={t(hasStarted ? 'measurementBatches.next' : 'measurementBatches.start')}
            icon="arrow-down"
            variant="accent"
            flex={3}
            onPress={focusNextInput}
          />
        )
      }
    >
      <RejectionBanner recordId={rejectedWrite?.recordId} />
      <Card>
        <FieldRow minFieldWidth={140}>
          <PickerField name="type" label={t('measurements.type')} options={typeOptions} />
          <MultiAreaField name="areaIds" label={t('measurementBatches.areas')} />
        </FieldRow>
        {batchAreas.length > 0 && (
          <BatchSummary
            type={scale.type}
            values={measuredValues}
            areaCount={batchAreas.length}
            target={target}
          />
        )}
      </Card>
      {batchAreas.length === 0 ? (
        <EmptyState
          icon="golf"
          title={t('measurementBatches.emptyTitle')}
          message={t('measurementBatches.emptyMessage')}
        />
      ) : (
        <RowGroup>
          {batchAreas.map((area) => (
            <BatchEntryRow
              key={area.id}
              inputRef={(input) => registerInput(area.id, input)}
              area={area}
              scale={scale}
              target={target}
              onFocus={() => handleFocus(area.id)}
              onSubmit={focusNextInput}
            />
          ))}
        </RowGroup>
      )}
    </FormScreen>
  );
}

export function MeasurementBatchScreen({ route }: StackScreenProps<'MeasurementBatch'>) {
  const { t } = useTranslation();
  const { getScale } = useMeasurementFormat();
  const query = useAreas();
  const rejectedWrite = useRejectedWrite(route.params?.writeId);
  if (query.status !== 'ready')
    return <MissingRecordScreen title={t('measurementBatches.title')} query={query} />;

  const rejectedItems = listBatchItems(rejectedWrite);
  const type = rejectedItems[0]?.type ?? route.params?.type ?? 'greenSpeedFt';
  const initialValues = rejectedWrite
    ? buildBatchFormValues(rejectedItems, getScale(type))
    : { type, areaIds: listDefaultAreaIds(query.data), entriesByAreaId: {} };
  return (
    <BatchForm
      areas={query.data}
      initialValues={initialValues}
      draftName={`measurement-batch:${route.params?.writeId ?? 'new'}`}
      rejectedWrite={rejectedWrite}
    />
  );
}
