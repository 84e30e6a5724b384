import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useMachineLogs } from '../../hooks/machineLogs/useMachineLogs';
import { useMachines } from '../../hooks/machines/useMachines';
import { useMachineSummary } from '../../hooks/records/useSummaries';
import type { MachineRead, MachineSummary } from '../../types/api';
import { describeNextService, getMachineStatus } from '../../utils/machines/machines';
import type { RecordFilter } from '../../utils/recordFilters';
import { indexById } from '../../utils/records';
import { HorizontalBarChart } from '../charts/HorizontalBarChart';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { MachineStatusBadge } from '../machines/MachineStatusBadge';
import { MachineLogList } from './LogLists';
import { SummaryBoundary, SummaryFigure } from './SummaryParts';

/** Counts every active machine, including those that nobody used in the period. */
function ServiceBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useMachines().data.filter(({ active, serviceDue }) => active && serviceDue).length;

  return (
    <Banner
      tone={count > 0 ? 'warning' : 'neutral'}
      icon="wrench-outline"
      title={count > 0 ? t('records.machines.due', { count }) : t('records.machines.fleet')}
      onPress={() => navigation.navigate('Machines')}
    />
  );
}

function ServiceState({ machine }: { machine: MachineRead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = getMachineStatus(machine);

  return (
    <Row isSpread isWrapping>
      <AppText variant="secondary">{describeNextService(machine, t, format)}</AppText>
      {status !== 'ready' && <MachineStatusBadge status={status} />}
    </Row>
  );
}

function MachineUseCard({ summary }: { summary: MachineSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  const machinesById = indexById(useMachines().data);

  const bars = summary.machines.map(({ machineId, name, minutes }) => {
    const machine = machinesById.get(machineId);
    return {
      id: machineId,
      label: name,
      value: minutes,
      valueText: formatDuration(minutes),
      footer: machine && <ServiceState machine={machine} />,
      onPress: () => navigation.navigate('MachineDetail', { machineId }),
    };
  });

  return (
    <Card>
      <SummaryFigure
        label={t('records.machines.total')}
        valueText={formatDuration(summary.totalMinutes)}
      >
        <Badge
          label={t('records.machines.logs', { count: summary.logCount })}
          icon="engine-outline"
          tone="info"
        />
      </SummaryFigure>
      <HorizontalBarChart bars={bars} tone="info" />
    </Card>
  );
}

export function MachinesTab({ filters, children }: PropsWithChildren<{ filters: RecordFilter }>) {
  const { t } = useTranslation();
  const logs = useMachineLogs(filters);
  const summaryQuery = useMachineSummary(filters);

  return (
    <MachineLogList query={logs} emptyMessage={t('records.emptyMessage')}>
      {children}
      <ServiceBanner />
      <SummaryBoundary
        query={summaryQuery}
        rowCount={logs.data.length}
        renderSummary={(summary) => <MachineUseCard summary={summary} />}
      />
    </MachineLogList>
  );
}
