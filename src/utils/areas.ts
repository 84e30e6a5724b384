import type { AreaKind, AreaRead } from '../types/api';
import { sumValues } from './numbers';
import { sortByName } from './search';

/** In the order in which every list shows them. */
export const AREA_KINDS: AreaKind[] = ['green', 'tee', 'fairway', 'rough', 'bunker', 'other'];

export function isGroup(area: AreaRead): boolean {
  return area.polygon === null;
}

/** Returns a group's memberIds, or a single area's own id. */
export function listMemberIds(area: Pick<AreaRead, 'id' | 'memberIds'>): string[] {
  return area.memberIds.length > 0 ? area.memberIds : [area.id];
}

/** Returns whether area, or any member of a group, is one of memberIds. */
export function hasSharedMember(
  area: Pick<AreaRead, 'id' | 'memberIds'>,
  memberIds: string[],
): boolean {
  return listMemberIds(area).some((id) => memberIds.includes(id));
}

/** Returns a copy with groups first, then by kind. The largest group of a kind leads it. */
export function sortAreas(areas: AreaRead[]): AreaRead[] {
  return sortByName(areas).sort(
    (first, second) =>
      Number(isGroup(second)) - Number(isGroup(first)) ||
      AREA_KINDS.indexOf(first.kind) - AREA_KINDS.indexOf(second.kind) ||
      second.memberIds.length - first.memberIds.length,
  );
}

export function sumSizesM2(areas: { sizeM2: number }[]): number {
  return sumValues(areas.map(({ sizeM2 }) => sizeM2));
}

/** Returns a group's members, or the groups that contain a single area. */
export function listRelatedAreas(area: AreaRead, areas: AreaRead[]): AreaRead[] {
  const memberIds = new Set(area.memberIds);
  return sortAreas(
    areas.filter(
      (other) => other.active && (memberIds.has(other.id) || other.memberIds.includes(area.id)),
    ),
  );
}
