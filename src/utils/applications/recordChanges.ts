/** Builds a record as the server will store it, so that a queued write can be shown at once. */

import type {
  ApplicationRecordRead,
  ApplicationRecordUpdate,
  AreaRead,
  CertificateHolderRead,
  MachineRead,
  ProductRead,
  TankMixCreate,
  UserRead,
} from '../../types/api';
import { listMemberIds, sumSizesM2 } from '../areas/areas';
import { MS_PER_HOUR } from '../dates';
import { listByIds } from '../records';
import { calculateRestrictionEnd } from './restrictions';
import { calculateAreaShares, calculateTotalQuantity, deriveRecordId } from './rules';

const LOCK_DELAY_MS = 24 * MS_PER_HOUR;

/** The records that an application refers to, by id. */
export interface ApplicationReferences {
  products: Map<string, ProductRead>;
  areas: Map<string, AreaRead>;
  machines: Map<string, MachineRead>;
  supervisors: Map<string, CertificateHolderRead>;
  operator: UserRead;
}

type ProductSnapshot = Pick<
  ApplicationRecordRead,
  | 'productId'
  | 'productName'
  | 'productCategory'
  | 'manufacturer'
  | 'regNumber'
  | 'activeIngredient'
  | 'resistanceGroups'
  | 'maxRatePerHa'
  | 'reEntryHours'
  | 'unit'
>;

type AreaSnapshot = Pick<
  ApplicationRecordRead,
  'areaId' | 'areaName' | 'memberAreaIds' | 'memberAreaNames'
>;

/** The values of the fields that a tank mix may omit, and of those that only the server sets. */
const RECORD_DEFAULTS = {
  taskId: null,
  machineId: null,
  machineName: null,
  supervisorId: null,
  supervisorName: null,
  supervisorCertNo: null,
  lat: null,
  lon: null,
  tankSizeL: null,
  windDir: null,
  target: '',
  method: 'boomSprayer',
  siteType: 'turf',
  eppoCode: '',
  note: '',
  warnings: [],
  acknowledgedWarnings: [],
  correctedAt: null,
  amendsId: null,
  amendedById: null,
  amendmentReason: null,
  amendmentAuthorName: null,
  voided: false,
} satisfies Partial<ApplicationRecordRead>;

/** Only the latest copy of a record counts, and only if it is not voided. */
export function isEffective({ amendedById, voided }: ApplicationRecordRead): boolean {
  return amendedById === null && !voided;
}

function copyProduct(product: ProductRead): ProductSnapshot {
  return {
    productId: product.id,
    productName: product.name,
    productCategory: product.category,
    manufacturer: product.manufacturer,
    regNumber: product.regNumber,
    activeIngredient: product.activeIngredient,
    resistanceGroups: product.resistanceGroups,
    maxRatePerHa: product.maxRatePerHa,
    reEntryHours: product.reEntryHours,
    unit: product.unit,
  };
}

function copyArea(area: AreaRead, areas: Map<string, AreaRead>): AreaSnapshot {
  const memberAreaIds = listMemberIds(area);
  const memberAreaNames = listByIds(areas, memberAreaIds).map(({ name }) => name);
  return { areaId: area.id, areaName: area.name, memberAreaIds, memberAreaNames };
}

/** The lock counts from the server's receipt, which for an unsent write is now at the earliest. */
export function buildLockFields(
  sentAtMs: number | null,
): Pick<ApplicationRecordRead, 'createdAt' | 'locksAt' | 'locked'> {
  const receivedAtMs = sentAtMs ?? Date.now();
  return {
    createdAt: new Date(receivedAtMs).toISOString(),
    locksAt: new Date(receivedAtMs + LOCK_DELAY_MS).toISOString(),
    locked: false,
  };
}

/** Returns one record per product and area, with the tank's amounts split by area size. */
export function buildTankRecords(
  {
    recordId: tankMixId,
    body,
    sentAtMs,
  }: { recordId: string; body: TankMixCreate; sentAtMs: number | null },
  { operator, ...references }: ApplicationReferences,
): ApplicationRecordRead[] {
  const { products: tankProducts, areaIds, ...tank } = body;
  const areas = listByIds(references.areas, areaIds);
  const areaTreatedM2 = tank.areaTreatedM2 ?? sumSizesM2(areas);
  const shares = calculateAreaShares(areas.map(({ sizeM2 }) => sizeM2));
  const commonFields = {
    ...RECORD_DEFAULTS,
    ...tank,
    ...buildLockFields(sentAtMs),
    tankMixId,
    courseId: operator.courseId,
    userId: operator.id,
    userName: operator.name,
    certNo: operator.sprayCertNo ?? '',
    certExpiry: operator.sprayCertExpiry,
    machineName: references.machines.get(tank.machineId ?? '')?.name ?? null,
    supervisorName: references.supervisors.get(tank.supervisorId ?? '')?.name ?? null,
    warnings: tank.acknowledgedWarnings ?? [],
  };

  return tankProducts.flatMap((tankProduct) => {
    const product = references.products.get(tankProduct.productId);
    if (!product) return [];
    const { rate, rateUnit } = tankProduct;
    const totalQty = tankProduct.totalQty ?? calculateTotalQuantity(rate, rateUnit, areaTreatedM2);
    return areas.map((area, index) => {
      const share = shares[index] ?? 0;
      return {
        ...commonFields,
        ...tankProduct,
        ...copyProduct(product),
        ...copyArea(area, references.areas),
        id: deriveRecordId(tankMixId, product.id, area.id),
        areaTreatedM2: areaTreatedM2 * share,
        totalQty: totalQty * share,
        waterL: (tank.waterL ?? 0) * share,
        restrictedUntil: calculateRestrictionEnd(tank.endAt, product.reEntryHours),
      };
    });
  });
}

/** changes holds only the fields that differ, so each id in it replaces the copied details. */
export function applyRecordChanges(
  record: ApplicationRecordRead,
  changes: ApplicationRecordUpdate,
  { products, areas, machines, supervisors }: ApplicationReferences,
): ApplicationRecordRead {
  const { productId = '', areaId = '', machineId, supervisorId } = changes;
  const product = products.get(productId);
  const area = areas.get(areaId);
  const changedRecord = {
    ...record,
    ...(product && copyProduct(product)),
    ...(area && copyArea(area, areas)),
    ...(machineId !== undefined && { machineName: machines.get(machineId ?? '')?.name ?? null }),
    ...(supervisorId !== undefined && {
      supervisorName: supervisors.get(supervisorId ?? '')?.name ?? null,
      supervisorCertNo: null,
    }),
    ...changes,
  };
  const restrictedUntil = calculateRestrictionEnd(changedRecord.endAt, changedRecord.reEntryHours);
  return { ...changedRecord, restrictedUntil };
}
