import type { ApplicationWarning } from '../../types/api';
import { listMemberIds } from '../areas/areas';
import { listByIds } from '../records';
import { parseQuantity } from '../units';
import {
  readAreaTreated,
  readTimeRange,
  readTotal,
  type ApplicationContext,
  type ApplicationValues,
} from './formValues';
import { isTotalAboveMaximum, listOperatingWarnings, repeatsResistanceGroup } from './rules';

/** The other warnings inform without blocking the save. */
export function requiresAcknowledgement(warning: ApplicationWarning): boolean {
  return ['missingCertificate', 'highWind', 'totalAboveMaximum'].includes(warning);
}

/** A new record takes the user's certificate. A saved record keeps the copy that it was given. */
export function readCertificate(
  values: ApplicationValues,
  { record, operator }: ApplicationContext,
): { certNo: string; certExpiry: string | null } {
  if (!record) return { certNo: operator.sprayCertNo ?? '', certExpiry: operator.sprayCertExpiry };
  const certNo = values.certNo?.trim() ?? '';
  return { certNo, certExpiry: certNo === record.certNo ? record.certExpiry : null };
}

function hasTotalAboveMaximum(values: ApplicationValues, context: ApplicationContext): boolean {
  const areaM2 = readAreaTreated(values, context);
  return values.products.some((productValues) => {
    const product = context.products.get(productValues.productId);
    if (!product || !productValues.total || areaM2 === 0) return false;
    return isTotalAboveMaximum(readTotal(productValues, areaM2), areaM2, product.maxRatePerHa);
  });
}

function hasRepeatedResistanceGroup(
  values: ApplicationValues,
  context: ApplicationContext,
): boolean {
  const productIds = values.products.map(({ productId }) => productId);
  const fungicideUse = {
    memberAreaIds: listByIds(context.areas, values.areaIds).flatMap(listMemberIds),
    resistanceGroups: listByIds(context.products, productIds)
      .filter(({ category }) => category === 'fungicide')
      .flatMap(({ resistanceGroups }) => resistanceGroups),
  };
  const { startAt } = readTimeRange(values, context.timezone);
  return context.latestFungicides.some(
    (previous) =>
      previous.tankMixId !== context.record?.tankMixId &&
      Date.parse(previous.appliedAt) <= Date.parse(startAt) &&
      repeatsResistanceGroup(fungicideUse, previous),
  );
}

export function listWarnings(
  values: ApplicationValues,
  context: ApplicationContext,
): ApplicationWarning[] {
  const warnings = listOperatingWarnings({
    ...readCertificate(values, context),
    applicationDate: values.date,
    windKph: parseQuantity(values.wind, context.format.getUnit('speed')) ?? 0,
  });
  if (hasTotalAboveMaximum(values, context)) warnings.push('totalAboveMaximum');
  if (hasRepeatedResistanceGroup(values, context)) warnings.push('repeatedResistanceGroup');
  return warnings;
}

/** Removes the acknowledgement of a warning whose cause the user has since corrected. */
export function dropStaleAcknowledgements(
  values: ApplicationValues,
  context: ApplicationContext,
): ApplicationValues {
  const warnings = listWarnings(values, context);
  const acknowledgedWarnings = values.acknowledgedWarnings.filter((warning) =>
    warnings.includes(warning),
  );
  return { ...values, acknowledgedWarnings };
}
