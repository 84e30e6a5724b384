import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';

/** Opens the task's form over the Plan Editor, where the saved change then waits to be published. */
export function EditTaskButton({ taskId, date }: { taskId: string; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFormOpen = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'TaskForm'),
  );
  if (isFormOpen) return null;

  function openTaskForm(): void {
    navigation.navigate('Tabs', { screen: 'Plan', params: { date, scope: 'day' } }, { pop: true });
    navigation.navigate('TaskForm', { date, taskId });
  }

  return (
    <Button
      label={t('taskDetail.edit')}
      icon="calendar-edit"
      variant="outline"
      onPress={openTaskForm}
    />
  );
}
