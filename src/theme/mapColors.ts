/** A map is dark in both themes, so these colours do not change with the theme. */

import type { AreaKind } from '../types/api';
import palette from './palette.json';

export type PinTone = 'danger' | 'info' | 'success';

export type PolygonVariant =
  AreaKind | 'boundary' | 'highlighted' | 'restricted' | 'draft' | 'invalid';

interface PolygonStyle {
  /** The fill on the drawn outline. */
  fill: string;
  /** The fill over satellite imagery, which has to show through. */
  overlayFill: string;
  stroke: string;
  strokeWidth: number;
  zIndex: number;
}

const OVERLAY_ALPHA = '47';

function buildAreaStyle(color: string, zIndex: number): PolygonStyle {
  return { fill: color, overlayFill: color + OVERLAY_ALPHA, stroke: color, strokeWidth: 1, zIndex };
}

function buildOverlayStyle(fill: string, stroke: string, zIndex: number): PolygonStyle {
  return { fill, overlayFill: fill, stroke, strokeWidth: 2, zIndex };
}

export const polygonStyles: Record<PolygonVariant, PolygonStyle> = {
  boundary: {
    fill: '#36603A',
    overlayFill: '#FFFFFF00',
    stroke: '#FFFFFF73',
    strokeWidth: 1,
    zIndex: 0,
  },
  rough: buildAreaStyle('#457540', 1),
  other: buildAreaStyle('#648576', 2),
  fairway: buildAreaStyle('#5C9647', 3),
  tee: buildAreaStyle('#7FB55F', 4),
  green: buildAreaStyle('#A4DC78', 5),
  bunker: buildAreaStyle('#EADFB2', 6),
  restricted: buildOverlayStyle('#FF8A00CC', '#FFC766', 7),
  highlighted: { ...buildAreaStyle(palette.dew, 8), stroke: '#FFFFFF', strokeWidth: 2 },
  draft: buildOverlayStyle(palette.dew + OVERLAY_ALPHA, palette.dew, 9),
  invalid: buildOverlayStyle('#FF5A4D59', '#FF9C92', 9),
};

export const pinColors: Record<PinTone, string> = {
  danger: '#D92D20',
  info: '#1A56C0',
  success: '#13703F',
};

export const mapColors = {
  ground: '#243F29',
  markerOutline: '#FFFFFF',
  vertex: palette.deepForest,
  selectedVertex: palette.dew,
  userPosition: '#2E7DFF',
  userPositionHalo: '#8DB8FF59',
};
