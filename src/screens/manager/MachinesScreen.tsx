import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountChips } from '../../components/common/CountChips';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchInput } from '../../components/common/SearchInput';
import { ListScreen } from '../../components/layout/ListScreen';
import { MachineRow } from '../../components/machines/MachineRow';
import { AddOrImportButtons } from '../../components/spreadsheets/AddOrImportButtons';
import { useIsAdmin } from '../../context/AccountContext';
import { useMachines } from '../../hooks/machines/useMachines';
import type { StackScreenProps } from '../../navigation/routes';
import { groupItems } from '../../utils/lists';
import { getMachineStatus, type MachineStatus } from '../../utils/machines/machines';
import { matchesSearch, sortByName } from '../../utils/search';

const STATUS_ORDER: MachineStatus[] = [
  'outOfService',
  'serviceDue',
  'serviceSoon',
  'ready',
  'inactive',
];

const SECTIONS_BY_STATUS = {
  outOfService: 'attention',
  serviceDue: 'attention',
  serviceSoon: 'attention',
  ready: 'ready',
  inactive: 'inactive',
} as const;

export function MachinesScreen({ navigation }: StackScreenProps<'Machines'>) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const query = useMachines();
  const [searchText, setSearchText] = useState('');
  const [selectedStatus, setSelectedStatus] = useState<MachineStatus | null>(null);

  const hasMachines = query.data.length > 0;
  const machinesByStatus = groupItems(sortByName(query.data), getMachineStatus);
  const visibleMachines = (selectedStatus ? [selectedStatus] : STATUS_ORDER)
    .flatMap((status) => machinesByStatus.get(status) ?? [])
    .filter(({ name, category }) =>
      matchesSearch(`${name} ${t(`machines.categories.${category}`)}`, searchText),
    );
  const statusOptions = STATUS_ORDER.map((status) => ({
    value: status,
    label: t(`machines.statuses.${status}`),
    count: machinesByStatus.get(status)?.length ?? 0,
  }));

  return (
    <ListScreen
      title={t('machines.title')}
      query={query}
      items={visibleMachines}
      renderRow={(machine) => <MachineRow machine={machine} />}
      getSectionTitle={(machine) =>
        t(`machines.sections.${SECTIONS_BY_STATUS[getMachineStatus(machine)]}`)
      }
      controls={
        hasMachines && (
          <>
            <SearchInput
              value={searchText}
              onChange={setSearchText}
              placeholder={t('machines.search')}
            />
            <CountChips
              options={statusOptions}
              value={selectedStatus}
              onChange={setSelectedStatus}
            />
          </>
        )
      }
      emptyState={
        hasMachines ? (
          <EmptyState icon="magnify" tone="neutral" title={t('states.noMatches')} />
        ) : (
          <EmptyState
            icon="tractor-variant"
            tone="warning"
            title={t('machines.emptyTitle')}
            message={t(isAdmin ? 'machines.emptyMessage' : 'machines.addedByAdmin')}
          />
        )
      }
      actions={
        isAdmin && (
          <AddOrImportButtons
            resource="machines"
            addAction={{
              label: t('machines.add'),
              onPress: () => navigation.navigate('MachineForm'),
            }}
          />
        )
      }
    />
  );
}
