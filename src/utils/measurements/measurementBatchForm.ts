import { object, type Schema } from 'yup';

import type { AreaRead, MeasurementCreate, MeasurementType } from '../../types/api';
import { isGroup, listMemberIds, sortAreas, sortByHole } from '../areas/areas';
import { sortByName } from '../search';
import type { MeasurementFields } from './measurementForms';
import {
  buildInput,
  buildInputSchema,
  parseInputValue,
  type MeasurementInput,
  type MeasurementScale,
} from './measurementInput';

export interface BatchEntry extends MeasurementInput {
  /** When the entry was first typed: a batch can take hours to complete. */
  takenAt: string;
}

export interface BatchFormValues {
  type: MeasurementType;
  /** The chosen areas and groups. */
  areaIds: string[];
  entriesByAreaId: Record<string, BatchEntry>;
}

/** Returns the largest group of greens, or the greens themselves if they have no group. */
export function listDefaultAreaIds(areas: AreaRead[]): string[] {
  const greens = sortAreas(areas.filter(({ active, kind }) => active && kind === 'green'));
  const largestGroup = greens.find(isGroup);
  return largestGroup ? [largestGroup.id] : greens.map(({ id }) => id);
}

/** Returns the single areas to measure, in playing order. An area with an entry is always listed. */
export function listBatchAreas(
  { areaIds, entriesByAreaId }: BatchFormValues,
  areas: AreaRead[],
): AreaRead[] {
  const memberIds = new Set(areas.filter(({ id }) => areaIds.includes(id)).flatMap(listMemberIds));
  const batchAreas = areas.filter(
    ({ id, active }) => (active && memberIds.has(id)) || id in entriesByAreaId,
  );
  return sortByHole(sortByName(batchAreas));
}

/** Returns a measurement for each valid entry. An empty entry is a skipped area. */
export function listBatchMeasurements(
  { entriesByAreaId }: BatchFormValues,
  scale: MeasurementScale,
): MeasurementFields[] {
  return Object.entries(entriesByAreaId).flatMap(([areaId, entry]) => {
    const value = parseInputValue(entry, scale);
    return value === null ? [] : { areaId, type: scale.type, value, takenAt: entry.takenAt };
  });
}

/** The inverse of listBatchMeasurements, for correcting a rejected batch. */
export function buildBatchFormValues(
  items: MeasurementCreate[],
  scale: MeasurementScale,
): BatchFormValues {
  return {
    type: scale.type,
    areaIds: items.map(({ areaId }) => areaId),
    entriesByAreaId: Object.fromEntries(
      items.map(({ areaId, value, takenAt = new Date().toISOString() }) => [
        areaId,
        { ...buildInput(value, scale), takenAt },
      ]),
    ),
  };
}

export function buildBatchSchema(
  { entriesByAreaId }: BatchFormValues,
  scale: MeasurementScale,
): Schema {
  const entrySchema = buildInputSchema(scale, { isOptional: true });
  return object({
    entriesByAreaId: object(
      Object.fromEntries(Object.keys(entriesByAreaId).map((areaId) => [areaId, entrySchema])),
    ),
  });
}
