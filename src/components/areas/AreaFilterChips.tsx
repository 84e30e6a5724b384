import { useTranslation } from 'react-i18next';

import type { AreaRead } from '../../types/api';
import { matchesAreaFilter, type AreaFilter } from '../../utils/areaFilters';
import { AREA_KINDS } from '../../utils/areas';
import { Chip, ChipScroller } from '../common/Chip';
import type { Option } from '../common/OptionList';

interface AreaFilterChipsProps {
  areas: AreaRead[];
  filter: AreaFilter;
  onChange: (filter: AreaFilter) => void;
}

/** A chip with a count for each kind that the course has. */
export function AreaFilterChips({ areas, filter, onChange }: AreaFilterChipsProps) {
  const { t } = useTranslation();
  const options: Option<AreaFilter>[] = [
    { value: 'all', label: t('common.all') },
    ...AREA_KINDS.map((kind) => ({ value: kind, label: t(`areas.pluralKinds.${kind}`) })),
    { value: 'inactive', label: t('areas.inactive') },
  ];
  return (
    <ChipScroller>
      {options.map(({ value, label }) => {
        const areaCount = areas.filter((area) => matchesAreaFilter(area, value)).length;
        if (areaCount === 0 && value !== filter) return null;
        return (
          <Chip
            key={value}
            role="radio"
            label={`${label} ${areaCount}`}
            isSelected={value === filter}
            onPress={() => onChange(value)}
          />
        );
      })}
    </ChipScroller>
  );
}
