import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../components/common/ActionTile';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { Row } from '../../components/common/Row';
import { GradientScreen } from '../../components/layout/GradientScreen';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { RecentMachineLogs } from '../../components/machineLogs/RecentMachineLogs';
import { HourMeterPanel } from '../../components/machines/HourMeterPanel';
import { MachineMenu } from '../../components/machines/MachineMenu';
import { ServiceHistory } from '../../components/machines/ServiceHistory';
import { useIsAdmin } from '../../context/AccountContext';
import { useMachineLogs } from '../../hooks/machineLogs/useMachineLogs';
import { useMachine } from '../../hooks/machines/useMachines';
import { useMachineServices } from '../../hooks/machines/useMachineServices';
import { combineQueryStates } from '../../hooks/sync/queryState';
import type { StackScreenProps } from '../../navigation/routes';

const RECENT_LOG_COUNT = 5;

export function MachineDetailScreen({ route, navigation }: StackScreenProps<'MachineDetail'>) {
  const { t } = useTranslation();
  const { machineId } = route.params;
  const isAdmin = useIsAdmin();
  const machineQuery = useMachine(machineId);
  const servicesQuery = useMachineServices(machineId);
  const logsQuery = useMachineLogs({ machineId, limit: RECENT_LOG_COUNT });
  const machine = machineQuery.data;
  if (!machine) return <MissingRecordScreen title={t('machines.machine')} query={machineQuery} />;

  const { refetch } = combineQueryStates(machineQuery, servicesQuery, logsQuery);
  return (
    <GradientScreen
      title={machine.name}
      overline={t(`machines.categories.${machine.category}`)}
      headerAction={isAdmin && <MachineMenu machine={machine} />}
      headerContent={<HourMeterPanel machine={machine} />}
      query={{ ...machineQuery, refetch }}
    >
      <RejectionBanner recordId={machineId} />
      {machine.active && (
        <Row>
          <ActionTile
            label={t('machineServices.record')}
            icon="wrench-outline"
            tone="success"
            onPress={() => navigation.navigate('MachineServiceForm', { machineId })}
          />
          <ActionTile
            label={t('machines.logUse')}
            icon="engine-outline"
            tone="info"
            onPress={() => navigation.navigate('MachineLogForm', { machineId })}
          />
          <ActionTile
            label={t('machines.reportIssue')}
            icon="camera-outline"
            tone="danger"
            onPress={() => navigation.navigate('IssueForm', { machineId })}
          />
        </Row>
      )}
      <ServiceHistory machine={machine} query={servicesQuery} />
      <RecentMachineLogs query={logsQuery} />
    </GradientScreen>
  );
}
