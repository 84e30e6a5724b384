import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useNow } from '../../hooks/common/useNow';
import { useEarlierPlans } from '../../hooks/plans/useEarlierPlans';
import { useTaskAddition } from '../../hooks/plans/useTaskAddition';
import type { TaskRead } from '../../types/api';
import { joinDetails, toggleValue } from '../../utils/lists';
import { getTaskNames, type PlanningData } from '../../utils/plans/daySchedule';
import { carryOverTasks, findUnfinishedWork, isOverdue } from '../../utils/plans/planCopies';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import { getTaskAppearance, getTaskTypeLabel } from '../../utils/tasks/tasks';
import { Button } from '../common/Button';
import { OptionList, type Option } from '../common/OptionList';
import { Sheet } from '../common/Sheet';

interface CarryOverSheetProps {
  isOpen: boolean;
  plan: EditablePlan;
  data: PlanningData;
  onClose: () => void;
}

export function CarryOverSheet({ isOpen, plan, data, onClose }: CarryOverSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const addTasks = useTaskAddition();
  const unfinished = findUnfinishedWork(useEarlierPlans(plan.date), plan);
  const nowMs = useNow();
  const tasks = unfinished?.tasks ?? [];
  const overdueTasks = tasks.filter(
    (task) => unfinished && isOverdue(task, unfinished.date, data.timezone, nowMs),
  );
  // Null until the manager changes the default selection.
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const selectedIds = chosenIds ?? overdueTasks.map(({ id }) => id);
  const selectedTasks = tasks.filter(({ id }) => selectedIds.includes(id));

  function buildOption(task: TaskRead): Option<string> {
    const { areaName, assigneeName } = getTaskNames(task, data);
    return {
      value: task.id,
      label: getTaskTypeLabel(task.type),
      description: joinDetails(t(`taskStatuses.${task.status}`), areaName, assigneeName),
      ...getTaskAppearance(task.type, data.templates),
    };
  }

  function closeSheet(): void {
    onClose();
    setChosenIds(null);
  }

  function confirmCarryOver(): void {
    closeSheet();
    addTasks([{ plan, tasks: carryOverTasks(selectedTasks, plan, data) }]);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('carryOver.title')}
      subtitle={
        unfinished ? t('carryOver.source', { date: formatDate(unfinished.date) }) : undefined
      }
      hasOwnScrolling
      footer={
        unfinished && (
          <Button
            label={t('carryOver.confirm', { count: selectedTasks.length })}
            isDisabled={selectedTasks.length === 0}
            onPress={confirmCarryOver}
          />
        )
      }
    >
      <OptionList
        role="checkbox"
        options={[...new Set([...overdueTasks, ...tasks])].map(buildOption)}
        selectedValues={selectedIds}
        emptyMessage={t('carryOver.empty')}
        onPress={(taskId) => setChosenIds(toggleValue(selectedIds, taskId))}
      />
    </Sheet>
  );
}
