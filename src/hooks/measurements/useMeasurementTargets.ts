import { useTranslation } from 'react-i18next';

import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import {
  buildTargetDeletion,
  buildTargetUpdate,
  fetchMeasurementTargets,
} from '../../services/measurements';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { QueuedWrite } from '../../sync/writes';
import type { MeasurementTargetRead, MeasurementType } from '../../types/api';
import { MEASUREMENT_TYPES } from '../../utils/measurements/measurements';
import { useWriteQueue } from '../sync/useQueuedWrites';
import {
  NO_ITEMS,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';

function applyTargetWrite(
  targets: MeasurementTargetRead[],
  write: QueuedWrite,
): MeasurementTargetRead[] {
  // A target's recordId is its measurement type.
  const type = MEASUREMENT_TYPES.find((candidate) => candidate === write.recordId);
  if (!type) return targets;
  const otherTargets = targets.filter((target) => target.type !== type);
  return write.route === 'PUT /measurement-targets/{type}'
    ? [...otherTargets, { type, ...write.body }]
    : otherTargets;
}

export function buildMeasurementTargetsQuery(
  api: ApiClient,
): QueryDefinition<MeasurementTargetRead[]> {
  return { queryKey: ['measurement-targets'], queryFn: () => fetchMeasurementTargets(api) };
}

/** Returns the course's target bands: at most one per measurement type. */
export function useMeasurementTargets(): SyncedQuery<MeasurementTargetRead[]> {
  const api = useApi();
  return useSyncedQuery({
    ...buildMeasurementTargetsQuery(api),
    fallbackData: NO_ITEMS,
    applyWrite: applyTargetWrite,
  });
}

export function useMeasurementTarget(
  type: MeasurementType | undefined,
): MeasurementTargetRead | undefined {
  return useMeasurementTargets().data.find((target) => target.type === type);
}

interface MeasurementTargetActions {
  saveTarget: (target: MeasurementTargetRead) => Promise<void>;
  deleteTarget: (type: MeasurementType) => Promise<void>;
}

export function useMeasurementTargetActions(): MeasurementTargetActions {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const describeTarget = (type: MeasurementType): string => t(`measurements.types.${type}`);
  return {
    saveTarget: (target) =>
      saveRecordEdit(queue, buildTargetUpdate(target, describeTarget(target.type))),
    deleteTarget: (type) => saveRecordEdit(queue, buildTargetDeletion(type, describeTarget(type))),
  };
}
