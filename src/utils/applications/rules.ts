/** The server's rules that must also work offline. dev/rule-cases has the cases of both. */

import { v5 as createUuidV5 } from 'uuid';

import type { ApplicationRecordRead, ApplicationWarning, RateUnit } from '../../types/api';
import { sumValues } from '../numbers';
import { convertToRatePerHa } from '../products/rateUnits';
import { M2_PER_HECTARE } from '../units';

export const HIGH_WIND_KPH = 20;
/** A total may imply a rate this much above the maximum: a sprayer's output is never exact. */
const TOTAL_TOLERANCE = 0.05;
/** Absorbs the rounding of a unit conversion, so that a value equal to its limit passes. */
const CONVERSION_TOLERANCE = 1e-9;

function exceedsLimit(value: number, limit: number): boolean {
  return value > limit * (1 + CONVERSION_TOLERANCE);
}

/** Returns litres for a volume rate, and kilograms for a mass rate. */
export function calculateTotalQuantity(rate: number, rateUnit: RateUnit, areaM2: number): number {
  return (convertToRatePerHa(rate, rateUnit) * areaM2) / M2_PER_HECTARE;
}

export function isRateAboveMaximum(
  rate: number,
  rateUnit: RateUnit,
  maxRatePerHa: number,
): boolean {
  return exceedsLimit(convertToRatePerHa(rate, rateUnit), maxRatePerHa);
}

export function isTotalAboveMaximum(
  totalQty: number,
  areaM2: number,
  maxRatePerHa: number,
): boolean {
  const maxQuantity = (maxRatePerHa * areaM2) / M2_PER_HECTARE;
  return exceedsLimit(totalQty, maxQuantity * (1 + TOTAL_TOLERANCE));
}

/** Returns each area's fraction of the tank. */
export function calculateAreaShares(sizesM2: number[]): number[] {
  const totalSizeM2 = sumValues(sizesM2);
  return sizesM2.map((sizeM2) => sizeM2 / totalSizeM2);
}

/** The server derives the same id, so a record can be edited before it has synced. */
export function deriveRecordId(tankMixId: string, productId: string, areaId: string): string {
  return createUuidV5(`${productId}/${areaId}`, tankMixId);
}

interface OperatingConditions {
  certNo: string;
  /** The last local date that the certificate covers. */
  certExpiry: string | null;
  applicationDate: string;
  windKph: number;
}

export function listOperatingWarnings({
  certNo,
  certExpiry,
  applicationDate,
  windKph,
}: OperatingConditions): ApplicationWarning[] {
  const warnings: ApplicationWarning[] = [];
  if (!certNo) warnings.push('missingCertificate');
  else if (certExpiry && certExpiry < applicationDate) warnings.push('expiredCertificate');
  if (exceedsLimit(windKph, HIGH_WIND_KPH)) warnings.push('highWind');
  return warnings;
}

type FungicideUse = Pick<ApplicationRecordRead, 'memberAreaIds' | 'resistanceGroups'>;

export function repeatsResistanceGroup(current: FungicideUse, previous: FungicideUse): boolean {
  return (
    current.memberAreaIds.some((areaId) => previous.memberAreaIds.includes(areaId)) &&
    current.resistanceGroups.some((group) => previous.resistanceGroups.includes(group))
  );
}
