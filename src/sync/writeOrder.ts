import { isUnsent, listChangedIds, type QueuedWrite } from './writes';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** A body can refer to a record that an earlier write creates, such as a log's new machine. */
function listRequiredIds(write: QueuedWrite): string[] {
  const referencedIds = JSON.stringify(write.body ?? {}).match(UUID_PATTERN) ?? [];
  return [...listChangedIds(write), ...referencedIds];
}

/**
 * Yields, oldest first, each write that waits for no earlier one.
 * A rejected write holds back the writes that need its records, but not the rest of its orderKey.
 */
export function* iterateUnblockedWrites(writes: QueuedWrite[]): Generator<QueuedWrite> {
  const pendingIds = new Set<string>();
  const rejectedIds = new Set<string>();
  const pendingOrderKeys = new Set<string | undefined>();

  for (const write of writes.filter(isUnsent)) {
    const requiredIds = listRequiredIds(write);
    if (write.rejection || requiredIds.some((id) => rejectedIds.has(id))) {
      listChangedIds(write).forEach((id) => rejectedIds.add(id));
      continue;
    }
    if (!pendingOrderKeys.has(write.orderKey) && !requiredIds.some((id) => pendingIds.has(id))) {
      yield write;
    }
    listChangedIds(write).forEach((id) => pendingIds.add(id));
    if (write.orderKey) pendingOrderKeys.add(write.orderKey);
  }
}
