import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import type { AuditDescription } from '../../utils/history/auditEntries';
import { Touchable } from '../common/Touchable';
import { AuditTimeline } from './AuditTimeline';

/** One change in the course's list. It opens the record, unless the change deleted it. */
export function AuditEntryRow({ entry }: { entry: AuditDescription }) {
  const navigation = useNavigation();
  const { recordId } = entry;
  const openersByTable: Record<string, () => void> = {
    time_entries: () => navigation.navigate('TimeEntryDetail', { entryId: recordId }),
    machine_logs: () => navigation.navigate('MachineLogDetail', { logId: recordId }),
    measurements: () => navigation.navigate('MeasurementDetail', { measurementId: recordId }),
    application_records: () => navigation.navigate('ApplicationDetail', { recordId }),
    issues: () => navigation.navigate('IssueDetail', { issueId: recordId }),
  };
  const openRecord = openersByTable[entry.table];
  const content = <AuditTimeline entries={[entry]} isRecordShown />;

  if (!openRecord || entry.action === 'deleted') return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => openRecord()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.card },
});
