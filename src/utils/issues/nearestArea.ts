import { area as calculateSizeM2 } from '@turf/area';

import type { Coordinates } from '../../adapters/location';
import {
  expandBounds,
  getGeometryBounds,
  isWithinBounds,
  measureDistanceM,
  type Geometry,
} from '../map/geometry';

const MAX_DISTANCE_M = 100;

/** A bounding-box test that excludes most polygons before the exact measurement. */
function isNearBounds(position: Coordinates, polygon: Geometry, distanceM: number): boolean {
  const bounds = getGeometryBounds([polygon]);
  return bounds !== null && isWithinBounds(position, expandBounds(bounds, distanceM));
}

/** Returns the nearest active area within maxDistanceM. Of nested areas, the smallest wins. */
export function findNearestArea<Area extends { polygon: Geometry | null; active: boolean }>(
  areas: Area[],
  position: Coordinates,
  maxDistanceM = MAX_DISTANCE_M,
): Area | undefined {
  const candidates = areas.flatMap((area) => {
    const { polygon, active } = area;
    if (!active || !polygon || !isNearBounds(position, polygon, maxDistanceM)) return [];
    return {
      area,
      distanceM: measureDistanceM(position, polygon),
      sizeM2: calculateSizeM2(polygon),
    };
  });
  return candidates
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .sort((first, second) => first.distanceM - second.distanceM || first.sizeM2 - second.sizeM2)[0]
    ?.area;
}
