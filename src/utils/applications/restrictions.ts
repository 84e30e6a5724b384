import type { AreaRead, ProductRead, RestrictionRead, TankMixCreate } from '../../types/api';
import { hasSharedMember, listMemberIds } from '../areas/areas';
import { MS_PER_HOUR, type Instant } from '../dates';

export interface Restriction extends RestrictionRead {
  /** Set while the application is only on this phone, so that nobody else has been warned. */
  isUnsent?: boolean;
}

export function calculateRestrictionEnd(endAt: string, reEntryHours: number): string {
  return new Date(Date.parse(endAt) + reEntryHours * MS_PER_HOUR).toISOString();
}

/** Returns the restrictions that end after instant, the last to end first. */
export function listActiveRestrictions(
  restrictions: Restriction[],
  instant: Instant,
): Restriction[] {
  const instantMs = new Date(instant).getTime();
  return restrictions
    .filter(({ restrictedUntil }) => Date.parse(restrictedUntil) > instantMs)
    .sort(
      (first, second) => Date.parse(second.restrictedUntil) - Date.parse(first.restrictedUntil),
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

/** Returns one restriction per area of tank. The longest re-entry interval of its products applies. */
export function buildTankRestrictions(
  tankMixId: string,
  tank: TankMixCreate,
  { areas, products }: { areas: AreaRead[]; products: ProductRead[] },
): RestrictionRead[] {
  const tankProducts = products.filter(({ id }) =>
    tank.products.some(({ productId }) => productId === id),
  );
  const reEntryHours = Math.max(0, ...tankProducts.map((product) => product.reEntryHours));
  return areas
    .filter(({ id }) => tank.areaIds.includes(id))
    .map((area) => {
      const memberAreaIds = listMemberIds(area);
      return {
        tankMixId,
        areaId: area.id,
        areaName: area.name,
        memberAreaIds,
        restrictedAreaIds: areas
          .filter((other) => hasSharedMember(other, memberAreaIds))
          .map(({ id }) => id),
        productNames: tankProducts.map(({ name }) => name),
        startAt: tank.startAt,
        endAt: tank.endAt,
        restrictedUntil: calculateRestrictionEnd(tank.endAt, reEntryHours),
      };
    });
}
