import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { useToday } from '../../hooks/common/useNow';
import { useEarlierPlans } from '../../hooks/plans/useEarlierPlans';
import { useTaskAddition } from '../../hooks/plans/useTaskAddition';
import { useWeekPlan } from '../../hooks/plans/useWeekPlan';
import type { PlanScope } from '../../types/api';
import { addLocalDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../../utils/dates';
import type { PlanningData } from '../../utils/plans/daySchedule';
import { copyDays } from '../../utils/plans/planCopies';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { QueryBoundary } from '../common/QueryBoundary';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { LocalPickerButton } from '../forms/LocalPicker';
import { CopyPreview } from './CopyPreview';

const SHORTCUTS = {
  day: [
    { labelKey: 'planCopy.dayBefore', dayOffset: -1 },
    { labelKey: 'planCopy.weekBefore', dayOffset: -DAYS_PER_WEEK },
  ],
  week: [
    { labelKey: 'planCopy.weekBefore', dayOffset: -DAYS_PER_WEEK },
    { labelKey: 'planCopy.twoWeeksBefore', dayOffset: -2 * DAYS_PER_WEEK },
  ],
} as const;

interface CopyFormProps {
  scope: PlanScope;
  /** The first date of plans. */
  startDate: string;
  plans: EditablePlan[];
  data: PlanningData;
  onClose: () => void;
}

function CopyForm({ scope, startDate, plans, data, onClose }: CopyFormProps) {
  const { t } = useTranslation();
  const { firstDayOfWeek } = useCourse();
  const today = useToday();
  const addTasks = useTaskAddition();
  const [dayOffset, setDayOffset] = useState<number>(SHORTCUTS[scope][0].dayOffset);
  const sourceDate = addLocalDays(startDate, dayOffset);
  const source = useWeekPlan(sourceDate);
  const earlierDays = useEarlierPlans(startDate);

  const copies = useMemo(() => {
    const targets = scope === 'week' ? plans.filter(({ date }) => date >= today) : plans;
    return copyDays({ targets, sources: source.data, dayOffset, earlierDays }, data);
  }, [scope, plans, today, source.data, dayOffset, earlierDays, data]);
  const taskCount = copies.flatMap(({ tasks }) => tasks).length;

  function selectSource(date: string): void {
    const sourceStart = scope === 'week' ? getWeekStart(date, firstDayOfWeek) : date;
    setDayOffset(countDaysBetween(startDate, sourceStart));
  }

  function confirmCopy(): void {
    onClose();
    addTasks(copies);
  }

  return (
    <>
      <Row role="radiogroup" isWrapping>
        {SHORTCUTS[scope].map((shortcut) => (
          <Chip
            key={shortcut.labelKey}
            role="radio"
            label={t(shortcut.labelKey)}
            isSelected={shortcut.dayOffset === dayOffset}
            onPress={() => setDayOffset(shortcut.dayOffset)}
          />
        ))}
      </Row>
      <LocalPickerButton
        label={t('planCopy.source')}
        mode="date"
        value={sourceDate}
        onChange={selectSource}
      />
      <QueryBoundary query={source}>
        <CopyPreview copies={copies} />
      </QueryBoundary>
      <Button
        label={t('planCopy.confirm', { count: taskCount })}
        icon="content-copy"
        isDisabled={taskCount === 0}
        onPress={confirmCopy}
      />
    </>
  );
}

export function CopySheet({ isOpen, ...formProps }: CopyFormProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t(`planCopy.${formProps.scope}.title`)}
      subtitle={t(`planCopy.${formProps.scope}.hint`)}
      onClose={formProps.onClose}
    >
      <CopyForm {...formProps} />
    </Sheet>
  );
}
