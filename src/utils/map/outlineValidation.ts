import { area as calculateSizeM2 } from '@turf/area';
import { kinks } from '@turf/kinks';
import { mixed, type Schema } from 'yup';

import { i18n } from '../../i18n';
import { measureOffsetM } from './mapProjection';
import { buildOutlineGeometry, type OutlineDraft } from './outlineEditing';

/** The API's limits on the size of an outline, and on a surveyed size. */
export const SIZE_LIMITS_M2 = { minimum: 0.1, maximum: 100_000_000 } as const;
const TOUCH_TOLERANCE_M = 0.001;

export type OutlineErrorCode = 'tooFewVertices' | 'selfCrossing' | 'tooSmall' | 'tooLarge';

function isAtVertex([lon = 0, lat = 0]: number[], { vertices }: OutlineDraft): boolean {
  return vertices.some((vertex) => {
    const { x, y } = measureOffsetM(vertex, { lat, lon });
    return Math.hypot(x, y) < TOUCH_TOLERANCE_M;
  });
}

export function findOutlineError(draft: OutlineDraft): OutlineErrorCode | null {
  const geometry = buildOutlineGeometry(draft);
  if (!geometry) return 'tooFewVertices';
  // Rings may touch at a vertex, as the two parts of a repaired figure of eight do.
  const intersections = kinks(geometry).features.map((point) => point.geometry.coordinates);
  if (!intersections.every((position) => isAtVertex(position, draft))) return 'selfCrossing';
  const sizeM2 = calculateSizeM2(geometry);
  if (sizeM2 < SIZE_LIMITS_M2.minimum) return 'tooSmall';
  return sizeM2 > SIZE_LIMITS_M2.maximum ? 'tooLarge' : null;
}

/** Validates an OutlineField. Its value is null for as long as the saved outline is unchanged. */
export function buildOutlineSchema({ hasSavedOutline }: { hasSavedOutline: boolean }): Schema {
  return mixed<OutlineDraft>()
    .nullable()
    .test('outline', (draft, { createError }) => {
      if (!draft) return hasSavedOutline || createError({ message: i18n.t('outline.required') });
      const errorCode = findOutlineError(draft);
      return !errorCode || createError({ message: i18n.t(`outline.errors.${errorCode}`) });
    });
}
