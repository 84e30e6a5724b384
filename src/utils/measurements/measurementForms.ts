import { object, string, type Schema } from 'yup';

import { i18n } from '../../i18n';
import type { MeasurementRead, MeasurementType } from '../../types/api';
import { buildReasonSchema } from '../corrections';
import { MS_PER_HOUR } from '../dates';
import {
  buildInputSchema,
  parseInputValue,
  type MeasurementInput,
  type MeasurementScale,
} from './measurementInput';

/** A reading from a phone whose clock runs fast stays editable on other phones. */
const CLOCK_TOLERANCE_MS = MS_PER_HOUR;

export type MeasurementFields = Pick<MeasurementRead, 'areaId' | 'type' | 'value' | 'takenAt'>;

export interface MeasurementFormValues {
  type: MeasurementType;
  areaId: string;
  input: MeasurementInput;
  takenAt: string;
  reason: string;
}

export function buildMeasurementSchema(scale: MeasurementScale, isReasonRequired: boolean): Schema {
  return object({
    areaId: string().required(),
    input: buildInputSchema(scale),
    takenAt: string()
      .required()
      .test(
        'past',
        () => i18n.t('measurements.futureTime'),
        (takenAt) => Date.parse(takenAt) <= Date.now() + CLOCK_TOLERANCE_MS,
      ),
    reason: buildReasonSchema(isReasonRequired),
  });
}

export function buildTargetSchema(scale: MeasurementScale): Schema {
  return object({
    minimum: buildInputSchema(scale),
    maximum: buildInputSchema(scale).test(
      'order',
      () => i18n.t('errors.invalid_target_range'),
      (input, { parent }) => {
        const minimum = parseInputValue(parent.minimum, scale);
        const maximum = parseInputValue(input, scale);
        return minimum === null || maximum === null || minimum <= maximum;
      },
    ),
  });
}
