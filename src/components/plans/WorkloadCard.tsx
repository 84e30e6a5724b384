import { useNavigation } from '@react-navigation/native';
import { useMappingHelper } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWorkloadLabel } from '../../hooks/plans/useWorkloadLabel';
import { spacing } from '../../theme/metrics';
import type { PlanningData } from '../../utils/plans/daySchedule';
import type { PlanWarning } from '../../utils/plans/planWarnings';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import type { Workload } from '../../utils/plans/workload';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { FlexColumn, Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { PlanTaskRow } from './PlanTaskRow';

export interface WorkloadCardProps {
  workload: Workload;
  warningsByTaskId: Map<string, PlanWarning[]>;
  plan: EditablePlan;
  data: PlanningData;
}

/** One person and their hours, above their task rows. */
export const WorkloadCard = memo(function WorkloadCard({
  workload,
  warningsByTaskId,
  plan,
  data,
}: WorkloadCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getMappingKey } = useMappingHelper();
  const getWorkloadLabel = useWorkloadLabel();
  const { user, plannedMinutes, shiftMinutes, unavailability } = workload;
  const needsAttention = unavailability !== null || plannedMinutes > shiftMinutes;
  return (
    <RowGroup>
      <Row gap={spacing.gap} style={styles.header}>
        <Avatar name={user.name} />
        <FlexColumn>
          <AppText role="heading" variant="strong">
            {user.name}
          </AppText>
          <AppText variant="secondary" color={needsAttention ? 'warning' : undefined}>
            {getWorkloadLabel(workload)}
          </AppText>
        </FlexColumn>
        <IconButton
          icon="plus"
          color="primary"
          label={t('plans.addTaskFor', { name: user.name })}
          onPress={() => navigation.navigate('TaskForm', { date: plan.date, assigneeId: user.id })}
        />
      </Row>
      {workload.tasks.map((task, index) => (
        <PlanTaskRow
          key={getMappingKey(task.id, index)}
          plan={plan}
          task={task}
          warnings={warningsByTaskId.get(task.id)}
          data={data}
        />
      ))}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.card, paddingRight: 10, paddingVertical: spacing.small },
});
