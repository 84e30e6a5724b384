import type { AreaKind, AreaRead } from '../../types/api';
import { sumValues } from '../numbers';
import { indexById } from '../records';
import { sortByName } from '../search';

/** In the order in which every list shows them. */
export const AREA_KINDS: AreaKind[] = ['green', 'tee', 'fairway', 'rough', 'bunker', 'other'];

/** Sorts an area without a hole after every hole. */
const NO_HOLE_ORDER = Number.MAX_SAFE_INTEGER;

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

/** Returns a copy with groups first, by kind and then by first hole. Areas follow by kind and name. */
export function sortAreas(areas: AreaRead[]): AreaRead[] {
  const areasById = indexById(areas);
  const getFirstHole = ({ memberIds }: AreaRead): number =>
    Math.min(
      NO_HOLE_ORDER,
      ...memberIds.map((id) => areasById.get(id)?.holeNumber ?? NO_HOLE_ORDER),
    );
  return sortByName(areas).sort(
    (first, second) =>
      Number(isGroup(second)) - Number(isGroup(first)) ||
      AREA_KINDS.indexOf(first.kind) - AREA_KINDS.indexOf(second.kind) ||
      getFirstHole(first) - getFirstHole(second) ||
      second.memberIds.length - first.memberIds.length,
  );
}

/** Returns a copy in playing order. Areas on the same hole keep their order. */
export function sortByHole(areas: AreaRead[]): AreaRead[] {
  return [...areas].sort(
    (first, second) => (first.holeNumber ?? NO_HOLE_ORDER) - (second.holeNumber ?? NO_HOLE_ORDER),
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
