import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import type { UserRecord } from '../../utils/corrections';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';
import { CorrectedBadge } from './CorrectedBadge';

interface RecordRowProps extends Omit<ComponentProps<typeof ListRow>, 'badges' | 'trailing'> {
  record: UserRecord;
  valueText: string;
  /** Shown instead of the "Corrected" badge. */
  statusBadge?: ReactElement;
}

/** A logged record in a list, with its figure at the end and its sync and correction badges. */
export function RecordRow({ record, valueText, statusBadge, ...rowProps }: RecordRowProps) {
  const isUnsent = useUnsentWrite(record.id) !== undefined;
  return (
    <ListRow
      {...rowProps}
      badges={
        (isUnsent || statusBadge || record.correctedAt !== null) && (
          <>
            {statusBadge ?? <CorrectedBadge correctedAt={record.correctedAt} />}
            <SyncBadge recordId={record.id} />
          </>
        )
      }
      trailing={
        <AppText variant="strong" style={styles.value}>
          {valueText}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '45%', textAlign: 'right' },
});
