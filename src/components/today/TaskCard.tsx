import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { useTaskResources } from '../../hooks/tasks/useTaskResources';
import { useTaskTemplates } from '../../hooks/taskTemplates/useTaskTemplates';
import { spacing } from '../../theme/metrics';
import type { TaskRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { getBlockedReasonLabel } from '../../utils/tasks/blockedReasons';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { RestrictionBadge } from '../applications/RestrictionBadge';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { NoteBox } from '../common/NoteBox';
import { FlexColumn, Row } from '../common/Row';
import { SyncBadge } from '../common/SyncBadge';
import { TaskStatusBadge } from '../tasks/TaskStatusBadge';
import { TaskTile } from '../tasks/TaskTile';

export function TaskCard({ task, date }: { task: TaskRead; date: string }) {
  const navigation = useNavigation();
  const { formatLocalTime } = useFormat();
  const { area, machine, restrictionTime } = useTaskResources(task, date);
  const templates = useTaskTemplates().data;
  const isDone = task.status === 'done';
  return (
    <Card
      outlineTone={task.status === 'inProgress' ? 'info' : undefined}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id, date })}
      style={styles.card}
    >
      <Row gap={spacing.gap}>
        <FlexColumn style={styles.text}>
          <Row isWrapping style={styles.badges}>
            <AppText variant="label">{formatLocalTime(task.start)}</AppText>
            <TaskStatusBadge status={task.status} />
            {!isDone && <RestrictionBadge areaId={task.areaId} at={restrictionTime} />}
            <SyncBadge recordId={task.id} />
          </Row>
          <AppText variant="cardTitle">{getTaskTypeLabel(task.type)}</AppText>
          {(area ?? machine) && (
            <AppText variant="secondary">{joinDetails(area?.name, machine?.name)}</AppText>
          )}
        </FlexColumn>
        <TaskTile task={task} templates={templates} size={48} />
      </Row>
      {task.blockedReason ? (
        <NoteBox text={getBlockedReasonLabel(task.blockedReason)} tone="danger" />
      ) : null}
      {task.notes ? <NoteBox text={task.notes} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  text: { gap: 2 },
  badges: { rowGap: spacing.tight, marginBottom: spacing.tight },
});
