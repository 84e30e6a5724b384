import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { useIsManager } from '../../context/AccountContext';
import { useToday } from '../../hooks/common/useNow';
import type { OwnDay } from '../../hooks/tasks/useOwnDay';
import { useTaskProgress } from '../../hooks/tasks/useTaskProgress';
import type { TaskRead } from '../../types/api';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';
import { SwipeToFinish } from './SwipeToFinish';
import { TaskCard } from './TaskCard';

function UnpublishedDay({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const isToday = date === useToday();
  const planAction = {
    label: t('today.openPlan'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Plan', params: { date } }, { pop: true }),
  };
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(isToday ? 'today.noPlanTitle' : 'today.noPlanForDayTitle')}
      message={t(isManager ? 'today.noPlanManagerMessage' : 'today.noPlanMessage')}
      action={isManager ? planAction : undefined}
    />
  );
}

interface TaskListItemProps {
  task: TaskRead;
  date: string;
  isFuture: boolean;
}

const TaskListItem = memo(function TaskListItem({ task, date, isFuture }: TaskListItemProps) {
  const { advanceTask } = useTaskProgress();
  return (
    <Animated.View layout={LinearTransition}>
      <SwipeToFinish
        isEnabled={!isFuture && task.status !== 'done'}
        onFinish={() => advanceTask(task, 'done')}
      >
        <TaskCard task={task} date={date} />
      </SwipeToFinish>
    </Animated.View>
  );
});

export function TaskList({ day: { date, isPublished, tasks } }: { day: OwnDay }) {
  const { t } = useTranslation();
  const today = useToday();
  if (!isPublished) return <UnpublishedDay date={date} />;
  if (tasks.length === 0) {
    return (
      <EmptyState
        icon="clipboard-check-outline"
        title={t('today.noTasksTitle')}
        message={t('today.noTasksMessage')}
      />
    );
  }

  const isFuture = date > today;
  const taskCount = tasks.length;
  const doneCount = tasks.filter(({ status }) => status === 'done').length;
  return (
    <>
      <SectionHeader
        title={t('today.yourTasks')}
        detail={
          isFuture
            ? t('today.taskCount', { count: taskCount })
            : t('today.progress', { doneCount, taskCount })
        }
      />
      {date === today && doneCount === taskCount && (
        <Banner
          tone="success"
          icon="check-decagram"
          title={t('today.allDoneTitle')}
          message={t('today.allDoneMessage')}
        />
      )}
      {tasks.map((task) => (
        <TaskListItem key={task.id} task={task} date={date} isFuture={isFuture} />
      ))}
      {!isFuture && doneCount < taskCount && (
        <AppText variant="caption" isCentered>
          {t('today.swipeHint')}
        </AppText>
      )}
    </>
  );
}
