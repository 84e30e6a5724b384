import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser, useIsManager } from '../../context/AccountContext';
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
import { RowGroup } from '../common/RowGroup';
import { MissingApplicationBanners } from '../tasks/MissingApplicationBanners';
import { EditTaskButton } from './EditTaskButton';
import { LinkedIssueCard } from './LinkedIssueCard';
import { MowingCard } from './MowingCard';
import { TaskAreaCard } from './TaskAreaCard';
import { TaskInstructionsCard } from './TaskInstructionsCard';
import { TaskLogButtons } from './TaskLogButtons';
import { TaskLogList } from './TaskLogList';
import { TaskStatusBanner } from './TaskStatusBanner';

export function TaskContent({ task, date }: { task: TaskRead; date: string }) {
  const { t } = useTranslation();
  const { revertTask } = useTaskProgress();
  const { area, machine, restrictionTime } = useTaskResources(task, date);
  // A task that was moved to another day is a copy, and its issue still names the original.
  const issue = useCurrentIssues().data.find(
    ({ taskId }) => taskId === (task.originalTaskId ?? task.id),
  );
  const isManager = useIsManager();
  const userId = useCurrentUser().id;
  const otherAssignee = useUsers().data.find(({ id }) => id === task.assigneeId && id !== userId);
  // The log list starts several requests, so it mounts after the screen's first frame.
  const isLogListMounted = useDeferredValue(true, false);
  return (
    <>
      <RejectionBanner recordId={task.id} />
      <TaskStatusBanner task={task} />
      <MissingApplicationBanners tasks={[task]} date={date} />
      {task.areaId && task.status !== 'done' && (
        <RestrictionBanner areaId={task.areaId} at={restrictionTime} />
      )}
      {isManager && task.status !== 'done' && <EditTaskButton taskId={task.id} date={date} />}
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
      <TaskLogButtons task={task} />
      {isLogListMounted && <TaskLogList task={task} date={date} />}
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
