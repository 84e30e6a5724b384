import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useAreas } from '../../hooks/areas/useAreas';
import { usePeriod } from '../../hooks/records/usePeriod';
import { useUsers } from '../../hooks/users/useUsers';
import type { Period } from '../../utils/periods';
import { useAreaOptions } from '../areas/AreaField';
import { Chip, ChipScroller } from '../common/Chip';
import { buildUserOptions } from '../users/UserField';
import { PeriodSheet } from './PeriodSheet';
import { PickerChip } from './PickerChip';

export interface FilterSelection {
  period: Period;
  userId?: string;
  areaId?: string;
}

interface RecordFilterChipsProps extends PropsWithChildren {
  filters: FilterSelection;
  onChange: (filters: FilterSelection) => void;
}

/**
 * children are further chips, shown first.
 * Deactivated people and areas are offered too, because they keep their records.
 */
export function RecordFilterChips({ filters, onChange, children }: RecordFilterChipsProps) {
  const { t } = useTranslation();
  const [isPeriodOpen, setIsPeriodOpen] = useState(false);
  const periodLabel = usePeriod(filters.period).label;
  const userOptions = buildUserOptions(useUsers().data, (user) =>
    user.active ? undefined : t('records.filters.deactivated'),
  );
  const areaOptions = useAreaOptions({
    selectedIds: useAreas()
      .data.filter((area) => !area.active)
      .map(({ id }) => id),
  });

  return (
    <ChipScroller>
      {children}
      <Chip label={periodLabel} hasMenu onPress={() => setIsPeriodOpen(true)} />
      <PeriodSheet
        isOpen={isPeriodOpen}
        value={filters.period}
        onChange={(period) => onChange({ ...filters, period })}
        onClose={() => setIsPeriodOpen(false)}
      />
      <PickerChip
        title={t('records.filters.area')}
        options={[
          { value: null, label: t('records.filters.wholeCourse'), icon: 'map-outline' },
          ...areaOptions,
        ]}
        value={filters.areaId ?? null}
        onSelect={(areaId) => onChange({ ...filters, areaId: areaId ?? undefined })}
      />
      <PickerChip
        title={t('records.filters.person')}
        options={[
          { value: null, label: t('records.filters.everyone'), icon: 'account-group-outline' },
          ...userOptions,
        ]}
        value={filters.userId ?? null}
        onSelect={(userId) => onChange({ ...filters, userId: userId ?? undefined })}
      />
    </ChipScroller>
  );
}
