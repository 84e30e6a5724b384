import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { SyncBadge } from '../../components/common/SyncBadge';
import { ListScreen } from '../../components/layout/ListScreen';
import { useAbsences } from '../../hooks/absences/useAbsences';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { combineQueryStates } from '../../hooks/sync/queryState';
import { useUsers } from '../../hooks/users/useUsers';
import type { StackScreenProps } from '../../navigation/routes';
import type { AbsenceRead } from '../../types/api';
import { countDaysBetween } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import { getAbsencePeriod, sortAbsences } from '../../utils/plans/absences';

export function AbsencesScreen({ navigation }: StackScreenProps<'Absences'>) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const today = useToday();
  const absences = useAbsences();
  const users = useUsers();

  function renderRow({ id, userId, startDate, endDate }: AbsenceRead) {
    const name = users.data.find((user) => user.id === userId)?.name ?? '';
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(
          formatDateRange(startDate, endDate),
          t('absences.dayCount', { count: countDaysBetween(startDate, endDate) + 1 }),
        )}
        badges={<SyncBadge recordId={id} />}
        onPress={() => navigation.navigate('AbsenceForm', { absenceId: id })}
      />
    );
  }

  return (
    <ListScreen
      title={t('absences.title')}
      subtitle={t('absences.subtitle')}
      query={combineQueryStates(absences, users)}
      items={users.status === 'ready' ? sortAbsences(absences.data, today) : []}
      renderRow={renderRow}
      getSectionTitle={(absence) => t(`absences.periods.${getAbsencePeriod(absence, today)}`)}
      emptyState={
        <EmptyState
          icon="calendar-check-outline"
          title={t('absences.emptyTitle')}
          message={t('absences.emptyMessage')}
        />
      }
      actions={
        <Button
          label={t('absences.mark')}
          icon="plus"
          flex={1}
          onPress={() => navigation.navigate('AbsenceForm')}
        />
      }
    />
  );
}
