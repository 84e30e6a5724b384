import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TaskForm } from '../../components/tasks/TaskForm';
import { useExitOnRemoval } from '../../hooks/common/useExitOnRemoval';
import { useEditablePlan } from '../../hooks/plans/useEditablePlans';
import { usePlanningData } from '../../hooks/plans/usePlanningData';
import { combineQueryStates } from '../../hooks/sync/queryState';
import type { StackScreenProps } from '../../navigation/routes';
import { buildSuggestedTask } from '../../utils/plans/planUpdates';
import { buildBlankTask } from '../../utils/tasks/taskDefaults';

export function TaskFormScreen({ route }: StackScreenProps<'TaskForm'>) {
  const { t } = useTranslation();
  const { date, taskId, assigneeId, suggestion } = route.params;
  const planQuery = useEditablePlan(date);
  const dataQuery = usePlanningData();
  const query = combineQueryStates(planQuery, dataQuery);
  const formProps = { plan: planQuery.data, data: dataQuery.data };
  const task = planQuery.data.tasks.find(({ id }) => id === taskId);

  const isRemoved = query.status === 'ready' && taskId !== undefined && !task;
  useExitOnRemoval(isRemoved);

  if (isRemoved) return null;
  if (query.status !== 'ready') return <ScrollScreen title={t('taskForm.type')} query={query} />;
  if (task)
    return <TaskForm {...formProps} mode="edit" initialTask={task} draftName={`task:${task.id}`} />;
  if (suggestion) {
    return (
      <TaskForm
        {...formProps}
        mode="suggestion"
        initialTask={buildSuggestedTask(suggestion)}
        suggestionReason={suggestion.reason}
      />
    );
  }
  return (
    <TaskForm
      {...formProps}
      mode="add"
      initialTask={buildBlankTask(assigneeId, planQuery.data, dataQuery.data)}
      draftName={`task:${date}`}
    />
  );
}
