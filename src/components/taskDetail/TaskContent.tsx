import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../context/AccountContext';
import { useCurrentIssues } from '../../hooks/issues/useIssues';
import { useTaskProgress } from '../../hooks/tasks/useTaskProgress';
import { useTaskResources } from '../../hooks/tasks/useTaskResources';
import { useUsers } from '../../hooks/users/useUsers';
import type { TaskRead } from '../../types/api';
import { RestrictionBanner } from '../applications/RestrictionBanner';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RejectionBanner } from '../common/RejectionBanner';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { LinkedIssueCard } from './LinkedIssueCard';
import { MowingCard } from './MowingCard';
import { TaskAreaCard } from './TaskAreaCard';
import { TaskInstructionsCard } from './TaskInstructionsCard';
import { TaskStatusBanner } from './TaskStatusBanner';

export function TaskContent({ task, date }: { task: TaskRead; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { revertTask } = useTaskProgress();
  const { area, machine, restrictionTime } = useTaskResources(task, date);
  // A task that was moved to another day is a copy, and its issue still names the original.
  const issue = useCurrentIssues().data.find(
    ({ taskId }) => taskId === (task.originalTaskId ?? task.id),
  );
  const userId = useCurrentUser().id;
  const otherAssignee = useUsers().data.find(({ id }) => id === task.assigneeId && id !== userId);
  const logParams = { taskId: task.id, machineId: task.machineId ?? undefined };
  return (
    <>
      <RejectionBanner recordId={task.id} />
      <TaskStatusBanner task={task} />
      {task.areaId && task.status !== 'done' && (
        <RestrictionBanner areaId={task.areaId} at={restrictionTime} />
      )}
      <TaskAreaCard task={task} area={area} pin={issue} />
      {issue && <LinkedIssueCard issue={issue} />}
      {otherAssignee && (
        <RowGroup>
          <ListRow
            title={otherAssignee.name}
            subtitle={t('taskDetail.assignee')}
            leading={<Avatar name={otherAssignee.name} />}
          />
        </RowGroup>
      )}
      <MowingCard task={task} />
      <TaskInstructionsCard machine={machine} notes={task.notes} />
      <Row gap={10} isWrapping>
        <Button
          label={t('taskDetail.logMachineUse')}
          variant="outline"
          onPress={() => navigation.navigate('MachineLogForm', logParams)}
          style={styles.logButton}
        />
        <Button
          label={t('taskDetail.logApplication')}
          variant="outline"
          onPress={() =>
            navigation.navigate('ApplicationForm', {
              ...logParams,
              areaId: task.areaId ?? undefined,
              startedAt: task.startedAt,
            })
          }
          style={styles.logButton}
        />
      </Row>
      {(task.status === 'inProgress' || task.status === 'blocked') && (
        <Button
          label={t('taskDetail.reset')}
          icon="restore"
          variant="text"
          onPress={() => revertTask(task)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  logButton: { flexGrow: 1, flexShrink: 1 },
});
