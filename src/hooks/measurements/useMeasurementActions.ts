import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import {
  buildMeasurementBatchCreation,
  buildMeasurementCreation,
  buildMeasurementDeletion,
  buildMeasurementUpdate,
} from '../../services/measurements';
import { listChangedFields, saveCorrection } from '../../sync/corrections';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { QueuedWrite } from '../../sync/writes';
import type { MeasurementCreate, MeasurementRead, MeasurementType } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import type { MeasurementFields } from '../../utils/measurements/measurementForms';
import { pickChangedFields } from '../../utils/records';
import { useAreas } from '../areas/useAreas';
import { useWriteQueue } from '../sync/useQueuedWrites';
import { useMeasurementFormat } from './useMeasurementFormat';

interface MeasurementActions {
  createMeasurement: (fields: MeasurementFields) => Promise<void>;
  createBatch: (
    type: MeasurementType,
    measurements: MeasurementFields[],
    rejectedWrite?: QueuedWrite,
  ) => Promise<void>;
  updateMeasurement: (
    measurement: MeasurementRead,
    fields: MeasurementFields,
    reason?: string,
  ) => Promise<void>;
  deleteMeasurement: (measurement: MeasurementRead, reason?: string) => Promise<void>;
}

export function listBatchItems(write: QueuedWrite | undefined): MeasurementCreate[] {
  return write?.route === 'POST /measurement-batches' ? write.body.items : [];
}

export function useMeasurementActions(): MeasurementActions {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const areas = useAreas().data;
  const { formatMeasurement } = useMeasurementFormat();

  function summarizeMeasurement({ areaId, type, value }: MeasurementFields): string {
    return joinDetails(areas.find(({ id }) => id === areaId)?.name, formatMeasurement(type, value));
  }

  return {
    createMeasurement: (fields) =>
      queue.enqueueWrite(
        buildMeasurementCreation({ ...fields, id: randomUUID() }, summarizeMeasurement(fields)),
      ),
    createBatch(type, measurements, rejectedWrite) {
      const rejectedItems = listBatchItems(rejectedWrite);
      // Edits queued behind a rejected batch refer to its ids.
      const idsByAreaId = new Map(rejectedItems.map(({ areaId, id }) => [areaId, id]));
      const items = measurements.map((fields) => ({
        ...fields,
        id: idsByAreaId.get(fields.areaId) ?? randomUUID(),
      }));
      const summary = joinDetails(
        t(`measurements.types.${type}`),
        t('measurementBatches.count', { count: items.length }),
      );
      const write = buildMeasurementBatchCreation(randomUUID(), items, summary);
      if (!rejectedWrite) return queue.enqueueWrite(write);
      return saveCorrection(queue, rejectedWrite, write, (id) =>
        listChangedFields(rejectedItems, items, id),
      );
    },
    updateMeasurement(measurement, fields, reason) {
      const changes = { ...pickChangedFields(measurement, fields), reason };
      return saveRecordEdit(
        queue,
        buildMeasurementUpdate(measurement.id, changes, summarizeMeasurement(fields)),
      );
    },
    deleteMeasurement: (measurement, reason) =>
      saveRecordEdit(
        queue,
        buildMeasurementDeletion(measurement.id, reason, summarizeMeasurement(measurement)),
      ),
  };
}
