import { array, object, string, type Schema } from 'yup';

import { i18n } from '../../i18n';
import type { AreaKind, AreaRead } from '../../types/api';
import type { OutlineDraft } from '../map/outlineEditing';
import { buildOutlineSchema, SIZE_LIMITS_M2 } from '../map/outlineValidation';
import type { DisplayUnit } from '../units';
import { buildDecimalSchema, MAX_LENGTHS } from '../validation';

const MAX_HOLE_NUMBER = 99;

export interface AreaFormValues {
  outline: OutlineDraft | null;
  kind: AreaKind;
  holeNumber: string;
  name: string;
  surveyedSize: string;
}

/** Pickers show only names, so a new or changed name must not be in use. */
function buildNameSchema(areas: AreaRead[], editedArea: AreaRead | undefined): Schema {
  const usedNames = new Set(
    areas.filter(({ active }) => active).map(({ name }) => name.toLowerCase()),
  );
  if (editedArea) usedNames.delete(editedArea.name.toLowerCase());
  return string()
    .trim()
    .required()
    .max(MAX_LENGTHS.name)
    .test(
      'unique',
      () => i18n.t('areas.duplicateName'),
      (name) => !usedNames.has(name.toLowerCase()),
    );
}

export function buildAreaSchema(
  areas: AreaRead[],
  editedArea: AreaRead | undefined,
  sizeUnit: DisplayUnit,
): Schema {
  return object({
    outline: buildOutlineSchema({ hasSavedOutline: editedArea !== undefined }),
    holeNumber: buildDecimalSchema({ minimum: 1, maximum: MAX_HOLE_NUMBER, isInteger: true }),
    name: buildNameSchema(areas, editedArea),
    surveyedSize: buildDecimalSchema({ ...SIZE_LIMITS_M2, unit: sizeUnit }),
  });
}

export function buildGroupSchema(areas: AreaRead[], editedGroup: AreaRead | undefined): Schema {
  return object({ name: buildNameSchema(areas, editedGroup), memberIds: array().min(1) });
}

/** Returns "Green 7", or an empty name without a hole. */
export function suggestAreaName({
  kind,
  holeNumber,
}: Pick<AreaFormValues, 'kind' | 'holeNumber'>): string {
  const holeText = holeNumber.trim();
  return holeText && `${i18n.t(`areas.kinds.${kind}`)} ${holeText}`;
}
