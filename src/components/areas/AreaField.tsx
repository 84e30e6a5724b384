import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAreas } from '../../hooks/areas/useAreas';
import { useFormat } from '../../hooks/common/useFormat';
import { useFormField } from '../../hooks/forms/useFormField';
import type { AreaRead } from '../../types/api';
import { isGroup, sortAreas } from '../../utils/areas/areas';
import { joinDetails } from '../../utils/lists';
import type { Option } from '../common/OptionList';
import {
  MultiPickerField,
  PickerField,
  type MultiPickerFieldProps,
  type PickerFieldProps,
} from '../forms/PickerField';
import { getAreaAppearance } from './areaAppearance';

interface AreaOptionFilter {
  /** Restricts the choice, such as to single greens. */
  isSelectable?: (area: AreaRead) => boolean;
}

/** Returns an option for each active area and group, and for any of selectedIds. */
export function useAreaOptions({
  selectedIds = [],
  isSelectable = () => true,
}: AreaOptionFilter & { selectedIds?: (string | null)[] } = {}): Option<string>[] {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  const areas = useAreas().data;
  const options = useMemo(
    () =>
      sortAreas(areas).map((area) => ({
        area,
        value: area.id,
        label: area.name,
        description: joinDetails(
          isGroup(area) && t('areas.count', { count: area.memberIds.length }),
          formatArea(area.sizeM2),
        ),
        ...getAreaAppearance(area),
      })),
    [areas, formatArea, t],
  );
  return options.filter(
    ({ area }) => (area.active && isSelectable(area)) || selectedIds.includes(area.id),
  );
}

/** Holds the id of one area or group, or null. */
export function AreaField(fieldProps: Omit<PickerFieldProps<string>, 'options'>) {
  const { t } = useTranslation();
  const { value } = useFormField<string | null>(fieldProps.name);
  return (
    <PickerField
      recentName="areas"
      emptyMessage={t('areas.noOptions')}
      {...fieldProps}
      options={useAreaOptions({ selectedIds: [value] })}
    />
  );
}

export function MultiAreaField({
  isSelectable,
  ...fieldProps
}: Omit<MultiPickerFieldProps<string>, 'options'> & AreaOptionFilter) {
  const { t } = useTranslation();
  const { value: selectedIds } = useFormField<string[]>(fieldProps.name);
  return (
    <MultiPickerField
      recentName="areas"
      emptyMessage={t('areas.noOptions')}
      {...fieldProps}
      options={useAreaOptions({ selectedIds, isSelectable })}
    />
  );
}
