import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsManager } from '../../context/AccountContext';
import { useArea } from '../../hooks/areas/useAreas';
import { useFormat } from '../../hooks/common/useFormat';
import { useIssueTask } from '../../hooks/issues/useIssueTask';
import { useMachine } from '../../hooks/machines/useMachines';
import type { IssueRead } from '../../types/api';
import { STATUS_APPEARANCES } from '../../utils/issues/issues';
import { joinDetails } from '../../utils/lists';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { CourseOutline } from '../map/CourseOutline';
import { TaskStatusBadge } from '../tasks/TaskStatusBadge';

export function IssueLocationCard({ issue }: { issue: IssueRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const area = useArea(issue.areaId);
  return (
    <Card isFlush>
      <CourseOutline
        pin={{ lat: issue.lat, lon: issue.lon, ...STATUS_APPEARANCES[issue.status] }}
        height={150}
      />
      <ListRow
        icon="map-marker-outline"
        title={area ? t('issues.near', { area: area.name }) : t('issues.noArea')}
        subtitle={t('issues.detail.showOnMap')}
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Map', params: { issueId: issue.id } },
            { pop: true },
          )
        }
      />
    </Card>
  );
}

export function IssueMachineCard({ issue }: { issue: IssueRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const machine = useMachine(issue.machineId).data;
  if (!machine) return null;
  const openMachine = () => navigation.navigate('MachineDetail', { machineId: machine.id });
  return (
    <Card isFlush>
      <ListRow
        icon="tractor-variant"
        tone="warning"
        title={machine.name}
        subtitle={t('issues.form.machine')}
        onPress={isManager ? openMachine : undefined}
      />
    </Card>
  );
}

export function IssueTaskCard({ issue }: { issue: IssueRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const { formatRelativeDate, formatLocalTime } = useFormat();
  const task = useIssueTask(issue);
  if (!task) return null;
  const openPlan = () =>
    navigation.navigate('Tabs', { screen: 'Plan', params: { date: task.date } }, { pop: true });
  return (
    <Card isFlush>
      <ListRow
        icon="clipboard-text-outline"
        tone="info"
        title={getTaskTypeLabel(task.type)}
        subtitle={joinDetails(
          task.assigneeName ?? t('issues.detail.unassigned'),
          `${formatRelativeDate(task.date)} ${formatLocalTime(task.start)}`,
        )}
        badges={
          task.isPublished === false ? (
            <Badge icon="pencil-outline" tone="warning" label={t('issues.detail.unpublished')} />
          ) : (
            <TaskStatusBadge status={task.status} />
          )
        }
        onPress={isManager ? openPlan : undefined}
      />
    </Card>
  );
}
