import type { RestrictionRead } from '../../types/api';
import { MS_PER_HOUR, type Instant } from '../dates';

export interface Restriction extends RestrictionRead {
  /** Set while the restriction is only on this phone, so that nobody else has been warned. */
  isUnsent?: boolean;
}

export function calculateRestrictionEnd(endAt: string, reEntryHours: number): string {
  return new Date(Date.parse(endAt) + reEntryHours * MS_PER_HOUR).toISOString();
}

export function sortByLatestEnd(restrictions: Restriction[]): Restriction[] {
  return [...restrictions].sort(
    (first, second) => Date.parse(second.restrictedUntil) - Date.parse(first.restrictedUntil),
  );
}

/** Returns the restrictions that end after instant, the last to end first. */
export function listActiveRestrictions(
  restrictions: Restriction[],
  instant: Instant,
): Restriction[] {
  const instantMs = new Date(instant).getTime();
  return sortByLatestEnd(
    restrictions.filter(({ restrictedUntil }) => Date.parse(restrictedUntil) > instantMs),
  );
}

/** Returns the restriction that keeps an area or group closed for longest after instant. */
export function findRestriction(
  restrictions: Restriction[],
  areaId: string | null,
  instant: Instant,
): Restriction | undefined {
  return listActiveRestrictions(restrictions, instant).find(({ restrictedAreaIds }) =>
    restrictedAreaIds.some((id) => id === areaId),
  );
}
