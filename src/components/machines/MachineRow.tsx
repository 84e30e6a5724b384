import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import type { MachineRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import {
  getMachineStatus,
  MACHINE_ICONS,
  MACHINE_STATUS_STYLES,
} from '../../utils/machines/machines';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';
import { MachineStatusBadge } from './MachineStatusBadge';

export function MachineRow({ machine }: { machine: MachineRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormat();
  const isUnsent = useUnsentWrite(machine.id) !== undefined;
  const status = getMachineStatus(machine);
  return (
    <ListRow
      title={machine.name}
      subtitle={joinDetails(
        formatQuantity('meterHours', machine.hourMeter),
        t(`machines.categories.${machine.category}`),
      )}
      icon={MACHINE_ICONS[machine.category]}
      tone={MACHINE_STATUS_STYLES[status].tone}
      badges={
        (isUnsent || status !== 'ready') && (
          <>
            {status !== 'ready' && <MachineStatusBadge status={status} />}
            <SyncBadge recordId={machine.id} />
          </>
        )
      }
      onPress={() => navigation.navigate('MachineDetail', { machineId: machine.id })}
    />
  );
}
