import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TaskActions } from '../../components/taskDetail/TaskActions';
import { TaskContent } from '../../components/taskDetail/TaskContent';
import { TaskStatusBadge } from '../../components/tasks/TaskStatusBadge';
import { useCurrentUser } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useDayPlan } from '../../hooks/plans/useDayPlan';
import type { StackScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/lists';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { findNextTask, listAssignedTasks } from '../../utils/tasks/workday';

export function TaskDetailScreen({ route, navigation }: StackScreenProps<'TaskDetail'>) {
  const { taskId, date } = route.params;
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatLocalTime, formatRelativeDate } = useFormat();
  const userId = useCurrentUser().id;
  const isFuture = date > useToday();
  const plan = useDayPlan(date);
  const task = plan.data?.tasks.find(({ id }) => id === taskId);
  const closeAction = { label: t('common.close'), onPress: navigation.goBack };

  if (!task) {
    return (
      <ScrollScreen title={t('taskDetail.title')} query={plan}>
        <EmptyState
          icon="clipboard-off-outline"
          tone="neutral"
          title={t('taskDetail.missingTitle')}
          message={t('taskDetail.missingMessage')}
          action={closeAction}
        />
      </ScrollScreen>
    );
  }

  const nextTask =
    task.assigneeId === userId && findNextTask(listAssignedTasks(plan.data, userId), task);
  const continueAction = nextTask
    ? {
        label: t('taskDetail.next'),
        onPress: () => navigation.replace('TaskDetail', { taskId: nextTask.id, date }),
      }
    : closeAction;
  return (
    <ScrollScreen
      title={getTaskTypeLabel(task.type)}
      subtitle={joinDetails(
        `${formatRelativeDate(date)} ${formatLocalTime(task.start)}`,
        formatDuration(task.durationMin),
      )}
      headerAction={<TaskStatusBadge status={task.status} />}
      query={plan}
      actions={!isFuture && <TaskActions task={task} continueAction={continueAction} />}
    >
      {isFuture && (
        <Banner
          tone="neutral"
          icon="calendar-clock-outline"
          title={t('taskDetail.futureTitle', { date: formatDate(date, 'long') })}
          message={t('taskDetail.futureMessage')}
        />
      )}
      <TaskContent task={task} date={date} />
    </ScrollScreen>
  );
}
