import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMachineLogs } from '../../hooks/machineLogs/useMachineLogs';
import { useTaskApplications } from '../../hooks/tasks/useTaskApplications';
import type { TaskRead } from '../../types/api';
import { buildTaskDefaults } from '../../utils/applications/initialValues';
import { ApplicationRow } from '../applications/ApplicationRow';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { MachineLogRow } from '../machineLogs/MachineLogRow';

/** The two log buttons, and what the assignee has already logged, so that nothing is logged twice. */
export function TaskLogs({ task, date }: { task: TaskRead; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useTaskApplications(task, date).data;
  const machineLogs = useMachineLogs({ userId: task.assigneeId ?? undefined }).data.filter(
    ({ taskId }) => taskId === task.id,
  );
  const taskDefaults = buildTaskDefaults(task);
  const { taskId, machineId } = taskDefaults;
  return (
    <>
      <Row gap={10} isWrapping>
        <Button
          label={t('taskDetail.logMachineUse')}
          variant="outline"
          onPress={() => navigation.navigate('MachineLogForm', { taskId, machineId })}
          style={styles.logButton}
        />
        <Button
          label={t('taskDetail.logApplication')}
          variant="outline"
          onPress={() => navigation.navigate('ApplicationForm', taskDefaults)}
          style={styles.logButton}
        />
      </Row>
      {records.length + machineLogs.length > 0 && (
        <>
          <SectionHeader title={t('taskDetail.logsTitle')} />
          <RowGroup>
            {records.map((record) => (
              <ApplicationRow key={record.id} record={record} />
            ))}
            {machineLogs.map((log) => (
              <MachineLogRow key={log.id} log={log} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  logButton: { flexGrow: 1, flexShrink: 1 },
});
