import { isUnsent, listChangedIds, type QueuedWrite } from '../../sync/writes';
import type { ApplicationRecordRead, AreaRead, RestrictionRead } from '../../types/api';
import { isEffective, type ApplicationReferences } from '../../utils/applications/recordChanges';
import { sortByLatestEnd, type Restriction } from '../../utils/applications/restrictions';
import { hasSharedMember } from '../../utils/areas/areas';
import { groupItems } from '../../utils/lists';
import { applyApplicationWrite } from './applyApplicationWrite';

/** The records of one tank on one area share a restriction. */
function getRestrictionKey({ tankMixId, areaId }: RestrictionRead | ApplicationRecordRead): string {
  return `${tankMixId} ${areaId}`;
}

function buildRestriction(record: ApplicationRecordRead, areas: AreaRead[]): RestrictionRead {
  return {
    tankMixId: record.tankMixId,
    areaId: record.areaId,
    areaName: record.areaName,
    memberAreaIds: record.memberAreaIds,
    restrictedAreaIds: areas
      .filter((area) => hasSharedMember(area, record.memberAreaIds))
      .map(({ id }) => id),
    productNames: [record.productName],
    startAt: record.startAt,
    endAt: record.endAt,
    restrictedUntil: record.restrictedUntil,
  };
}

/** A restriction that has other products keeps its end, since their own intervals are unknown. */
function excludeRecords(
  restrictions: Restriction[],
  records: ApplicationRecordRead[],
): Restriction[] {
  return restrictions.flatMap((restriction) => {
    const excludedNames = records
      .filter((record) => getRestrictionKey(record) === getRestrictionKey(restriction))
      .map(({ productName }) => productName);
    const productNames = restriction.productNames.filter((name) => !excludedNames.includes(name));
    return productNames.length > 0 ? { ...restriction, productNames } : [];
  });
}

/** Returns one restriction per key. The latest end applies. */
function mergeRestrictions(restrictions: Restriction[]): Restriction[] {
  return [...groupItems(restrictions, getRestrictionKey).values()].flatMap((group) => {
    const [longestRestriction] = sortByLatestEnd(group);
    const productNames = [...new Set(group.flatMap((item) => item.productNames))].sort();
    return longestRestriction ? { ...longestRestriction, productNames } : [];
  });
}

/** storedRecords are the server's copies of the records that writes edit, amend or delete. */
export function applyRestrictionWrites(
  restrictions: RestrictionRead[],
  writes: QueuedWrite[],
  storedRecords: ApplicationRecordRead[],
  references: ApplicationReferences,
): Restriction[] {
  const unsentIds = writes.filter(isUnsent).flatMap(listChangedIds);
  const isCoveredByServer = (record: ApplicationRecordRead): boolean =>
    restrictions.some(
      (restriction) =>
        getRestrictionKey(restriction) === getRestrictionKey(record) &&
        Date.parse(restriction.restrictedUntil) >= Date.parse(record.restrictedUntil),
    );
  const queuedRestrictions = writes
    .reduce((records, write) => applyApplicationWrite(records, write, references), storedRecords)
    .filter(isEffective)
    .map((record) => ({
      ...buildRestriction(record, [...references.areas.values()]),
      isUnsent: unsentIds.includes(record.id) && !isCoveredByServer(record),
    }));
  return mergeRestrictions([
    ...excludeRecords(restrictions, storedRecords.filter(isEffective)),
    ...queuedRestrictions,
  ]);
}
