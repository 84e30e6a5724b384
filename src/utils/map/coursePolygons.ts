import type { MapPolygon } from '../../adapters/mapView';
import type { AreaRead } from '../../types/api';
import type { Geometry } from './geometry';

/** Returns the boundary and every area that has a shape. An area's polygon has the area's id. */
export function buildCoursePolygons(
  boundary: Geometry | null,
  areas: Pick<AreaRead, 'id' | 'kind' | 'polygon'>[],
): MapPolygon[] {
  const areaPolygons = areas.flatMap(({ id, kind, polygon }) =>
    polygon ? [{ id, geometry: polygon, variant: kind }] : [],
  );
  if (!boundary) return areaPolygons;
  return [{ id: 'boundary', geometry: boundary, variant: 'boundary' }, ...areaPolygons];
}

export function setPolygonVariant(
  polygons: MapPolygon[],
  polygonIds: string[],
  variant: MapPolygon['variant'],
): MapPolygon[] {
  const changedIds = new Set(polygonIds);
  return polygons.map((polygon) =>
    changedIds.has(polygon.id) ? { ...polygon, variant } : polygon,
  );
}
