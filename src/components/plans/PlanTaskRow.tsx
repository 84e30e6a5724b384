import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import { spacing } from '../../theme/metrics';
import type { TaskRead } from '../../types/api';
import { addMinutesWithinDay } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import { getTaskNames, type PlanningData } from '../../utils/plans/daySchedule';
import type { PlanWarning } from '../../utils/plans/planWarnings';
import { isTaskStaged, type EditablePlan } from '../../utils/plans/stagedUpdates';
import { getBlockedReasonLabel } from '../../utils/tasks/blockedReasons';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { FlexColumn, Row } from '../common/Row';
import { SyncBadge } from '../common/SyncBadge';
import { Touchable } from '../common/Touchable';
import { TaskStatusBadge } from '../tasks/TaskStatusBadge';
import { TaskTile } from '../tasks/TaskTile';
import { PLAN_STATE_APPEARANCES } from './PlanStateBadge';
import { WarningBadges } from './WarningBadges';

const TIME_WIDTH_24_HOUR = 44;
const TIME_WIDTH_12_HOUR = 66;

interface PlanTaskRowProps {
  plan: EditablePlan;
  task: TaskRead;
  warnings?: PlanWarning[];
  data: PlanningData;
}

export function PlanTaskRow({ plan, task, warnings = [], data }: PlanTaskRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLocalTime, is24Hour } = useFormat();
  const timeWidth = is24Hour ? TIME_WIDTH_24_HOUR : TIME_WIDTH_12_HOUR;
  const { areaName, machineName } = getTaskNames(task, data);
  const details = joinDetails(areaName, machineName);
  const isUnsent = useUnsentWrite(task.id) !== undefined;
  const isStaged = isTaskStaged(plan, task.id);
  const hasBadges = task.status !== 'todo' || warnings.length > 0 || isStaged || isUnsent;

  return (
    <Touchable
      accessibilityHint={task.aiSuggested ? t('plans.aiSuggested') : undefined}
      onPress={() => navigation.navigate('TaskForm', { date: plan.date, taskId: task.id })}
      style={styles.row}
    >
      <Row>
        <View style={{ minWidth: timeWidth }}>
          <AppText variant="label">{formatLocalTime(task.start)}</AppText>
          <AppText variant="secondary">
            {formatLocalTime(addMinutesWithinDay(task.start, task.durationMin))}
          </AppText>
        </View>
        <FlexColumn>
          <Row gap={spacing.tight}>
            <AppText variant="strong">{getTaskTypeLabel(task.type)}</AppText>
            {task.aiSuggested && <Icon name="creation" size={16} color="suggestion" />}
          </Row>
          {details ? <AppText variant="secondary">{details}</AppText> : null}
          {task.notes ? (
            <AppText variant="caption" numberOfLines={2}>
              {task.notes}
            </AppText>
          ) : null}
          {task.blockedReason ? (
            <AppText variant="secondary" color="danger">
              {getBlockedReasonLabel(task.blockedReason)}
            </AppText>
          ) : null}
        </FlexColumn>
        <TaskTile task={task} templates={data.templates} size={36} />
      </Row>
      {hasBadges && (
        <Row gap={spacing.tight} isWrapping style={{ marginLeft: timeWidth + spacing.small }}>
          {task.status !== 'todo' && <TaskStatusBadge status={task.status} />}
          {isStaged && <Badge {...PLAN_STATE_APPEARANCES.changed} label={t('plans.notSent')} />}
          <SyncBadge recordId={task.id} />
          <WarningBadges warnings={warnings} />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.card, paddingVertical: 10 },
});
