import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { ProgressBar } from '../../components/common/ProgressBar';
import { FlexColumn, Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TimeEntryRow } from '../../components/timeEntries/TimeEntryRow';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useAttendance } from '../../hooks/timeEntries/useAttendance';
import type { StackScreenProps } from '../../navigation/routes';
import type { TimeEntryRead, UserRead } from '../../types/api';

function AttendanceCard({
  presentCount,
  expectedCount,
}: {
  presentCount: number;
  expectedCount: number;
}) {
  const { t } = useTranslation();
  const label = t('timeEntries.attendance.countLabel');
  return (
    <Card>
      <Row>
        <FlexColumn>
          <AppText variant="title">
            {t('timeEntries.attendance.count', { presentCount, expectedCount })}
          </AppText>
          <AppText variant="secondary">{label}</AppText>
        </FlexColumn>
        <IconTile icon="account-group-outline" size={52} />
      </Row>
      <ProgressBar fraction={presentCount / expectedCount} label={label} />
    </Card>
  );
}

function CrewSection({ title, rows }: { title: string; rows: ReactElement[] }) {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={String(rows.length)} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}

function renderEntry(entry: TimeEntryRead): ReactElement {
  return <TimeEntryRow key={entry.id} entry={entry} isDateHidden />;
}

export function CrewOnSiteScreen({ navigation }: StackScreenProps<'CrewOnSite'>) {
  const { t } = useTranslation();
  const { formatDate, formatLocalTime } = useFormat();
  const today = useToday();
  const attendance = useAttendance();
  const { expectedCount, openEntries, closedEntries, missingUsers } = attendance.data;

  function renderMissingUser({ id, name, shiftStart }: UserRead): ReactElement {
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={t('timeEntries.attendance.dueAt', { time: formatLocalTime(shiftStart) })}
        leading={<Avatar name={name} />}
        trailing={
          <IconButton
            icon="clock-plus-outline"
            label={t('timeEntries.attendance.addShiftFor', { name })}
            variant="tinted"
            onPress={() => navigation.navigate('TimeEntryForm', { userId: id })}
          />
        }
      />
    );
  }

  return (
    <ScrollScreen
      title={t('timeEntries.attendance.title')}
      subtitle={formatDate(today, 'long')}
      query={attendance}
    >
      {expectedCount + closedEntries.length === 0 ? (
        <EmptyState
          icon="account-group-outline"
          title={t('timeEntries.attendance.emptyTitle')}
          message={t('timeEntries.attendance.emptyMessage')}
        />
      ) : (
        <AttendanceCard presentCount={openEntries.length} expectedCount={expectedCount} />
      )}
      <CrewSection
        title={t('timeEntries.attendance.expected')}
        rows={missingUsers.map(renderMissingUser)}
      />
      <CrewSection
        title={t('timeEntries.attendance.clockedIn')}
        rows={openEntries.map(renderEntry)}
      />
      <CrewSection
        title={t('timeEntries.attendance.clockedOut')}
        rows={closedEntries.map(renderEntry)}
      />
    </ScrollScreen>
  );
}
