import { useMemo } from 'react';

import type { MapPolygon } from '../../adapters/mapView';
import { useCourse } from '../../context/AccountContext';
import { buildCoursePolygons } from '../../utils/map/coursePolygons';
import {
  expandBounds,
  getBoundsAround,
  getGeometryBounds,
  type Bounds,
} from '../../utils/map/geometry';
import { useAreas } from '../areas/useAreas';

const COURSE_MARGIN_M = 50;
export const TYPICAL_COURSE_RADIUS_M = 600;

interface CourseMap {
  polygons: MapPolygon[];
  /** Null until the course has a location or a shape. */
  bounds: Bounds | null;
}

/** Returns the boundary and the active areas. They are cached, so this works offline. */
export function useCourseMap(): CourseMap {
  const { boundary, lat, lon } = useCourse();
  const { data: areas } = useAreas();
  return useMemo(() => {
    const activeAreas = areas.filter((area) => area.active);
    const polygons = buildCoursePolygons(boundary, activeAreas);
    const shapeBounds = getGeometryBounds(polygons.map(({ geometry }) => geometry));
    if (shapeBounds) return { polygons, bounds: expandBounds(shapeBounds, COURSE_MARGIN_M) };
    if (lat === null || lon === null) return { polygons, bounds: null };
    return { polygons, bounds: getBoundsAround({ lat, lon }, TYPICAL_COURSE_RADIUS_M) };
  }, [areas, boundary, lat, lon]);
}
