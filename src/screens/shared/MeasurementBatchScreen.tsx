import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInputInstance } from 'react-native';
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
} from '../../utils/measurementBatchForm';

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

  const inputsByAreaId = useRef(new Map<string, TextInputInstance | null>());
  const [focusedAreaId, setFocusedAreaId] = useState<string | null>(null);
  // Before any input has had focus, findIndex gives -1, so the first area is next.
  const nextArea = batchAreas[batchAreas.findIndex(({ id }) => id === focusedAreaId) + 1];

  function focusNextArea(): void {
    if (nextArea) inputsByAreaId.current.get(nextArea.id)?.focus();
    else Keyboard.dismiss();
  }

  return (
    <FormScreen
      form={form}
      title={t('measurementBatches.title')}
      subtitle={t('measurementBatches.progress', {
        done: measuredValues.length,
        total: batchAreas.length,
      })}
      isSubmitDisabled={measuredValues.length === 0 && form.isValid}
      secondaryAction={
        nextArea && (
          <Button
            label={t(focusedAreaId ? 'measurementBatches.next' : 'measurementBatches.start')}
            icon="arrow-down"
            variant="accent"
            flex={3}
            onPress={focusNextArea}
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
              inputRef={(input) => void inputsByAreaId.current.set(area.id, input)}
              area={area}
              scale={scale}
              target={target}
              onFocus={() => setFocusedAreaId(area.id)}
              onSubmit={focusNextArea}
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
