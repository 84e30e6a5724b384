import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/lists';
import { sumValues } from '../../utils/numbers';
import { Chip, ChipScroller } from './Chip';

interface CountChipsProps<Value> {
  /** Each item of the list is counted in exactly one option. */
  options: { value: Value; label: string; count: number }[];
  /** Null selects "All". */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A list's filter chips. An option without items is left out, unless it is selected. */
export function CountChips<Value>({ options, value, onChange }: CountChipsProps<Value>) {
  const { t } = useTranslation();
  const allOption = {
    value: null,
    label: t('common.all'),
    count: sumValues(options.map(({ count }) => count)),
  };
  const visibleOptions = options.filter((option) => option.count > 0 || option.value === value);
  return (
    <ChipScroller>
      {[allOption, ...visibleOptions].map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={joinDetails(option.label, String(option.count))}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScroller>
  );
}
