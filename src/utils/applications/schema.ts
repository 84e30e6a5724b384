import { array, lazy, object, string, type Lazy, type Schema } from 'yup';

import { i18n } from '../../i18n';
import { listMemberIds } from '../areas/areas';
import { buildReasonSchema } from '../corrections';
import { countMinutesBetween, getLocalDate, MINUTES_PER_HOUR } from '../dates';
import { parseDecimal } from '../numbers';
import { getProductUnit } from '../products/rateUnits';
import { listByIds } from '../records';
import { parseQuantity } from '../units';
import { buildDecimalSchema, MAX_LENGTHS } from '../validation';
import { formatMaximumRate } from './amounts';
import {
  endsOnNextDay,
  readTimeRange,
  type ApplicationContext,
  type ApplicationValues,
  type ProductValues,
} from './formValues';
import { isRateAboveMaximum } from './rules';
import { listWarnings, requiresAcknowledgement } from './warnings';

/** The API's limits. */
export const MAX_PRODUCTS_PER_TANK = 10;
export const MAX_EPPO_CODE_LENGTH = 10;
const MAX_AREAS_PER_TANK = 50;
const MAX_QUANTITY = 1e9;
const MAX_WIND_KPH = 200;
const TEMPERATURE_LIMITS_C = { minimum: -40, maximum: 60 };

/** An end time before the start time means the next day, unless the work would last this long. */
const MAX_OVERNIGHT_MINUTES = 12 * MINUTES_PER_HOUR;

/** A saved rate stays valid even if its product's maximum has been lowered since. */
export function findRateError(
  { productId, rate: rateText, rateUnit }: ProductValues,
  { products, record, format }: ApplicationContext,
): string | null {
  const product = products.get(productId);
  const rate = rateText ? parseDecimal(rateText) : null;
  const isSavedRate =
    record?.productId === productId && record.rate === rate && record.rateUnit === rateUnit;
  if (!product || rate === null || isSavedRate) return null;
  if (getProductUnit(rateUnit) !== product.unit) return i18n.t('errors.rate_unit_mismatch');
  if (!isRateAboveMaximum(rate, rateUnit, product.maxRatePerHa)) return null;
  const maximum = formatMaximumRate(product.maxRatePerHa, rateUnit, format);
  return i18n.t('applications.validation.rateAboveMaximum', { maximum });
}

function findAreaError({ areaIds }: ApplicationValues, context: ApplicationContext): string | null {
  if (areaIds.length === 0) return i18n.t('validation.chooseOne');
  if (areaIds.length > MAX_AREAS_PER_TANK) {
    return i18n.t('applications.validation.tooManyAreas', { limit: MAX_AREAS_PER_TANK });
  }
  const areas = listByIds(context.areas, areaIds).filter(({ id }) => id !== context.record?.areaId);
  if (areas.some(({ sizeM2 }) => sizeM2 <= 0)) return i18n.t('errors.area_has_no_size');
  const memberIds = areas.flatMap(listMemberIds);
  return new Set(memberIds).size < memberIds.length ? i18n.t('errors.overlapping_areas') : null;
}

function findDateError({ date }: ApplicationValues, timezone: string): string | null {
  return date > getLocalDate(Date.now(), timezone)
    ? i18n.t('applications.validation.futureDate')
    : null;
}

function findEndTimeError(values: ApplicationValues, timezone: string): string | null {
  const { startAt, endAt } = readTimeRange(values, timezone);
  const isReversed =
    endsOnNextDay(values) && countMinutesBetween(startAt, endAt) > MAX_OVERNIGHT_MINUTES;
  return isReversed ? i18n.t('errors.invalid_time_range') : null;
}

function findAcknowledgementError(
  values: ApplicationValues,
  context: ApplicationContext,
): string | null {
  const isComplete = listWarnings(values, context)
    .filter(requiresAcknowledgement)
    .every((warning) => values.acknowledgedWarnings.includes(warning));
  return isComplete ? null : i18n.t('errors.warning_not_acknowledged');
}

/** Returns schema, made to fail with message if there is one. */
function addError(schema: Schema, message: string | null): Schema {
  return message === null ? schema : schema.test('rule', message, () => false);
}

export function buildApplicationSchema(
  context: ApplicationContext,
  { isReasonRequired = false } = {},
): Lazy<unknown> {
  const { getUnit } = context.format;
  const positiveNumber = buildDecimalSchema({ maximum: MAX_QUANTITY, isPositive: true });
  const shortText = string().trim().max(MAX_LENGTHS.shortText);
  const productSchema = lazy((product: ProductValues) =>
    object({
      rate: addError(positiveNumber.required(), findRateError(product, context)),
      total: positiveNumber.nullable(),
      target: shortText,
    }),
  );
  const waterSchemas = {
    waterRate: buildDecimalSchema({ maximum: MAX_QUANTITY }),
    water: buildDecimalSchema({ maximum: MAX_QUANTITY }).nullable(),
    tankSize: positiveNumber,
  };

  return lazy((values: ApplicationValues) => {
    // Calm air has no direction, and a record that was saved without one can still be corrected.
    const isDirectionOptional =
      !parseQuantity(values.wind, getUnit('speed')) || context.record?.windDir === null;
    return object({
      areaIds: addError(array(), findAreaError(values, context)),
      areaTreated: positiveNumber.nullable(),
      products: array(productSchema).min(1, i18n.t('applications.validation.noProduct')),
      ...(values.method !== 'spreader' && waterSchemas),
      date: addError(string(), findDateError(values, context.timezone)),
      endTime: addError(string(), findEndTimeError(values, context.timezone)),
      wind: buildDecimalSchema({ maximum: MAX_WIND_KPH, unit: getUnit('speed') }).required(),
      windDir: isDirectionOptional ? string().nullable() : string().required(),
      temperature: buildDecimalSchema({
        ...TEMPERATURE_LIMITS_C,
        unit: getUnit('temperature'),
      }).required(),
      eppoCode: string().trim().matches(/^\w*$/, i18n.t('applications.validation.eppoCode')),
      note: string().trim().max(MAX_LENGTHS.longText),
      acknowledgedWarnings: addError(array(), findAcknowledgementError(values, context)),
      certNo: shortText,
      regNumber: shortText,
      activeIngredient: shortText,
      reason: buildReasonSchema(isReasonRequired),
    });
  });
}
