import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { useFormField } from '../../hooks/forms/useFormField';
import { useWorkloadLabel } from '../../hooks/plans/useWorkloadLabel';
import { spacing } from '../../theme/metrics';
import type { TaskRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import type { Reassignment } from '../../utils/plans/absenceForm';
import { getTaskNames, type PlanningData } from '../../utils/plans/daySchedule';
import { listWorkloads } from '../../utils/plans/workload';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { AppText } from '../common/AppText';
import { PickerSheet } from '../common/PickerSheet';
import { FlexColumn, Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SelectButton } from '../forms/SelectButton';
import { WarningBadges } from '../plans/WarningBadges';
import { TaskTile } from '../tasks/TaskTile';
import { buildUserOptions } from '../users/UserField';

interface ReassignmentCardProps {
  reassignment: Reassignment;
  data: PlanningData;
}

function ReassignmentRow({ task, reassignment, data }: ReassignmentCardProps & { task: TaskRead }) {
  const { t } = useTranslation();
  const { formatDuration, formatLocalTime } = useFormat();
  const getWorkloadLabel = useWorkloadLabel();
  const { setValue } = useFormField<string | null>(`assigneeIdsByTaskId.${task.id}`);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { plan, warningsByTaskId } = reassignment;
  const plannedTask = plan.tasks.find(({ id }) => id === task.id) ?? task;
  const warnings = task.assigneeId ? warningsByTaskId.get(task.id) : undefined;
  const { areaName, assigneeName } = getTaskNames(task, data);
  const title = getTaskTypeLabel(task.type);
  const unassignedLabel = t(`absences.nobody.${plan.status}`);
  const time = formatLocalTime(task.start);

  const userOptions = listWorkloads(plan, data)
    .filter(({ user, unavailability }) => !unavailability && user.id !== plannedTask.assigneeId)
    .flatMap((workload) => buildUserOptions([workload.user], () => getWorkloadLabel(workload)));

  return (
    <View style={styles.row}>
      <Row gap={spacing.gap}>
        <TaskTile task={task} templates={data.templates} />
        <FlexColumn>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="secondary">
            {joinDetails(
              task.start === plannedTask.start ? time : t('absences.movedTo', { time }),
              formatDuration(task.durationMin),
              areaName,
            )}
          </AppText>
        </FlexColumn>
      </Row>
      <SelectButton
        label={title}
        valueText={assigneeName ?? unassignedLabel}
        onPress={() => setIsPickerOpen(true)}
      />
      {warnings && (
        <Row gap={spacing.tight} isWrapping>
          <WarningBadges warnings={warnings} />
        </Row>
      )}
      <PickerSheet<string | null>
        isOpen={isPickerOpen}
        title={title}
        options={[
          { value: null, label: unassignedLabel, icon: 'account-off-outline', tone: 'neutral' },
          ...userOptions,
        ]}
        value={task.assigneeId}
        onSelect={setValue}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

/** One day of the absent user's tasks, each with the person proposed to take it. */
export function ReassignmentCard(props: ReassignmentCardProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { plan, tasks } = props.reassignment;
  return (
    <>
      <SectionHeader title={t('absences.cover')} detail={formatRelativeDate(plan.date)} />
      <RowGroup>
        {tasks.map((task) => (
          <ReassignmentRow key={task.id} {...props} task={task} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.small, padding: spacing.card },
});
