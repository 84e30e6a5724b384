import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../adapters/location';
import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../../theme/metrics';
import type { AreaRead, TaskRead } from '../../types/api';
import { isGroup } from '../../utils/areas/areas';
import { countMinutesBetween } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { SyncBadge } from '../common/SyncBadge';
import { CourseOutline } from '../map/CourseOutline';
import { TaskTimer } from './TaskTimer';

interface TaskAreaCardProps {
  task: TaskRead;
  area: AreaRead | undefined;
  /** The position of the task's issue. */
  pin: Coordinates | undefined;
}

/** Where the task is, and the time spent on it. */
export function TaskAreaCard({ task, area, pin }: TaskAreaCardProps) {
  const { t } = useTranslation();
  const { formatArea, formatDuration } = useFormat();
  const { status, startedAt, finishedAt } = task;
  return (
    <Card isFlush>
      <CourseOutline areaId={task.areaId} pin={pin} />
      <Row isSpread isWrapping style={styles.summary}>
        <View style={styles.area}>
          <AppText variant="cardTitle">{area?.name ?? t('taskDetail.noArea')}</AppText>
          {area && (
            <AppText variant="secondary">
              {joinDetails(
                isGroup(area) && t('taskDetail.areaCount', { count: area.memberIds.length }),
                formatArea(area.sizeM2),
              )}
            </AppText>
          )}
          <Row>
            <SyncBadge recordId={task.id} />
          </Row>
        </View>
        {startedAt && status === 'inProgress' && <TaskTimer startedAt={startedAt} />}
        {startedAt && finishedAt && (
          <AppText variant="header" color="success">
            {formatDuration(Math.max(countMinutesBetween(startedAt, finishedAt), 0))}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.card, paddingVertical: 14 },
  area: { flexGrow: 1, flexBasis: 135, gap: 2 },
});
