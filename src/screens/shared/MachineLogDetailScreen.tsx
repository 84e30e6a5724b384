import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { NoteBox } from '../../components/common/NoteBox';
import { RowGroup } from '../../components/common/RowGroup';
import { RecordDetailScreen } from '../../components/corrections/RecordDetailScreen';
import { RecordFigure } from '../../components/corrections/RecordFigure';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { MachineRow } from '../../components/machines/MachineRow';
import { useIsManager } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useMachineLogActions } from '../../hooks/machineLogs/useMachineLogActions';
import { useMachineLog } from '../../hooks/machineLogs/useMachineLogs';
import { useMachine } from '../../hooks/machines/useMachines';
import type { StackScreenProps } from '../../navigation/routes';
import { MACHINE_ICONS } from '../../utils/machines/machines';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';

export function MachineLogDetailScreen({
  route,
  navigation,
}: StackScreenProps<'MachineLogDetail'>) {
  const { t } = useTranslation();
  const { formatDuration, formatQuantity, formatRelativeDate } = useFormat();
  const isManager = useIsManager();
  const { deleteLog } = useMachineLogActions();
  const query = useMachineLog(route.params.logId);
  const log = query.data;
  const machine = useMachine(log?.machineId).data;
  if (!log) return <MissingRecordScreen title={t('machineLogs.title')} query={query} />;

  return (
    <RecordDetailScreen
      title={log.machineName}
      subtitle={formatRelativeDate(log.date)}
      query={query}
      record={log}
      deletionTexts={t('machineLogs.deletion', { returnObjects: true })}
      onEdit={() => navigation.navigate('MachineLogForm', { logId: log.id })}
      onDelete={(reason) => deleteLog(log, reason)}
    >
      <Card>
        <RecordFigure
          record={log}
          label={t('machineLogs.duration')}
          valueText={formatDuration(log.minutes)}
          icon={MACHINE_ICONS[machine?.category ?? 'other']}
          tone="info"
        />
        {log.note ? <NoteBox text={log.note} /> : null}
      </Card>
      <RowGroup>
        {log.meterStart !== null && (
          <DetailRow
            label={t('machineLogs.meterStart')}
            value={formatQuantity('meterHours', log.meterStart)}
          />
        )}
        {log.meterEnd !== null && (
          <DetailRow
            label={t('machineLogs.meterEnd')}
            value={formatQuantity('meterHours', log.meterEnd)}
          />
        )}
        <DetailRow label={t('machineLogs.operator')} value={log.userName} />
        {log.taskType !== null && (
          <DetailRow label={t('machineLogs.task')} value={getTaskTypeLabel(log.taskType)} />
        )}
      </RowGroup>
      {isManager && machine && (
        <RowGroup>
          <MachineRow machine={machine} />
        </RowGroup>
      )}
    </RecordDetailScreen>
  );
}
