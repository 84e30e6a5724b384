import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { describeErrorCode } from '../../i18n/errorMessages';
import type { QueuedWrite } from '../../sync/writes';
import { spacing } from '../../theme/metrics';
import { joinDetails } from '../../utils/lists';
import { describeWrite } from '../../utils/writeDescriptions';
import { ListRow } from '../common/ListRow';
import { FieldError } from '../forms/FieldFrame';
import { RejectedWriteActions } from './RejectedWriteActions';

export function WriteRow({ write }: { write: QueuedWrite }) {
  const { formatDateTime } = useFormat();
  return (
    <View>
      <ListRow
        {...describeWrite(write)}
        tone={write.rejection ? 'danger' : 'warning'}
        subtitle={joinDetails(write.summary, formatDateTime(write.createdAt))}
      />
      {write.rejection && (
        <View style={styles.rejection}>
          <FieldError message={describeErrorCode(write.rejection.code)} />
          {/* The list recycles rows, and an open confirmation must not pass to another write. */}
          <RejectedWriteActions key={write.id} write={write} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rejection: { gap: spacing.gap, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
