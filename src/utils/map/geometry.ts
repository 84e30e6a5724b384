import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';

import type { Coordinates } from '../../adapters/location';
import type { MultiPolygonGeometry, PolygonGeometry } from '../../types/api';

export type Geometry = PolygonGeometry | MultiPolygonGeometry;

/** [longitude, latitude], as in GeoJSON. */
export type Position = [number, number];

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** What a map shows for a course that has no location yet. */
export const WORLD_BOUNDS: Bounds = { south: -50, west: -130, north: 60, east: 40 };

/** On the mean sphere. */
export const METERS_PER_LATITUDE_DEGREE = 111_195;

// Every screen with a map or an outline needs the bounds of all of the course's polygons.
const boundsByGeometry = new WeakMap<Geometry, Bounds>();

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function convertToCoordinates([lon, lat]: Position): Coordinates {
  return { lat, lon };
}

/** Returns the rings of each polygon: the outer ring, then its holes. */
export function listPolygons(geometry: Geometry): Position[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

function calculateBounds(geometry: Geometry): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lon, lat] of listPolygons(geometry).flat(2)) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

function getCachedBounds(geometry: Geometry): Bounds {
  const bounds = boundsByGeometry.get(geometry) ?? calculateBounds(geometry);
  boundsByGeometry.set(geometry, bounds);
  return bounds;
}

export function getGeometryBounds(geometries: Geometry[]): Bounds | null {
  return geometries.length > 0 ? geometries.map(getCachedBounds).reduce(mergeBounds) : null;
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const latMargin = marginM / METERS_PER_LATITUDE_DEGREE;
  const lonMargin = marginM / getMetersPerLongitudeDegree(getBoundsCenter(bounds).lat);
  return {
    south: bounds.south - latMargin,
    west: bounds.west - lonMargin,
    north: bounds.north + latMargin,
    east: bounds.east + lonMargin,
  };
}

export function getBoundsAround({ lat, lon }: Coordinates, radiusM: number): Bounds {
  return expandBounds({ south: lat, west: lon, north: lat, east: lon }, radiusM);
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, second.west),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, second.east),
  };
}

export function isWithinBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** Returns 0 for a point inside geometry. */
export function measureDistanceM({ lat, lon }: Coordinates, geometry: Geometry): number {
  return Math.max(pointToPolygonDistance([lon, lat], geometry, { units: 'meters' }), 0);
}
