import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWorkloadLabel } from '../../hooks/plans/useWorkloadLabel';
import { spacing } from '../../theme/metrics';
import type { Workload } from '../../utils/plans/workload';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { FlexColumn, Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

interface WorkloadCardProps extends PropsWithChildren {
  workload: Workload;
  onAddTask: () => void;
}

/** One person and their hours, above their task rows. */
export function WorkloadCard({ workload, onAddTask, children }: WorkloadCardProps) {
  const { t } = useTranslation();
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
          onPress={onAddTask}
        />
      </Row>
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.card, paddingRight: 10, paddingVertical: spacing.small },
});
