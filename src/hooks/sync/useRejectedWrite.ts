import type { QueuedWrite } from '../../sync/writes';
import { useQueuedWrites } from './useQueuedWrites';

/** Returns the write that a form was opened to correct, for as long as it is rejected. */
export function useRejectedWrite(writeId: string | undefined): QueuedWrite | undefined {
  return useQueuedWrites().find(({ id, rejection }) => id === writeId && rejection);
}
