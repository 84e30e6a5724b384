import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import {
  ApplicationList,
  MachineLogList,
  MeasurementList,
  ReportedIssueList,
} from '../../components/records/LogLists';
import { OwnHoursList } from '../../components/records/OwnHoursList';
import { RecordTabs, type RecordKind } from '../../components/records/RecordTabs';
import { useCurrentUser } from '../../context/AccountContext';
import { useApplicationRecords } from '../../hooks/applications/useApplicationRecords';
import { useIssues } from '../../hooks/issues/useIssues';
import { useMachineLogs } from '../../hooks/machineLogs/useMachineLogs';
import { useMeasurements } from '../../hooks/measurements/useMeasurements';

const KINDS: RecordKind[] = ['hours', 'machines', 'sprays', 'turf', 'issues'];

export function MyLogsScreen() {
  const { t } = useTranslation();
  const { id: userId, name } = useCurrentUser();
  const [kind, setKind] = useState<RecordKind>('hours');
  // The filters have no dates, so the cached lists are still there on an offline morning.
  const machineLogs = useMachineLogs({ userId });
  const applications = useApplicationRecords({ userId });
  const measurements = useMeasurements({ userId });
  const issues = useIssues({ userId });
  const emptyMessage = t('myLogs.emptyMessage');

  return (
    <Screen title={t('tabs.myLogs')} subtitle={name}>
      <RecordTabs kinds={KINDS} value={kind} onChange={setKind} />
      {kind === 'hours' && <OwnHoursList userId={userId} />}
      {kind === 'machines' && <MachineLogList query={machineLogs} emptyMessage={emptyMessage} />}
      {kind === 'sprays' && <ApplicationList query={applications} emptyMessage={emptyMessage} />}
      {kind === 'turf' && <MeasurementList query={measurements} emptyMessage={emptyMessage} />}
      {kind === 'issues' && <ReportedIssueList query={issues} emptyMessage={emptyMessage} />}
    </Screen>
  );
}
