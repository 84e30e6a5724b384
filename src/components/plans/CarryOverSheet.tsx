import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useEarlierPlans } from '../../hooks/plans/useEarlierPlans';
import { useTaskAddition } from '../../hooks/plans/useTaskAddition';
import type { TaskRead } from '../../types/api';
import { getTaskNames, type PlanningData } from '../../utils/daySchedule';
import { joinDetails, toggleValue } from '../../utils/lists';
import { carryOverTasks, findUnfinishedWork } from '../../utils/planCopies';
import type { EditablePlan } from '../../utils/stagedUpdates';
import { getTaskAppearance, getTaskTypeLabel } from '../../utils/tasks';
import { Button } from '../common/Button';
import { OptionList, type Option } from '../common/OptionList';
import { Sheet } from '../common/Sheet';

interface CarryOverSheetProps {
  isOpen: boolean;
  plan: EditablePlan;
  data: PlanningData;
  onClose: () => void;
}

export function CarryOverSheet({ plan, data, ...sheetProps }: CarryOverSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const addTasks = useTaskAddition();
  const unfinished = findUnfinishedWork(useEarlierPlans(plan.date), plan);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const tasks = unfinished?.tasks ?? [];
  const selectedTasks = tasks.filter(({ id }) => !excludedIds.includes(id));

  function buildOption(task: TaskRead): Option<string> {
    const { areaName, assigneeName } = getTaskNames(task, data);
    return {
      value: task.id,
      label: getTaskTypeLabel(task.type),
      description: joinDetails(areaName, assigneeName, t(`taskStatuses.${task.status}`)),
      ...getTaskAppearance(task.type, data.templates),
    };
  }

  function confirmCarryOver(): void {
    sheetProps.onClose();
    addTasks([{ plan, tasks: carryOverTasks(selectedTasks, plan, data) }]);
  }

  return (
    <Sheet
      {...sheetProps}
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
        options={tasks.map(buildOption)}
        selectedValues={selectedTasks.map(({ id }) => id)}
        emptyMessage={t('carryOver.empty')}
        onPress={(taskId) => setExcludedIds(toggleValue(excludedIds, taskId))}
      />
    </Sheet>
  );
}
