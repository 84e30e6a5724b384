import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import { HoursTab } from '../../components/records/HoursTab';
import { MachinesTab } from '../../components/records/MachinesTab';
import { PickerChip } from '../../components/records/PickerChip';
import {
  RecordFilterChips,
  type FilterSelection,
} from '../../components/records/RecordFilterChips';
import { RecordTabs } from '../../components/records/RecordTabs';
import { SpraysTab } from '../../components/records/SpraysTab';
import { TurfTab } from '../../components/records/TurfTab';
import { useFormat } from '../../hooks/common/useFormat';
import { useMeasurementTypeOptions } from '../../hooks/measurements/useMeasurementTypeOptions';
import { usePeriod } from '../../hooks/records/usePeriod';
import type { TabRoutes } from '../../navigation/routes';
import type { MeasurementType, ReportType } from '../../types/api';

const KINDS = ['hours', 'machines', 'sprays', 'turf'] as const;

const REPORT_TYPES_BY_KIND: Record<(typeof KINDS)[number], ReportType> = {
  hours: 'hours',
  machines: 'machineUsage',
  sprays: 'sprayRegister',
  turf: 'measurements',
};

export function RecordsScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Records'>) {
  const { t } = useTranslation();
  const stackNavigation = useNavigation();
  const { formatDateRange } = useFormat();
  const typeOptions = useMeasurementTypeOptions();
  const [selection, setSelection] = useState<FilterSelection>({ period: 'last30Days' });
  const [measurementType, setMeasurementType] = useState<MeasurementType>('greenSpeedFt');
  const { from, to } = usePeriod(selection.period);
  const kind = route.params?.tab ?? 'hours';
  const filters = { from, to, userId: selection.userId, areaId: selection.areaId };

  const filterChips = (
    <RecordFilterChips filters={selection} onChange={setSelection}>
      {kind === 'turf' && (
        <PickerChip
          title={t('measurements.type')}
          options={typeOptions}
          value={measurementType}
          onSelect={setMeasurementType}
        />
      )}
    </RecordFilterChips>
  );

  return (
    <Screen
      title={t('tabs.records')}
      subtitle={formatDateRange(from, to)}
      headerAction={
        <>
          <IconButton
            icon="history"
            label={t('history.courseTitle')}
            variant="tinted"
            onPress={() => stackNavigation.navigate('CourseHistory')}
          />
          <IconButton
            icon="export-variant"
            label={t('records.export')}
            variant="tinted"
            onPress={() =>
              stackNavigation.navigate('Reports', { type: REPORT_TYPES_BY_KIND[kind], ...filters })
            }
          />
        </>
      }
    >
      <RecordTabs kinds={KINDS} value={kind} onChange={(tab) => navigation.setParams({ tab })} />
      {kind === 'hours' && (
        <HoursTab
          filters={filters}
          onSelectUser={(userId) => setSelection({ ...selection, userId })}
        >
          {filterChips}
        </HoursTab>
      )}
      {kind === 'machines' && <MachinesTab filters={filters}>{filterChips}</MachinesTab>}
      {kind === 'sprays' && <SpraysTab filters={filters}>{filterChips}</SpraysTab>}
      {kind === 'turf' && (
        <TurfTab filters={{ ...filters, type: measurementType }}>{filterChips}</TurfTab>
      )}
    </Screen>
  );
}
