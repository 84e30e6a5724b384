import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../context/AccountContext';
import { useToday } from '../../hooks/common/useNow';
import { useIsSpraying, useTaskApplications } from '../../hooks/tasks/useTaskApplications';
import type { TaskRead } from '../../types/api';
import { buildTaskDefaults } from '../../utils/applications/initialValues';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { Banner } from '../common/Banner';

/** Opens the form only for the assignee, because whoever saves a record is its operator. */
function MissingApplicationBanner({ task, date }: { task: TaskRead; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAssignee = useCurrentUser().id === task.assigneeId;
  const records = useTaskApplications(task, date);
  if (records.status !== 'ready' || records.data.length > 0) return null;
  return (
    <Banner
      tone="warning"
      icon="spray"
      title={t('taskDetail.missingApplicationTitle', { task: getTaskTypeLabel(task.type) })}
      message={t('taskDetail.missingApplicationMessage')}
      onPress={
        isAssignee
          ? () => navigation.navigate('ApplicationForm', buildTaskDefaults(task))
          : undefined
      }
    />
  );
}

/** One warning for each of today's finished spraying tasks that its assignee has not logged. */
export function MissingApplicationBanners({ tasks, date }: { tasks: TaskRead[]; date: string }) {
  const isSpraying = useIsSpraying();
  if (date !== useToday()) return null;
  return tasks
    .filter((task) => task.status === 'done' && isSpraying(task))
    .map((task) => <MissingApplicationBanner key={task.id} task={task} date={date} />);
}
