import { object, string, type StringSchema } from 'yup';

import { i18n } from '../../i18n';
import type {
  ProductCategory,
  ProductCreate,
  ProductRead,
  ProductUnit,
  RateUnit,
  UnitSystem,
} from '../../types/api';
import { formatInputNumber, parseDecimal, requireDecimal } from '../numbers';
import { buildDecimalSchema, MAX_LENGTHS } from '../validation';
import { getMaxRate } from './products';
import { convertFromRatePerHa, convertToRatePerHa, getDefaultRateUnit } from './rateUnits';

const MAX_RATE_PER_HA = 1_000_000;
const MAX_RE_ENTRY_HOURS = 720;
const MAX_GROUP_COUNT = 6;
const MAX_GROUP_LENGTH = 8;
const REGULATOR_BASE_LIMITS = { minimum: -10, maximum: 30 };
const REGULATOR_TARGET_LIMITS = { maximum: 5000, isPositive: true };
/** Words that labels print beside the codes. */
const GROUP_FILLER_WORDS = ['FRAC', 'HRAC', 'IRAC', 'WSSA', 'GROUP', 'GROUPS', 'GRUPO', 'AND', 'Y'];

/** Kreuser and Soldat's interval for trinexapac-ethyl on bentgrass greens. */
export const TRINEXAPAC_PRESET = { regulatorBaseC: '0', regulatorTargetDegreeDays: '200' };

export interface ProductFormValues {
  name: string;
  category: ProductCategory | null;
  manufacturer: string;
  regNumber: string;
  activeIngredient: string;
  resistanceGroups: string;
  unit: ProductUnit;
  maxRate: string;
  rateUnit: RateUnit;
  reEntryHours: string;
  regulatorBaseC: string;
  regulatorTargetDegreeDays: string;
}

/** Returns the distinct codes in text such as "FRAC 11 + m05". */
function parseResistanceGroups(text: string): string[] {
  const words = text.toUpperCase().match(/\w+/g) ?? [];
  return [...new Set(words)].filter((word) => !GROUP_FILLER_WORDS.includes(word));
}

function areResistanceGroupsValid(text = ''): boolean {
  const groups = parseResistanceGroups(text);
  return (
    groups.length <= MAX_GROUP_COUNT && groups.every(({ length }) => length <= MAX_GROUP_LENGTH)
  );
}

/** A regulator has both degree-day fields or neither. Other categories ignore them. */
function buildRegulatorSchema(
  schema: StringSchema,
  pairedField: keyof ProductFormValues,
): StringSchema {
  return string().when('category', {
    is: 'growthRegulator',
    then: () =>
      schema.test(
        'paired',
        () => i18n.t('products.form.regulatorIncomplete'),
        (text, { parent }) => Boolean(text) || !parent[pairedField],
      ),
  });
}

const SHORT_TEXT_SCHEMA = string().trim().max(MAX_LENGTHS.shortText);

export const PRODUCT_SCHEMA = object({
  name: string().trim().required().max(MAX_LENGTHS.name),
  category: string().required(),
  manufacturer: SHORT_TEXT_SCHEMA,
  regNumber: SHORT_TEXT_SCHEMA,
  activeIngredient: SHORT_TEXT_SCHEMA,
  resistanceGroups: string().test(
    'groups',
    () =>
      i18n.t('products.form.invalidGroups', { limit: MAX_GROUP_COUNT, length: MAX_GROUP_LENGTH }),
    areResistanceGroupsValid,
  ),
  maxRate: string().when('rateUnit', ([rateUnit]) =>
    buildDecimalSchema({
      maximum: Math.floor(convertFromRatePerHa(MAX_RATE_PER_HA, rateUnit)),
      isPositive: true,
    }).required(),
  ),
  rateUnit: string().required(),
  reEntryHours: buildDecimalSchema({ maximum: MAX_RE_ENTRY_HOURS, isInteger: true }).required(),
  regulatorBaseC: buildRegulatorSchema(
    buildDecimalSchema(REGULATOR_BASE_LIMITS),
    'regulatorTargetDegreeDays',
  ),
  regulatorTargetDegreeDays: buildRegulatorSchema(
    buildDecimalSchema(REGULATOR_TARGET_LIMITS),
    'regulatorBaseC',
  ),
});

export function buildProductFormValues(
  product: ProductRead | undefined,
  units: UnitSystem,
): ProductFormValues {
  return {
    name: product?.name ?? '',
    category: product?.category ?? null,
    manufacturer: product?.manufacturer ?? '',
    regNumber: product?.regNumber ?? '',
    activeIngredient: product?.activeIngredient ?? '',
    resistanceGroups: product?.resistanceGroups.join(', ') ?? '',
    unit: product?.unit ?? 'L',
    maxRate: formatInputNumber(product && getMaxRate(product, units).rate),
    rateUnit: getDefaultRateUnit(product ?? { unit: 'L', labelRateUnit: null }, units),
    // No default: an overlooked 0 would leave sprayed areas open to the crew.
    reEntryHours: formatInputNumber(product?.reEntryHours),
    regulatorBaseC: formatInputNumber(product?.regulatorBaseC),
    regulatorTargetDegreeDays: formatInputNumber(product?.regulatorTargetDegreeDays),
  };
}

export function buildProductFields(values: ProductFormValues): ProductCreate {
  const isRegulator = values.category === 'growthRegulator';
  return {
    name: values.name.trim(),
    category: values.category ?? 'other',
    manufacturer: values.manufacturer.trim(),
    regNumber: values.regNumber.trim(),
    activeIngredient: values.activeIngredient.trim(),
    resistanceGroups: parseResistanceGroups(values.resistanceGroups),
    unit: values.unit,
    maxRatePerHa: convertToRatePerHa(requireDecimal(values.maxRate), values.rateUnit),
    labelRateUnit: values.rateUnit,
    reEntryHours: requireDecimal(values.reEntryHours),
    regulatorBaseC: isRegulator ? parseDecimal(values.regulatorBaseC) : null,
    regulatorTargetDegreeDays: isRegulator ? parseDecimal(values.regulatorTargetDegreeDays) : null,
  };
}
