import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { DayNotice } from '../../components/today/DayNotice';
import { TaskList } from '../../components/today/TaskList';
import { useFormat } from '../../hooks/common/useFormat';
import { useOwnDay } from '../../hooks/tasks/useOwnDay';
import type { StackScreenProps } from '../../navigation/routes';

export function DayTasksScreen({ route }: StackScreenProps<'DayTasks'>) {
  const { formatDate, formatRelativeDate } = useFormat();
  const day = useOwnDay(route.params.date);
  return (
    <ScrollScreen
      title={formatRelativeDate(day.date, 'weekday')}
      subtitle={formatDate(day.date, 'withYear')}
      query={day}
    >
      <DayNotice notice={day.notice} />
      <TaskList day={day} />
    </ScrollScreen>
  );
}
