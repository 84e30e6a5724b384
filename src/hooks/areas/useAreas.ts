import { area as calculateSizeM2 } from '@turf/area';

import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchAreas } from '../../services/areas';
import type { QueuedWrite } from '../../sync/writes';
import type { AreaCreate, AreaRead, AreaUpdate } from '../../types/api';
import { isGroup, sumSizesM2 } from '../../utils/areas/areas';
import { indexById, insertRecord, listByIds } from '../../utils/records';
import {
  NO_ITEMS,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';

/** The size is an estimate on a sphere until the server has measured the polygon. */
function applyAreaChanges(area: AreaRead, changes: AreaCreate | AreaUpdate): AreaRead {
  const changedArea = { ...area, ...changes };
  const { polygon, surveyedSizeM2 } = changedArea;
  if (!polygon || !('polygon' in changes || 'surveyedSizeM2' in changes)) return changedArea;
  return { ...changedArea, sizeM2: surveyedSizeM2 ?? calculateSizeM2(polygon) };
}

function buildUnsyncedArea(id: string, fields: AreaCreate): AreaRead {
  const defaults: AreaRead = {
    id,
    courseId: '',
    name: fields.name,
    kind: 'other',
    polygon: null,
    sizeM2: 0,
    surveyedSizeM2: null,
    holeNumber: null,
    memberIds: [],
    active: true,
  };
  return applyAreaChanges(defaults, fields);
}

function recalculateGroupSizes(areas: AreaRead[]): AreaRead[] {
  const activeAreasById = indexById(areas.filter((area) => area.active));
  return areas.map((area) => {
    if (!isGroup(area)) return area;
    const members = listByIds(activeAreasById, area.memberIds);
    return {
      ...area,
      memberIds: members.map(({ id }) => id),
      sizeM2: sumSizesM2(members),
    };
  });
}

function applyAreaWrite(areas: AreaRead[], write: QueuedWrite): AreaRead[] {
  switch (write.route) {
    case 'POST /areas':
      return recalculateGroupSizes(
        insertRecord(areas, buildUnsyncedArea(write.recordId, write.body)),
      );
    case 'PATCH /areas/{id}':
      return recalculateGroupSizes(
        areas.map((area) =>
          area.id === write.recordId ? applyAreaChanges(area, write.body) : area,
        ),
      );
    default:
      return areas;
  }
}

export function buildAreasQuery(api: ApiClient): QueryDefinition<AreaRead[]> {
  return { queryKey: ['areas'], queryFn: () => fetchAreas(api) };
}

/** Returns every area and group of the course, inactive ones included. */
export function useAreas(): SyncedQuery<AreaRead[]> {
  const api = useApi();
  return useSyncedQuery({
    ...buildAreasQuery(api),
    fallbackData: NO_ITEMS,
    applyWrite: applyAreaWrite,
  });
}

export function useArea(areaId: string | null | undefined): AreaRead | undefined {
  return useAreas().data.find(({ id }) => id === areaId);
}
