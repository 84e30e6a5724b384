/** The values of the application form, and what is read from them. */

import type {
  ApplicationMethod,
  ApplicationRecordRead,
  ApplicationRecordUpdate,
  ApplicationWarning,
  FungicideStatusRead,
  RateUnit,
  SiteType,
  TankMixCreate,
  TankProduct,
  WindDirection,
} from '../../types/api';
import { sumSizesM2 } from '../areas/areas';
import { addLocalDays, combineLocalTime } from '../dates';
import { parseDecimal, requireDecimal } from '../numbers';
import type { QuantityFormatter } from '../quantityFormatter';
import { listByIds, pickChangedFields } from '../records';
import { convertToStored, M2_PER_HECTARE, parseQuantity } from '../units';
import { AMOUNT_UNITS } from './amounts';
import type { ApplicationReferences } from './recordChanges';
import { calculateTotalQuantity } from './rules';

/** Text that the user typed over a calculated figure, or null while the calculation applies. */
type Override = string | null;

export interface ProductValues {
  productId: string;
  rate: string;
  rateUnit: RateUnit;
  total: Override;
  target: string;
}

/** A number is held as the text that was typed, in display units. */
export interface ApplicationValues {
  taskId: string | null;
  areaIds: string[];
  areaTreated: Override;
  products: ProductValues[];
  machineId: string | null;
  method: ApplicationMethod;
  waterRate: string;
  water: Override;
  tankSize: string;
  date: string;
  startTime: string;
  endTime: string;
  /** True for a running task, until the user sets endTime. endTime then follows the clock. */
  isEndAutomatic?: boolean;
  wind: string;
  windDir: WindDirection | null;
  temperature: string;
  /** The time of the forecast that filled the weather fields, until the user edits one. */
  forecastTime: string | null;
  siteType: SiteType;
  eppoCode: string;
  supervisorId: string | null;
  note: string;
  acknowledgedWarnings: ApplicationWarning[];
  /** This and the following fields exist only when a saved record is edited. */
  certNo?: string;
  regNumber?: string;
  activeIngredient?: string;
  reason?: string;
}

export interface ApplicationContext extends ApplicationReferences {
  format: QuantityFormatter;
  timezone: string;
  latestFungicides: FungicideStatusRead[];
  /** The saved record that the form edits. */
  record?: ApplicationRecordRead;
}

export function readAreaSize(values: ApplicationValues, context: ApplicationContext): number {
  return sumSizesM2(listByIds(context.areas, values.areaIds));
}

export function readAreaTreated(values: ApplicationValues, context: ApplicationContext): number {
  return (
    parseQuantity(values.areaTreated, context.format.getUnit('area')) ??
    readAreaSize(values, context)
  );
}

/** Returns rate × area, or null until both are known. */
export function readCalculatedTotal(product: ProductValues, areaM2: number): number | null {
  const rate = product.rate ? parseDecimal(product.rate) : null;
  return rate && areaM2 ? calculateTotalQuantity(rate, product.rateUnit, areaM2) : null;
}

export function readTotal(product: ProductValues, areaM2: number): number {
  return (
    parseQuantity(product.total, AMOUNT_UNITS[product.rateUnit]) ??
    readCalculatedTotal(product, areaM2) ??
    0
  );
}

export function readWater(values: ApplicationValues, context: ApplicationContext): number {
  if (values.method === 'spreader') return 0;
  const { getUnit } = context.format;
  const litresPerHa = parseQuantity(values.waterRate, getUnit('waterRate')) ?? 0;
  const calculatedLitres = (litresPerHa * readAreaTreated(values, context)) / M2_PER_HECTARE;
  return parseQuantity(values.water, getUnit('volume')) ?? calculatedLitres;
}

export function endsOnNextDay({ startTime, endTime }: ApplicationValues): boolean {
  return endTime < startTime;
}

export function readTimeRange(
  values: ApplicationValues,
  timezone: string,
): Pick<TankMixCreate, 'startAt' | 'endAt'> {
  const endDate = endsOnNextDay(values) ? addLocalDays(values.date, 1) : values.date;
  return {
    startAt: combineLocalTime(values.date, values.startTime, timezone),
    endAt: combineLocalTime(endDate, values.endTime, timezone),
  };
}

/** The longest re-entry interval in the tank applies. A saved record keeps its own interval. */
export function readReEntryHours(
  values: ApplicationValues,
  { products, record }: ApplicationContext,
): number {
  if (record && record.productId === values.products[0]?.productId) return record.reEntryHours;
  return Math.max(
    0,
    ...values.products.map(({ productId }) => products.get(productId)?.reEntryHours ?? 0),
  );
}

/** Drops the typed totals, which described the previous area. */
export function resetTotals(values: ApplicationValues): ApplicationValues {
  return {
    ...values,
    products: values.products.map((product) => ({ ...product, total: null })),
    water: values.waterRate ? null : values.water,
  };
}

type TankFields = Pick<
  ApplicationRecordRead,
  | 'startAt'
  | 'endAt'
  | 'areaTreatedM2'
  | 'waterL'
  | 'machineId'
  | 'method'
  | 'windKph'
  | 'windDir'
  | 'tempC'
  | 'siteType'
  | 'eppoCode'
  | 'supervisorId'
  | 'note'
  | 'acknowledgedWarnings'
>;

function parseTankFields(values: ApplicationValues, context: ApplicationContext): TankFields {
  const { getUnit } = context.format;
  return {
    ...readTimeRange(values, context.timezone),
    areaTreatedM2: readAreaTreated(values, context),
    waterL: readWater(values, context),
    machineId: values.machineId,
    method: values.method,
    windKph: convertToStored(requireDecimal(values.wind), getUnit('speed')),
    windDir: values.windDir,
    tempC: convertToStored(requireDecimal(values.temperature), getUnit('temperature')),
    siteType: values.siteType,
    eppoCode: values.eppoCode.trim().toUpperCase(),
    supervisorId: values.supervisorId,
    note: values.note.trim(),
    acknowledgedWarnings: values.acknowledgedWarnings,
  };
}

function parseProducts(
  values: ApplicationValues,
  context: ApplicationContext,
): (TankProduct & { totalQty: number })[] {
  return values.products.map((product) => ({
    productId: product.productId,
    rate: requireDecimal(product.rate),
    rateUnit: product.rateUnit,
    totalQty: readTotal(product, readAreaTreated(values, context)),
    target: product.target.trim(),
  }));
}

/** For values that the form's schema has validated. */
export function parseTankMix(
  values: ApplicationValues,
  context: ApplicationContext,
): TankMixCreate {
  const fields = parseTankFields(values, context);
  return {
    ...fields,
    taskId: values.taskId,
    areaIds: values.areaIds,
    products: parseProducts(values, context),
    tankSizeL:
      fields.waterL > 0 ? parseQuantity(values.tankSize, context.format.getUnit('volume')) : null,
  };
}

function parseRecord(
  values: ApplicationValues,
  context: ApplicationContext,
): ApplicationRecordUpdate {
  return {
    ...parseTankFields(values, context),
    ...parseProducts(values, context)[0],
    areaId: values.areaIds[0],
    certNo: values.certNo?.trim(),
    regNumber: values.regNumber?.trim(),
    activeIngredient: values.activeIngredient?.trim(),
  };
}

/** Both sides are read from text, so the rounding of an untouched field is never a change. */
export function parseRecordChanges(
  savedValues: ApplicationValues,
  values: ApplicationValues,
  context: ApplicationContext,
): ApplicationRecordUpdate {
  const fields = parseRecord(values, context);
  const changes = pickChangedFields(parseRecord(savedValues, context), fields);
  // The server recalculates these two when their inputs change, unless it is given them.
  if (changes.areaId) changes.areaTreatedM2 = fields.areaTreatedM2;
  if (changes.rate || changes.rateUnit || changes.areaTreatedM2) changes.totalQty = fields.totalQty;
  return changes;
}
