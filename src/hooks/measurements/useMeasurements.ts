import { useCallback, useMemo } from 'react';

import { useCourse, useCurrentUser } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchMeasurement, fetchMeasurements } from '../../services/measurements';
import type { QueuedWrite } from '../../sync/writes';
import type { AreaRead, MeasurementCreate, MeasurementRead, UserRead } from '../../types/api';
import type { QueryParams } from '../../types/apiRoutes';
import { hasSharedMember, listMemberIds } from '../../utils/areas/areas';
import { getLocalDate } from '../../utils/dates';
import { matchesFilterValue, matchesRecordFilter } from '../../utils/recordFilters';
import { indexById, insertRecord, removeRecord, updateRecord } from '../../utils/records';
import { useAreas } from '../areas/useAreas';
import { useSyncedPages, type PagesDefinition, type SyncedPages } from '../sync/useSyncedPages';
import type { ApplyWrite, SyncedQuery } from '../sync/useSyncedQuery';
import { useSyncedRecord } from '../sync/useSyncedRecord';

type MeasurementFilters = Omit<NonNullable<QueryParams<'GET /measurements'>>, 'cursor'>;

function applyMeasurementWrite(
  measurements: MeasurementRead[],
  write: QueuedWrite,
  { user, areas }: { user: UserRead; areas: AreaRead[] },
): MeasurementRead[] {
  const getAreaName = (areaId: string): string => areas.find(({ id }) => id === areaId)?.name ?? '';
  const buildUnsyncedMeasurement = (fields: MeasurementCreate): MeasurementRead => ({
    id: write.recordId,
    takenAt: write.createdAt,
    ...fields,
    areaName: getAreaName(fields.areaId),
    userId: user.id,
    userName: user.name,
    correctedAt: null,
  });

  switch (write.route) {
    case 'POST /measurements':
      return insertRecord(measurements, buildUnsyncedMeasurement(write.body));
    case 'POST /measurement-batches':
      return write.body.items.map(buildUnsyncedMeasurement).reduce(insertRecord, measurements);
    case 'PATCH /measurements/{id}': {
      const { reason, ...changes } = write.body;
      return updateRecord(measurements, write.recordId, {
        ...changes,
        ...(changes.areaId && { areaName: getAreaName(changes.areaId) }),
        ...(reason && { correctedAt: write.createdAt }),
      });
    }
    case 'DELETE /measurements/{id}':
      return removeRecord(measurements, write.recordId);
    default:
      return measurements;
  }
}

function useApplyWrite(): ApplyWrite<MeasurementRead[]> {
  const user = useCurrentUser();
  const areas = useAreas().data;
  return useCallback(
    (measurements, write) => applyMeasurementWrite(measurements, write, { user, areas }),
    [user, areas],
  );
}

/** Until the areas have loaded, every measurement matches. */
function matchesAreaFilter(area: AreaRead | undefined, filterArea: AreaRead | undefined): boolean {
  return !area || !filterArea || hasSharedMember(area, listMemberIds(filterArea));
}

export function buildMeasurementsQuery(
  api: ApiClient,
  filters: MeasurementFilters,
): PagesDefinition<MeasurementRead> {
  return {
    queryKey: ['measurements', 'list', filters],
    fetchPage: (cursor) => fetchMeasurements(api, { ...filters, cursor }),
  };
}

/** Returns the measurements that match filters, newest first. Crew get only their own. */
export function useMeasurements(filters: MeasurementFilters = {}): SyncedPages<MeasurementRead> {
  const api = useApi();
  const { timezone } = useCourse();
  const areas = useAreas().data;
  const pages = useSyncedPages({
    ...buildMeasurementsQuery(api, filters),
    applyWrite: useApplyWrite(),
  });

  // Queued writes reach every list, so the server's filter and order are repeated here.
  const { from, to, userId, areaId, type } = filters;
  const data = useMemo(() => {
    const areasById = indexById(areas);
    return pages.data
      .filter((measurement) => {
        const localDate = getLocalDate(measurement.takenAt, timezone);
        return (
          matchesRecordFilter({ localDate, userId: measurement.userId }, { from, to, userId }) &&
          matchesFilterValue(measurement.type, type) &&
          matchesAreaFilter(areasById.get(measurement.areaId), areasById.get(areaId ?? ''))
        );
      })
      .sort((first, second) => Date.parse(second.takenAt) - Date.parse(first.takenAt));
  }, [pages.data, areas, timezone, from, to, userId, areaId, type]);
  return { ...pages, data };
}

export function useMeasurement(
  measurementId: string | undefined,
): SyncedQuery<MeasurementRead | undefined> {
  const api = useApi();
  return useSyncedRecord({
    resourceName: 'measurements',
    recordId: measurementId,
    fetchRecord: (id) => fetchMeasurement(api, id),
    applyWrite: useApplyWrite(),
  });
}
