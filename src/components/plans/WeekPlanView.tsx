import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { spacing } from '../../theme/metrics';
import { sumValues } from '../../utils/numbers';
import { indexWarnings, type PlanningData } from '../../utils/plans/daySchedule';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import { listWorkloads, sumAvailableMinutes, sumDurations } from '../../utils/plans/workload';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { SectionHeader } from '../common/SectionHeader';
import { DayForecast } from './DayForecast';
import { PlanBadges } from './PlanBadges';
import { PlannedHoursBar } from './PlannedHoursBar';

interface WeekPlanViewProps {
  plans: EditablePlan[];
  data: PlanningData;
  onOpenDay: (date: string) => void;
  onCopy: () => void;
}

export function WeekPlanView({ plans, data, onOpenDay, onCopy }: WeekPlanViewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const days = useMemo(
    () =>
      plans.map((plan) => ({
        plan,
        warningCount: indexWarnings(plan, data).size,
        availableMinutes: sumAvailableMinutes(listWorkloads(plan, data)),
      })),
    [plans, data],
  );
  const tasks = plans.flatMap((plan) => plan.tasks);
  const hasDaysLeft = plans.some(({ date }) => date >= today);

  return (
    <>
      <Card style={styles.card}>
        <SectionHeader
          title={t('plans.weekTotal')}
          action={hasDaysLeft ? { label: t('planCopy.week.title'), onPress: onCopy } : undefined}
        />
        <PlannedHoursBar
          taskCount={tasks.length}
          plannedMinutes={sumDurations(tasks)}
          availableMinutes={sumValues(days.map((day) => day.availableMinutes))}
        />
      </Card>
      {days.map(({ plan, warningCount, availableMinutes }) => (
        <Card
          key={plan.date}
          outlineTone={plan.date === today ? 'success' : undefined}
          onPress={() => onOpenDay(plan.date)}
          style={styles.card}
        >
          <Row isSpread isWrapping>
            <AppText variant="strong">{formatDate(plan.date, 'medium')}</AppText>
            <DayForecast date={plan.date} />
          </Row>
          <PlanBadges plan={plan} warningCount={warningCount} />
          <PlannedHoursBar
            taskCount={plan.tasks.length}
            plannedMinutes={sumDurations(plan.tasks)}
            availableMinutes={availableMinutes}
          />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingTop: spacing.gap },
});
