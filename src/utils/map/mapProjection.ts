/** An equirectangular projection, which is exact enough over the extent of a course. */

import type { Coordinates } from '../../adapters/location';
import { clampValue } from '../numbers';
import {
  getBoundsCenter,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  type Bounds,
} from './geometry';

const MIN_SPAN_M = 20;
const MAX_SPAN_M = 10_000_000;

/** x grows to the east and y to the south. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  pixelsPerMeter: number;
  convertToPixels: (position: Coordinates) => Point;
  convertToPosition: (point: Point) => Coordinates;
}

export function measureOffsetM(origin: Coordinates, { lat, lon }: Coordinates): Point {
  return {
    x: (lon - origin.lon) * getMetersPerLongitudeDegree(origin.lat),
    y: (origin.lat - lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

function measureBoundsM(bounds: Bounds): Size {
  const corner = measureOffsetM(getBoundsCenter(bounds), { lat: bounds.south, lon: bounds.east });
  return { width: corner.x * 2, height: corner.y * 2 };
}

/** Returns the projection that centres bounds in frame, as large as it fits. */
export function createProjection(bounds: Bounds, frame: Point & Size): Projection {
  const center = getBoundsCenter(bounds);
  const frameCenter = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
  const sizeM = measureBoundsM(bounds);
  const pixelsPerMeter = Math.min(
    Math.max(frame.width, 1) / Math.max(sizeM.width, 1),
    Math.max(frame.height, 1) / Math.max(sizeM.height, 1),
  );
  const pixelsPerLongitudeDegree = pixelsPerMeter * getMetersPerLongitudeDegree(center.lat);
  const pixelsPerLatitudeDegree = pixelsPerMeter * METERS_PER_LATITUDE_DEGREE;
  return {
    pixelsPerMeter,
    convertToPixels: ({ lat, lon }) => ({
      x: frameCenter.x + (lon - center.lon) * pixelsPerLongitudeDegree,
      y: frameCenter.y - (lat - center.lat) * pixelsPerLatitudeDegree,
    }),
    convertToPosition: ({ x, y }) => ({
      lat: center.lat - (y - frameCenter.y) / pixelsPerLatitudeDegree,
      lon: center.lon + (x - frameCenter.x) / pixelsPerLongitudeDegree,
    }),
  };
}

/** Returns the position that is drawn offset pixels away from position. */
export function offsetPosition(
  projection: Projection,
  position: Coordinates,
  offset: Point,
): Coordinates {
  const { x, y } = projection.convertToPixels(position);
  return projection.convertToPosition({ x: x + offset.x, y: y + offset.y });
}

export function centerBounds(bounds: Bounds, { lat, lon }: Coordinates): Bounds {
  const latRadius = (bounds.north - bounds.south) / 2;
  const lonRadius = (bounds.east - bounds.west) / 2;
  return {
    south: lat - latRadius,
    west: lon - lonRadius,
    north: lat + latRadius,
    east: lon + lonRadius,
  };
}

/** A zoomFactor above 1 zooms in. focus keeps its position on the screen. */
export function zoomBounds(bounds: Bounds, zoomFactor: number, focus: Coordinates): Bounds {
  const { width, height } = measureBoundsM(bounds);
  const spanM = Math.max(width, height);
  const ratio = clampValue(spanM / zoomFactor, MIN_SPAN_M, MAX_SPAN_M) / spanM;
  return {
    south: focus.lat + (bounds.south - focus.lat) * ratio,
    west: focus.lon + (bounds.west - focus.lon) * ratio,
    north: focus.lat + (bounds.north - focus.lat) * ratio,
    east: focus.lon + (bounds.east - focus.lon) * ratio,
  };
}
