import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { TimeEntryRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';
import { CorrectedBadge } from '../corrections/CorrectedBadge';
import { ShiftDuration } from './ShiftDuration';
import { TimeEntryFlagBadges } from './TimeEntryFlags';

interface TimeEntryRowProps {
  entry: TimeEntryRead;
  /** For a list whose section titles already give the date. */
  isDateHidden?: boolean;
  /** For a list of one person's shifts, where the date is the title. */
  isPersonHidden?: boolean;
}

export function TimeEntryRow({ entry, isDateHidden, isPersonHidden }: TimeEntryRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate, formatTime } = useFormat();
  const date = formatRelativeDate(entry.workDate);
  const start = formatTime(entry.clockIn);
  const times = entry.clockOut
    ? `${start} – ${formatTime(entry.clockOut)}`
    : t('timeEntries.clockedInAt', { time: start });
  return (
    <ListRow
      title={isPersonHidden ? date : entry.userName}
      subtitle={joinDetails(!isDateHidden && !isPersonHidden && date, times)}
      leading={!isPersonHidden && <Avatar name={entry.userName} />}
      badges={
        <>
          <TimeEntryFlagBadges entry={entry} />
          <CorrectedBadge correctedAt={entry.correctedAt} />
          <SyncBadge recordId={entry.id} />
        </>
      }
      titleDetail={<ShiftDuration entry={entry} variant="label" />}
      trailing={false}
      onPress={() => navigation.navigate('TimeEntryDetail', { entryId: entry.id })}
    />
  );
}
