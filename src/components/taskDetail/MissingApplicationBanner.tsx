import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../context/AccountContext';
import { useTaskApplications } from '../../hooks/tasks/useTaskApplications';
import type { TaskRead } from '../../types/api';
import { buildTaskDefaults } from '../../utils/applications/initialValues';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { Banner } from '../common/Banner';

/** Opens the form only for the assignee, because whoever saves a record is its operator. */
export function MissingApplicationBanner({ task, date }: { task: TaskRead; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAssignee = useCurrentUser().id === task.assigneeId;
  if (!useTaskApplications(task, date).isRecordMissing) return null;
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
