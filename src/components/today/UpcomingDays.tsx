import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../context/AccountContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import type { PlanRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { listAssignedTasks } from '../../utils/tasks/workday';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

function DateTile({ date }: { date: string }) {
  const { formatDate } = useFormat();
  const backgroundColor = useTheme().tones.success.background;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <AppText variant="caption" color="success" allowFontScaling={false}>
        {formatDate(date, 'shortWeekday')}
      </AppText>
      <AppText variant="button" color="success" allowFontScaling={false}>
        {formatDate(date, 'dayOfMonth')}
      </AppText>
    </View>
  );
}

/** Lists those of plans that are published with a task for the user. */
export function UpcomingDays({ plans }: { plans: PlanRead[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLocalTime, formatRelativeDate } = useFormat();
  const userId = useCurrentUser().id;

  const rows = plans.flatMap((plan) => {
    const [firstTask, ...laterTasks] = listAssignedTasks(plan, userId);
    if (!firstTask) return [];
    return (
      <ListRow
        key={plan.date}
        title={formatRelativeDate(plan.date, 'weekday')}
        subtitle={joinDetails(
          `${formatLocalTime(firstTask.start)} ${getTaskTypeLabel(firstTask.type)}`,
          laterTasks.length > 0 && t('today.moreTasks', { taskCount: laterTasks.length }),
        )}
        leading={<DateTile date={plan.date} />}
        onPress={() => navigation.navigate('DayTasks', { date: plan.date })}
      />
    );
  });
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('today.upcoming')} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
});
