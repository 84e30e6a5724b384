import type { ApplicationRecordRead } from '../../types/api';
import { useNow } from '../common/useNow';
import { useUnsentWrite } from '../sync/useQueuedWrites';

/** A cached record can have locked since it was fetched, even if the phone's clock is behind. */
export function useIsRecordLocked(record: ApplicationRecordRead): boolean {
  const nowMs = useNow();
  const rejectionCode = useUnsentWrite(record.id)?.rejection?.code;
  return record.locked || Date.parse(record.locksAt) <= nowMs || rejectionCode === 'record_locked';
}
