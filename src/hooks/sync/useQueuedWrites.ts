import { useSyncExternalStore } from 'react';

import { useSession } from '../../context/SessionContext';
import type { WriteQueue } from '../../sync/writeQueue';
import { isUnsent, listChangedIds, type QueuedWrite } from '../../sync/writes';

export function useWriteQueue(): WriteQueue {
  return useSession().queue;
}

/** Returns the user's pending, rejected and recently sent writes, oldest first. */
export function useQueuedWrites(): QueuedWrite[] {
  const queue = useWriteQueue();
  return useSyncExternalStore(queue.subscribe, queue.getWrites);
}

/** Returns the record's oldest unsent write. If any of its writes is rejected, it is this one. */
export function useUnsentWrite(recordId: string | undefined): QueuedWrite | undefined {
  const queue = useWriteQueue();
  return useSyncExternalStore(queue.subscribe, () =>
    queue
      .getWrites()
      .find((write) => isUnsent(write) && listChangedIds(write).some((id) => id === recordId)),
  );
}
