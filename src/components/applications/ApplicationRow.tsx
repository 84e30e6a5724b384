import { useNavigation } from '@react-navigation/native';

import { useIsManager } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import type { ApplicationRecordRead } from '../../types/api';
import { formatAmount } from '../../utils/applications/amounts';
import { joinDetails } from '../../utils/lists';
import { RecordRow } from '../corrections/RecordRow';
import { AmendmentBadge } from './AmendmentBadge';

/** Shows the time but not the date: list it under a date heading. */
export function ApplicationRow({ record }: { record: ApplicationRecordRead }) {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const format = useFormat();
  return (
    <RecordRow
      record={record}
      title={record.productName}
      subtitle={joinDetails(
        record.areaName,
        isManager && record.userName,
        format.formatTime(record.startAt),
      )}
      valueText={formatAmount(record.totalQty, record.rateUnit, format)}
      statusBadge={record.amendsId ? <AmendmentBadge isVoided={record.voided} /> : undefined}
      onPress={() => navigation.navigate('ApplicationDetail', { recordId: record.id })}
    />
  );
}
