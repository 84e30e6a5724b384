import type { QueuedWrite } from '../../sync/writes';
import { useQueuedWrites, useUnsentWrite } from './useQueuedWrites';

/** Returns the write that a form was opened to correct, for as long as it is rejected. */
export function useRejectedWrite(writeId: string | undefined): QueuedWrite | undefined {
  return useQueuedWrites().find(({ id, rejection }) => id === writeId && rejection);
}

/** Returns the reason that was typed for the record's rejected write, or an empty string. */
export function useRejectedWriteReason(recordId: string | undefined): string {
  const write = useUnsentWrite(recordId);
  const body = write?.rejection ? write.body : undefined;
  return body && 'reason' in body ? (body.reason ?? '') : '';
}
