import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { spacing, touchTargets } from '../../theme/metrics';
import type { TaskRead, TaskStatus } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import { sumDurations } from '../../utils/plans/workload';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';
import { DayForecast } from './DayForecast';
import { PlanBadges } from './PlanBadges';
import { PlannedHoursBar } from './PlannedHoursBar';

function TaskProgress({ tasks }: { tasks: TaskRead[] }) {
  const { t } = useTranslation();
  const countTasks = (status: TaskStatus) => tasks.filter((task) => task.status === status).length;
  const label = joinDetails(
    t('plans.doneCount', { done: countTasks('done'), count: tasks.length }),
    countTasks('blocked') > 0 && t('plans.blockedCount', { count: countTasks('blocked') }),
  );
  return (
    <View style={styles.progress}>
      <AppText variant="secondary">{label}</AppText>
      <ProgressBar fraction={countTasks('done') / tasks.length} label={label} />
    </View>
  );
}

function NoticeRow({ plan }: { plan: EditablePlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t('planNotice.title')}
      onPress={() => navigation.navigate('PlanNotice', { date: plan.date })}
      style={styles.notice}
    >
      <Icon name="bullhorn-outline" size={20} color="primary" />
      {plan.notice ? (
        <AppText variant="secondary" color="text" numberOfLines={3}>
          {plan.notice}
        </AppText>
      ) : (
        <AppText variant="label" color="primary">
          {t('planNotice.add')}
        </AppText>
      )}
    </Touchable>
  );
}

interface DaySummaryCardProps {
  plan: EditablePlan;
  availableMinutes: number;
  warningCount: number;
}

export function DaySummaryCard({ plan, availableMinutes, warningCount }: DaySummaryCardProps) {
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const hasStarted = plan.status === 'published' && plan.date <= today && plan.tasks.length > 0;
  return (
    <RowGroup>
      <View style={styles.summary}>
        <Row isSpread isWrapping>
          <AppText role="heading" variant="cardTitle">
            {formatRelativeDate(plan.date)}
          </AppText>
          <DayForecast date={plan.date} />
        </Row>
        <PlanBadges plan={plan} warningCount={warningCount} />
        {hasStarted ? (
          <TaskProgress tasks={plan.tasks} />
        ) : (
          <PlannedHoursBar
            taskCount={plan.tasks.length}
            plannedMinutes={sumDurations(plan.tasks)}
            availableMinutes={availableMinutes}
          />
        )}
      </View>
      <NoticeRow plan={plan} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.small, padding: spacing.card, paddingTop: spacing.gap },
  progress: { gap: 6 },
  notice: {
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
  },
});
