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
}

export function TimeEntryRow({ entry, isDateHidden }: TimeEntryRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate, formatTime } = useFormat();
  const start = formatTime(entry.clockIn);
  const times = entry.clockOut
    ? `${start} – ${formatTime(entry.clockOut)}`
    : t('timeEntries.clockedInAt', { time: start });
  return (
    <ListRow
      title={entry.userName}
      subtitle={joinDetails(!isDateHidden && formatRelativeDate(entry.workDate), times)}
      leading={<Avatar name={entry.userName} />}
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
