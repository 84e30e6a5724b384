import { getBoundsCenter, getGeometryBounds, type Bounds, type Geometry } from './geometry';
import { zoomBounds } from './mapProjection';

/** The share of the view that the geometries fill. */
const FRAMING_ZOOM_FACTOR = 0.82;

/** Returns bounds that show geometries with a margin in proportion to their size. */
export function getFramingBounds(geometries: Geometry[]): Bounds | null {
  const bounds = getGeometryBounds(geometries);
  return bounds && zoomBounds(bounds, FRAMING_ZOOM_FACTOR, getBoundsCenter(bounds));
}
