import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useMachineActions } from '../../hooks/machines/useMachineActions';
import type { MachineRead, MachineUpdate } from '../../types/api';
import { MACHINE_STATUS_STYLES } from '../../utils/machines/machines';
import { HeaderMenu } from '../layout/HeaderMenu';

export function MachineMenu({ machine }: { machine: MachineRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { updateMachine } = useMachineActions();
  const { outOfService, active } = machine;

  function saveChanges(changes: MachineUpdate): void {
    updateMachine(machine, changes).then(
      () => showToast({ message: t('machines.saved') }),
      showError,
    );
  }

  return (
    <HeaderMenu
      title={machine.name}
      actions={[
        {
          label: t('machines.edit'),
          icon: 'pencil-outline',
          tone: 'info',
          onPress: () => navigation.navigate('MachineForm', { machineId: machine.id }),
        },
        {
          label: t(outOfService ? 'machines.returnToService' : 'machines.markOutOfService'),
          description: outOfService ? undefined : t('machines.outOfServiceHint'),
          ...MACHINE_STATUS_STYLES[outOfService ? 'ready' : 'outOfService'],
          onPress: () => saveChanges({ outOfService: !outOfService }),
        },
        {
          label: t(active ? 'machines.deactivate' : 'machines.reactivate'),
          description: active ? t('machines.deactivateHint') : undefined,
          ...MACHINE_STATUS_STYLES.inactive,
          onPress: () => saveChanges({ active: !active }),
        },
      ]}
    />
  );
}
