import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../../theme/metrics';
import { joinDetails } from '../../utils/lists';
import { getTaskNames, type PlanningData } from '../../utils/plans/daySchedule';
import type { FlaggedTask } from '../../utils/plans/planPublishing';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { TaskTile } from '../tasks/TaskTile';
import { WarningBadges } from './WarningBadges';

interface FlaggedTasksSheetProps {
  isOpen: boolean;
  tasks: FlaggedTask[];
  data: PlanningData;
  onConfirm: () => void;
  onClose: () => void;
}

export function FlaggedTasksSheet({
  tasks,
  data,
  onConfirm,
  ...sheetProps
}: FlaggedTasksSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatLocalTime } = useFormat();
  return (
    <Sheet
      {...sheetProps}
      title={t('plans.warningsTitle', { count: tasks.length })}
      footer={
        <>
          <Button label={t('plans.publishAnyway')} onPress={onConfirm} />
          <Button label={t('form.keepEditing')} variant="outline" onPress={sheetProps.onClose} />
        </>
      }
    >
      <View style={styles.rows}>
        {tasks.map((task) => (
          <ListRow
            key={task.id}
            leading={<TaskTile task={task} templates={data.templates} />}
            title={getTaskTypeLabel(task.type)}
            subtitle={joinDetails(
              `${formatDate(task.date, 'shortWeekday')} ${formatLocalTime(task.start)}`,
              getTaskNames(task, data).assigneeName,
            )}
            badges={<WarningBadges warnings={task.warnings} />}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.card },
});
