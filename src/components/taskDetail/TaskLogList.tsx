import { useTranslation } from 'react-i18next';

import { useMachineLogs } from '../../hooks/machineLogs/useMachineLogs';
import { useTaskApplications } from '../../hooks/tasks/useTaskApplications';
import type { TaskRead } from '../../types/api';
import { ApplicationRow } from '../applications/ApplicationRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { MachineLogRow } from '../machineLogs/MachineLogRow';

/** What the assignee has already logged, so that nothing is logged twice. */
export function TaskLogList({ task, date }: { task: TaskRead; date: string }) {
  const { t } = useTranslation();
  const records = useTaskApplications(task, date).data;
  const machineLogs = useMachineLogs({ userId: task.assigneeId ?? undefined }).data.filter(
    ({ taskId }) => taskId === task.id,
  );
  if (records.length + machineLogs.length === 0) return null;
  return (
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
  );
}
