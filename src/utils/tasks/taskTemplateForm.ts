import { object, string, type Schema } from 'yup';

import { i18n } from '../../i18n';
import type { AreaRead, TaskTemplateRead } from '../../types/api';
import { formatInputNumber, parseDecimal, requireDecimal } from '../numbers';
import type { QuantityFormatter } from '../quantityFormatter';
import { buildDecimalSchema, MAX_LENGTHS } from '../validation';
import { buildCutHeightSchema, formatCutHeightInput } from './mowing';
import { getTaskTypeLabel } from './tasks';
import { findDefaultAreaId, type TemplateFields } from './taskTemplates';

const MAX_CREW_SIZE = 50;
const MAX_INTERVAL_DAYS = 365;
const MAX_RAIN_LIMIT_MM = 500;
const MAX_WIND_LIMIT_KPH = 200;

type NumericField = 'crewSize' | 'intervalDays' | 'cutHeightMm' | 'maxRainMm' | 'maxWindKph';

/** Numbers are held as typed, in the course's units. */
export interface TemplateFormValues extends Omit<TemplateFields, NumericField | 'areaKind'> {
  crewSize: string;
  intervalDays: string;
  cutHeight: string;
  maxRain: string;
  maxWind: string;
}

function isNameTaken(name: string, templates: TaskTemplateRead[]): boolean {
  return templates
    .flatMap((template) => [template.name, getTaskTypeLabel(template.name)])
    .some((takenName) => takenName.toLowerCase() === name.toLowerCase());
}

export function buildTemplateSchema(
  otherTemplates: TaskTemplateRead[],
  format: QuantityFormatter,
): Schema {
  return object({
    name: string()
      .trim()
      .required()
      .max(MAX_LENGTHS.name)
      .test(
        'unique',
        () => i18n.t('errors.template_name_taken'),
        (name = '') => !isNameTaken(name, otherTemplates),
      ),
    crewSize: buildDecimalSchema({
      minimum: 1,
      maximum: MAX_CREW_SIZE,
      isInteger: true,
    }).required(),
    intervalDays: buildDecimalSchema({ minimum: 1, maximum: MAX_INTERVAL_DAYS, isInteger: true }),
    cutHeight: string().when('isMowing', { is: true, then: () => buildCutHeightSchema(format) }),
    maxRain: buildDecimalSchema({ maximum: MAX_RAIN_LIMIT_MM, unit: format.getUnit('rainfall') }),
    maxWind: buildDecimalSchema({ maximum: MAX_WIND_LIMIT_KPH, unit: format.getUnit('speed') }),
  });
}

export function buildTemplateFormValues(
  template: TemplateFields,
  areas: AreaRead[],
  format: QuantityFormatter,
): TemplateFormValues {
  const { areaKind, cutHeightMm, maxRainMm, maxWindKph, ...fields } = template;
  return {
    ...fields,
    name: getTaskTypeLabel(template.name),
    areaId: findDefaultAreaId(template, areas),
    crewSize: formatInputNumber(template.crewSize),
    intervalDays: formatInputNumber(template.intervalDays),
    cutHeight: formatCutHeightInput(cutHeightMm, format),
    maxRain: format.formatQuantityInput('rainfall', maxRainMm, 2),
    maxWind: format.formatQuantityInput('speed', maxWindKph, 1),
  };
}

export function parseTemplateFormValues(
  values: TemplateFormValues,
  areas: AreaRead[],
  format: QuantityFormatter,
): TemplateFields {
  const { cutHeight, maxRain, maxWind, ...fields } = values;
  return {
    ...fields,
    name: values.name.trim(),
    areaKind: areas.find(({ id }) => id === values.areaId)?.kind ?? null,
    crewSize: requireDecimal(values.crewSize),
    intervalDays: parseDecimal(values.intervalDays),
    cutHeightMm: values.isMowing ? format.parseQuantityInput('height', cutHeight) : null,
    maxRainMm: format.parseQuantityInput('rainfall', maxRain),
    maxWindKph: format.parseQuantityInput('speed', maxWind),
  };
}
