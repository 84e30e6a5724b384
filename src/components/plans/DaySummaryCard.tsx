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
import { IconButton } from '../common/IconButton';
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

function NoticeRow({ notice, onPress }: { notice: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable accessibilityHint={t('planNotice.title')} onPress={onPress} style={styles.notice}>
      <Icon name="bullhorn-outline" size={20} color="primary" />
      <AppText variant="secondary" color="text" numberOfLines={2}>
        {notice}
      </AppText>
    </Touchable>
  );
}

interface DaySummaryCardProps {
  plan: EditablePlan;
  availableMinutes: number;
  warningCount: number;
}

export function DaySummaryCard({ plan, availableMinutes, warningCount }: DaySummaryCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const hasStarted = plan.status === 'published' && plan.date <= today && plan.tasks.length > 0;
  const editNotice = (): void => navigation.navigate('PlanNotice', { date: plan.date });
  return (
    <RowGroup>
      <View style={styles.summary}>
        <Row>
          <Row isSpread isWrapping style={styles.heading}>
            <AppText role="heading" variant="cardTitle">
              {formatRelativeDate(plan.date)}
            </AppText>
            <DayForecast date={plan.date} />
          </Row>
          {!plan.notice && (
            <View style={styles.noticeButton}>
              <IconButton
                icon="bullhorn-outline"
                color="primary"
                label={t('planNotice.add')}
                onPress={editNotice}
              />
            </View>
          )}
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
      {plan.notice ? <NoticeRow notice={plan.notice} onPress={editNotice} /> : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.small, padding: spacing.card, paddingTop: spacing.gap },
  heading: { flex: 1, rowGap: 0 },
  noticeButton: { margin: -spacing.gap, marginLeft: -spacing.tight },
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
