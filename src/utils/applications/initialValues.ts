/** The values with which the application form opens. */

import type {
  ApplicationRecordRead,
  ConditionsRead,
  SiteType,
  TankMixCreate,
  TankProduct,
  TaskRead,
} from '../../types/api';
import { sumSizesM2 } from '../areas/areas';
import { getLocalDate, getLocalTime, MS_PER_HOUR, type Instant } from '../dates';
import { formatDecimal, formatInputNumber } from '../numbers';
import type { QuantityFormatter } from '../quantityFormatter';
import { listByIds } from '../records';
import { M2_PER_HECTARE } from '../units';
import { formatAmountInput } from './amounts';
import type { ApplicationContext, ApplicationValues, ProductValues } from './formValues';
import { calculateTotalQuantity } from './rules';

const DEFAULT_DURATION_MS = MS_PER_HOUR;
/** A task that was started longer ago than this was left running. */
const MAX_TASK_DURATION_MS = 12 * MS_PER_HOUR;

/** 3AMGC is the EPPO code of amenity grassland. */
export const DEFAULT_EPPO_CODES: Record<SiteType, string> = {
  turf: '3AMGC',
  ornamental: '',
  hardSurface: '',
  other: '',
};

/** What a stored tank mix and a queued one have in common. */
export type RecentTank = Omit<TankMixCreate, 'windKph' | 'tempC'> & { id: string };

/** The details of the task from which the form was opened. */
export interface TaskDefaults {
  taskId?: string;
  areaId?: string;
  machineId?: string;
  startedAt?: string | null;
  finishedAt?: string | null;
}

export function buildTaskDefaults(task: TaskRead): TaskDefaults {
  return {
    taskId: task.id,
    areaId: task.areaId ?? undefined,
    machineId: task.machineId ?? undefined,
    startedAt: task.startedAt,
    finishedAt: task.finishedAt,
  };
}

type TimeValues = Pick<ApplicationValues, 'date' | 'startTime' | 'endTime' | 'isEndAutomatic'>;

type EquipmentValues = Pick<
  ApplicationValues,
  'machineId' | 'method' | 'waterRate' | 'water' | 'tankSize'
>;

function isSameNumber(first: number, second: number): boolean {
  return formatDecimal(first) === formatDecimal(second);
}

export function formatWaterRateInput(
  waterL: number | null,
  areaM2: number,
  format: QuantityFormatter,
): string {
  if (!waterL || !areaM2) return '';
  const litresPerHa = (waterL / areaM2) * M2_PER_HECTARE;
  return format.formatQuantityInput(
    'waterRate',
    litresPerHa,
    format.getUnit('waterRate').fractionDigits,
  );
}

function buildTimeValues(start: Instant, end: Instant, timezone: string): TimeValues {
  return {
    date: getLocalDate(start, timezone),
    startTime: getLocalTime(start, timezone),
    endTime: getLocalTime(end, timezone),
  };
}

/** The work ends with its task, or else now. It began with its task, or else durationMs earlier. */
function buildRecentTimeValues(
  { startedAt, finishedAt }: TaskDefaults,
  durationMs: number,
  timezone: string,
): TimeValues {
  const endMs = finishedAt ? Date.parse(finishedAt) : Date.now();
  const taskDurationMs = startedAt ? endMs - Date.parse(startedAt) : Infinity;
  const hasTaskStart = taskDurationMs < MAX_TASK_DURATION_MS;
  const startMs = endMs - (hasTaskStart ? taskDurationMs : durationMs);
  return {
    ...buildTimeValues(startMs, endMs, timezone),
    isEndAutomatic: hasTaskStart && !finishedAt,
  };
}

function buildEquipmentValues(
  tank: Partial<TankMixCreate>,
  format: QuantityFormatter,
): EquipmentValues {
  return {
    machineId: tank.machineId ?? null,
    method: tank.method ?? 'boomSprayer',
    waterRate: formatWaterRateInput(tank.waterL ?? null, tank.areaTreatedM2 ?? 0, format),
    water: null,
    tankSize: format.formatQuantityInput('volume', tank.tankSizeL, 1),
  };
}

export function buildProductValues({
  productId,
  rate,
  rateUnit,
  target = '',
}: TankProduct): ProductValues {
  return { productId, rate: formatInputNumber(rate), rateUnit, total: null, target };
}

interface NewApplicationSources {
  task: TaskDefaults;
  conditions: ConditionsRead | null;
  recentTanks: RecentTank[];
}

/** The equipment and the EPPO code are those of the latest spray on turf. */
export function buildNewValues(
  { task, conditions, recentTanks }: NewApplicationSources,
  { format, timezone, machines }: ApplicationContext,
): ApplicationValues {
  const latestTank = recentTanks.find(({ siteType, waterL }) => siteType === 'turf' && waterL);
  const taskMachine = machines.get(task.machineId ?? '');
  return {
    taskId: task.taskId ?? null,
    areaIds: task.areaId ? [task.areaId] : [],
    areaTreated: null,
    products: [],
    ...buildEquipmentValues(latestTank ?? {}, format),
    ...(task.machineId && { machineId: task.machineId }),
    ...(taskMachine?.category === 'spreader' && { method: 'spreader' }),
    ...buildRecentTimeValues(task, DEFAULT_DURATION_MS, timezone),
    wind: format.formatQuantityInput('speed', conditions?.windKph, 0),
    windDir: conditions?.windDir ?? null,
    temperature: format.formatQuantityInput('temperature', conditions?.tempC, 0),
    forecastTime: conditions?.time ?? null,
    siteType: 'turf',
    eppoCode: latestTank?.eppoCode || DEFAULT_EPPO_CODES.turf,
    supervisorId: null,
    note: '',
    acknowledgedWarnings: [],
  };
}

/** Areas that are already chosen stay. The weather and the acknowledgements are never repeated. */
export function repeatTankMix(
  values: ApplicationValues,
  { tank, task }: { tank: RecentTank; task: TaskDefaults },
  { format, timezone }: ApplicationContext,
): ApplicationValues {
  const { siteType = 'turf' } = tank;
  const durationMs = Date.parse(tank.endAt) - Date.parse(tank.startAt);
  return {
    ...values,
    ...buildEquipmentValues({ ...tank, machineId: task.machineId ?? tank.machineId }, format),
    ...buildRecentTimeValues(task, durationMs, timezone),
    areaIds: values.areaIds.length > 0 ? values.areaIds : tank.areaIds,
    products: tank.products.map(buildProductValues),
    siteType,
    eppoCode: tank.eppoCode || DEFAULT_EPPO_CODES[siteType],
  };
}

/** The inverse of parseTankMix. A figure that differs from its calculation becomes an override. */
export function buildTankValues(
  tank: TankMixCreate,
  { areas, format, timezone }: ApplicationContext,
): ApplicationValues {
  const sizeM2 = sumSizesM2(listByIds(areas, tank.areaIds));
  const areaM2 = tank.areaTreatedM2 ?? sizeM2;
  return {
    taskId: tank.taskId ?? null,
    areaIds: tank.areaIds,
    areaTreated: isSameNumber(areaM2, sizeM2)
      ? null
      : format.formatQuantityInput('area', areaM2, 1),
    products: tank.products.map((product) => {
      const { rate, rateUnit, totalQty } = product;
      const isCalculated =
        !totalQty || isSameNumber(totalQty, calculateTotalQuantity(rate, rateUnit, areaM2));
      return {
        ...buildProductValues(product),
        total: isCalculated ? null : formatAmountInput(totalQty, rateUnit),
      };
    }),
    ...buildEquipmentValues(tank, format),
    water: format.formatQuantityInput('volume', tank.waterL || null, 1),
    ...buildTimeValues(tank.startAt, tank.endAt, timezone),
    wind: format.formatQuantityInput('speed', tank.windKph, 1),
    windDir: tank.windDir ?? null,
    temperature: format.formatQuantityInput('temperature', tank.tempC, 1),
    forecastTime: null,
    siteType: tank.siteType ?? 'turf',
    eppoCode: tank.eppoCode ?? '',
    supervisorId: tank.supervisorId ?? null,
    note: tank.note ?? '',
    acknowledgedWarnings: tank.acknowledgedWarnings ?? [],
  };
}

/** A record is edited as a tank of one product on one area. */
export function buildRecordValues(
  record: ApplicationRecordRead,
  context: ApplicationContext,
): ApplicationValues {
  return {
    ...buildTankValues({ ...record, areaIds: [record.areaId], products: [record] }, context),
    certNo: record.certNo,
    regNumber: record.regNumber,
    activeIngredient: record.activeIngredient,
  };
}
