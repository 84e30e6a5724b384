import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DayWorkloads } from '../../hooks/plans/useDayWorkloads';
import type { PlanningData } from '../../utils/plans/daySchedule';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import { listUnassignedTasks, sumAvailableMinutes } from '../../utils/plans/workload';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { RejectionBanner } from '../common/RejectionBanner';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { TextLink } from '../common/TextLink';
import { MissingApplicationBanners } from '../tasks/MissingApplicationBanners';
import { CarryOverBanner } from './CarryOverBanner';
import { DaySummaryCard } from './DaySummaryCard';
import { EmptyPlan } from './EmptyPlan';
import type { PlanSheetName } from './PlanMenu';
import { PlanTaskRow } from './PlanTaskRow';

interface DayOverviewProps {
  plan: EditablePlan;
  day: DayWorkloads;
  data: PlanningData;
  onOpenSheet: (name: PlanSheetName) => void;
}

/** What precedes a day's workloads: its unassigned tasks, its summary and the filter. */
export function DayOverview({ plan, day, data, onOpenSheet }: DayOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workloads, warningsByTaskId, canFilter, isFilterOn, toggleFilter } = day;
  const unassignedTasks = listUnassignedTasks(plan);

  function addTask(): void {
    navigation.navigate('TaskForm', { date: plan.date });
  }

  const addAction = { label: t('plans.addTask'), onPress: addTask };
  return (
    <>
      <RejectionBanner recordId={plan.id} />
      {unassignedTasks.length > 0 && (
        <RowGroup outlineTone="danger">
          <ListRow
            icon="account-question-outline"
            tone="danger"
            title={t('plans.unassigned')}
            subtitle={t('plans.unassignedHint')}
          />
          {unassignedTasks.map((task) => (
            <PlanTaskRow
              key={task.id}
              plan={plan}
              task={task}
              warnings={warningsByTaskId.get(task.id)}
              data={data}
            />
          ))}
        </RowGroup>
      )}
      <DaySummaryCard
        plan={plan}
        availableMinutes={sumAvailableMinutes(workloads)}
        warningCount={warningsByTaskId.size}
      />
      <MissingApplicationBanners tasks={plan.tasks} date={plan.date} />
      <CarryOverBanner plan={plan} onPress={() => onOpenSheet('carryOver')} />
      {plan.tasks.length === 0 && (
        <EmptyPlan onCopy={() => onOpenSheet('copy')} onAddTask={addTask} />
      )}
      {plan.tasks.length > 0 && !canFilter && (
        <SectionHeader title={t('plans.crew')} action={addAction} />
      )}
      {canFilter && (
        <Row isSpread isWrapping>
          <Chip
            role="checkbox"
            icon="filter-variant"
            label={t('plans.flaggedFilter')}
            isSelected={isFilterOn}
            onPress={toggleFilter}
          />
          <TextLink {...addAction} />
        </Row>
      )}
    </>
  );
}
