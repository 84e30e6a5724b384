import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { useCourse } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import type { SyncedPages } from '../../hooks/sync/useSyncedPages';
import type {
  ApplicationRecordRead,
  IssueRead,
  MachineLogRead,
  MeasurementRead,
  MeasurementType,
} from '../../types/api';
import { getLocalDate } from '../../utils/dates';
import { ApplicationRow } from '../applications/ApplicationRow';
import { IssueRow } from '../issues/IssueRow';
import { MachineLogRow } from '../machineLogs/MachineLogRow';
import { MeasurementRow } from '../measurements/MeasurementRow';
import { RecordList } from './RecordList';

interface LogListProps<Item> extends PropsWithChildren {
  query: SyncedPages<Item>;
  emptyMessage: string;
}

function useDayTitle(): (timestamp: string) => string {
  const { timezone } = useCourse();
  const { formatRelativeDate } = useFormat();
  return (timestamp) => formatRelativeDate(getLocalDate(timestamp, timezone));
}

export function MachineLogList(props: LogListProps<MachineLogRead>) {
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormat();

  return (
    <RecordList
      {...props}
      kind="machines"
      getSectionTitle={({ date }) => formatRelativeDate(date)}
      renderRow={(log) => <MachineLogRow log={log} isDateHidden />}
      onAdd={() => navigation.navigate('MachineLogForm')}
    />
  );
}

export function ApplicationList(props: LogListProps<ApplicationRecordRead>) {
  const navigation = useNavigation();
  const getDayTitle = useDayTitle();

  return (
    <RecordList
      {...props}
      kind="sprays"
      getSectionTitle={({ startAt }) => getDayTitle(startAt)}
      renderRow={(record) => <ApplicationRow record={record} />}
      onAdd={() => navigation.navigate('ApplicationForm')}
    />
  );
}

/** Without type, the list mixes every type, and adds one measurement instead of a batch. */
export function MeasurementList({
  type,
  ...props
}: LogListProps<MeasurementRead> & { type?: MeasurementType }) {
  const navigation = useNavigation();
  const getDayTitle = useDayTitle();

  return (
    <RecordList
      {...props}
      kind="turf"
      getSectionTitle={({ takenAt }) => getDayTitle(takenAt)}
      renderRow={(measurement) => <MeasurementRow measurement={measurement} isTypeShown={!type} />}
      onAdd={() =>
        type
          ? navigation.navigate('MeasurementBatch', { type })
          : navigation.navigate('MeasurementForm')
      }
    />
  );
}

export function ReportedIssueList(props: LogListProps<IssueRead>) {
  const navigation = useNavigation();
  const getDayTitle = useDayTitle();

  return (
    <RecordList
      {...props}
      kind="issues"
      getSectionTitle={({ createdAt }) => getDayTitle(createdAt)}
      renderRow={(issue) => <IssueRow issue={issue} />}
      onAdd={() => navigation.navigate('IssueForm')}
    />
  );
}
