import { useTranslation } from 'react-i18next';

import type { AreaRead } from '../../types/api';
import { matchesAreaFilter, type AreaFilter } from '../../utils/areas/areaFilters';
import { AREA_KINDS } from '../../utils/areas/areas';
import { CountChips } from '../common/CountChips';
import type { Option } from '../common/OptionList';
import { SearchInput } from '../common/SearchInput';
import { Segments } from '../common/Segments';

interface AreaListControlsProps {
  areas: AreaRead[];
  filter: AreaFilter;
  searchText: string;
  onFilterChange: (filter: AreaFilter) => void;
  onSearchChange: (searchText: string) => void;
}

export function AreaListControls({
  areas,
  filter,
  searchText,
  onFilterChange,
  onSearchChange,
}: AreaListControlsProps) {
  const { t } = useTranslation();
  const tab = filter === 'groups' || filter === 'inactive' ? filter : 'all';
  const tabs: Option<AreaFilter>[] = [
    { value: 'all', label: t('areas.title') },
    { value: 'groups', label: t('areas.groups') },
  ];
  if (tab === 'inactive' || areas.some(({ active }) => !active)) {
    tabs.push({ value: 'inactive', label: t('areas.inactive') });
  }
  return (
    <>
      <Segments options={tabs} value={tab} onChange={onFilterChange} />
      <SearchInput
        value={searchText}
        onChange={onSearchChange}
        placeholder={tab === 'groups' ? undefined : t('areas.searchPlaceholder')}
      />
      {tab === 'all' && (
        <CountChips
          options={AREA_KINDS.map((kind) => ({
            value: kind,
            label: t(`areas.pluralKinds.${kind}`),
            count: areas.filter((area) => matchesAreaFilter(area, kind)).length,
          }))}
          value={filter === 'all' ? null : filter}
          onChange={(kind) => onFilterChange(kind ?? 'all')}
        />
      )}
    </>
  );
}
