import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import type { TaskRead } from '../../types/api';
import { indexWarnings, type PlanningData } from '../../utils/plans/daySchedule';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import {
  listUnassignedTasks,
  listWorkloads,
  sumAvailableMinutes,
} from '../../utils/plans/workload';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { RejectionBanner } from '../common/RejectionBanner';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { TextLink } from '../common/TextLink';
import { CarryOverBanner } from './CarryOverBanner';
import { CrewWithoutTasks } from './CrewWithoutTasks';
import { DaySummaryCard } from './DaySummaryCard';
import { EmptyPlan } from './EmptyPlan';
import type { PlanSheetName } from './PlanMenu';
import { PlanTaskRow } from './PlanTaskRow';
import { WorkloadCard } from './WorkloadCard';

interface DayPlanViewProps {
  plan: EditablePlan;
  data: PlanningData;
  onOpenSheet: (name: PlanSheetName) => void;
}

/** A day's summary and its tasks, grouped by person. */
export function DayPlanView({ plan, data, onOpenSheet }: DayPlanViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isFilterOn, setIsFilterOn] = useState(false);
  const warningsByTaskId = useMemo(() => indexWarnings(plan, data), [plan, data]);
  const workloads = useMemo(() => listWorkloads(plan, data), [plan, data]);
  const unassignedTasks = listUnassignedTasks(plan);
  const busyWorkloads = workloads.filter(({ tasks }) => tasks.length > 0);
  const flaggedWorkloads = workloads.filter(({ tasks }) =>
    tasks.some((task) => task.status === 'blocked' || warningsByTaskId.has(task.id)),
  );
  const canFilter = flaggedWorkloads.length > 0 && flaggedWorkloads.length < busyWorkloads.length;
  const visibleWorkloads = canFilter && isFilterOn ? flaggedWorkloads : busyWorkloads;

  function addTask(assigneeId?: string): void {
    navigation.navigate('TaskForm', { date: plan.date, assigneeId });
  }

  function renderTask(task: TaskRead) {
    const warnings = warningsByTaskId.get(task.id);
    return <PlanTaskRow key={task.id} plan={plan} task={task} warnings={warnings} data={data} />;
  }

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
          {unassignedTasks.map(renderTask)}
        </RowGroup>
      )}
      <DaySummaryCard
        plan={plan}
        availableMinutes={sumAvailableMinutes(workloads)}
        warningCount={warningsByTaskId.size}
      />
      <CarryOverBanner plan={plan} onPress={() => onOpenSheet('carryOver')} />
      {plan.tasks.length === 0 ? (
        <EmptyPlan onCopy={() => onOpenSheet('copy')} onAddTask={addTask} />
      ) : (
        <Row isSpread isWrapping>
          {canFilter ? (
            <Chip
              role="checkbox"
              icon="filter-variant"
              label={t('plans.flaggedFilter')}
              isSelected={isFilterOn}
              onPress={() => setIsFilterOn(!isFilterOn)}
            />
          ) : (
            <AppText role="heading" variant="cardTitle">
              {t('plans.crew')}
            </AppText>
          )}
          <TextLink label={t('plans.addTask')} onPress={addTask} />
        </Row>
      )}
      {visibleWorkloads.map((workload) => (
        <Animated.View key={workload.user.id} entering={FadeIn} layout={LinearTransition}>
          <WorkloadCard workload={workload} onAddTask={() => addTask(workload.user.id)}>
            {workload.tasks.map(renderTask)}
          </WorkloadCard>
        </Animated.View>
      ))}
      <CrewWithoutTasks date={plan.date} workloads={workloads} />
    </>
  );
}
