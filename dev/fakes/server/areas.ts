import { randomUUID } from 'expo-crypto';

import type { AreaRead, CourseImportResult, PolygonGeometry } from '../../../src/types/api';
import { sumValues } from '../../../src/utils/numbers';
import { COURSE_ID } from './course';
import { buildPage, getRecord, type RouteHandlers } from './handlers';

/** Returns a rectangle that extends halfSideDegrees from its centre in each direction. */
export function buildRectangle(lat = 41.3243, lon = -73.8921, halfSideDegrees = 0.0001): PolygonGeometry {
  const [west, east] = [lon - halfSideDegrees, lon + halfSideDegrees];
  const [south, north] = [lat - halfSideDegrees, lat + halfSideDegrees];
  return {
    type: 'Polygon',
    coordinates: [[[west, south], [east, south], [east, north], [west, north], [west, south]]],
  };
}

export class AreaStore {
  readonly records: AreaRead[] = [];
  /** The response to every import, whatever the file holds. */
  importResult: CourseImportResult = { courses: [], courseIndex: null, boundary: null, hasBoundaryConflict: false, areas: [], kindTotals: [], newAreaCount: 0, newGroupCount: 0, skipped: [], skippedCount: 0 };

  readonly handlers: RouteHandlers = {
    'GET /areas': () => buildPage(this.records),
    'POST /areas': ({ body }) => this.addArea({ polygon: null, holeNumber: null, ...body }),
    'PATCH /areas/{id}': ({ id, body }) => Object.assign(getRecord(this.records, id), body),
    'POST /areas/import': () => this.importResult,
  };

  addArea(fields: Partial<AreaRead> = {}): AreaRead {
    const area: AreaRead = {
      id: randomUUID(),
      courseId: COURSE_ID,
      name: 'Green 1',
      kind: 'green',
      polygon: buildRectangle(),
      sizeM2: 500,
      surveyedSizeM2: null,
      holeNumber: 1,
      memberIds: [],
      active: true,
      ...fields,
    };
    this.records.push(area);
    return area;
  }

  addGroup(members: AreaRead[], fields: Partial<AreaRead> = {}): AreaRead {
    return this.addArea({
      name: 'All greens',
      polygon: null,
      holeNumber: null,
      sizeM2: sumValues(members.map(({ sizeM2 }) => sizeM2)),
      memberIds: members.map(({ id }) => id),
      ...fields,
    });
  }
}
