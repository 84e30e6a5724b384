import { i18n } from '../../i18n';
import type { AreaKind, AreaRead } from '../../types/api';
import { matchesSearch } from '../search';
import { isGroup, sortAreas, sortByHole } from './areas';

export type AreaFilter = AreaKind | 'all' | 'groups' | 'inactive';

const NUMBER_PATTERN = /\d+/g;

export function matchesAreaFilter(area: AreaRead, filter: AreaFilter): boolean {
  if (!area.active) return filter === 'inactive';
  if (isGroup(area)) return filter === 'groups';
  return filter === 'all' || filter === area.kind;
}

/** A number matches only in full, so "7" finds hole 7 and not hole 17. */
function matchesAreaSearch({ name, kind, holeNumber }: AreaRead, searchText: string): boolean {
  const holeTitle = holeNumber === null ? '' : i18n.t('areas.holeTitle', { number: holeNumber });
  const text = `${name} ${i18n.t(`areas.pluralKinds.${kind}`)} ${holeTitle}`;
  const numbers: string[] = text.match(NUMBER_PATTERN) ?? [];
  const searchedNumbers: string[] = searchText.match(NUMBER_PATTERN) ?? [];
  return (
    matchesSearch(text, searchText) && searchedNumbers.every((number) => numbers.includes(number))
  );
}

/** Returns the matching areas in playing order. Areas without a hole come last. */
export function filterAreas(areas: AreaRead[], filter: AreaFilter, searchText: string): AreaRead[] {
  return sortByHole(sortAreas(areas))
    .filter((area) => matchesAreaFilter(area, filter))
    .filter((area) => searchText === '' || matchesAreaSearch(area, searchText));
}
