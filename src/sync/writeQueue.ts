import { isRejection } from '../utils/apiError';
import { logError } from '../utils/logError';
import { RetrySchedule } from './retrySchedule';
import { iterateUnblockedWrites } from './writeOrder';
import {
  isUnsent,
  listCreatedIds,
  WRITE_FORMAT_VERSION,
  type QueuedWrite,
  type Write,
} from './writes';
import type { WriteSender } from './writeSender';
import type { WriteStorage } from './writeStorage';

const MAX_CONCURRENT_WRITES = 4;
/** Uploads are slow, so they never occupy every slot. */
const MAX_CONCURRENT_UPLOADS = 2;
/** Sent writes are kept, to apply on top of cached data that could not be refetched since. */
const MAX_SENT_WRITE_COUNT = 100;

interface WriteQueueDependencies {
  storage: WriteStorage;
  sender: WriteSender;
  createId: () => string;
  onWriteSent: (write: QueuedWrite) => void;
}

type WriteIdentity = Pick<QueuedWrite, 'id' | 'sequenceNumber' | 'createdAt'>;

function buildQueuedWrite(write: Write, identity: WriteIdentity): QueuedWrite {
  return {
    ...write,
    formatVersion: WRITE_FORMAT_VERSION,
    id: identity.id,
    sequenceNumber: identity.sequenceNumber,
    createdAt: identity.createdAt,
    uploadedCount: 0,
    rejection: null,
    sentAtMs: null,
  };
}

function hasFiles(write: Write): boolean {
  return Boolean(write.mediaKeys?.length);
}

/** Persists one user's writes, and sends each until the API stores or rejects it. */
export class WriteQueue {
  private writes: QueuedWrite[] = [];
  private isStopped = false;
  private readonly heldIds = new Set<string>();
  private readonly activeWrites = new Map<string, QueuedWrite>();
  private readonly listeners = new Set<() => void>();
  private readonly retries = new RetrySchedule(() => this.sendDueWrites());

  constructor(private readonly dependencies: WriteQueueDependencies) {}

  /** Returns the writes oldest first. The array is replaced on every change. */
  readonly getWrites = (): QueuedWrite[] => this.writes;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async startQueue(): Promise<void> {
    this.setWrites(await this.dependencies.storage.loadWrites());
    this.sendDueWrites();
  }

  /** Unsent writes stay in storage for the user's next session. */
  stopQueue(): void {
    this.isStopped = true;
    this.retries.clearDelays();
  }

  /** Attempts every write now, without waiting for its backoff. */
  flushQueue(): void {
    this.retries.clearDelays();
    this.sendDueWrites();
  }

  /**
   * Resolves once write is persisted. With finalWrite, sending waits for that promise and sends
   * its result instead; after a restart, write is sent as it is.
   */
  async enqueueWrite(write: Write, finalWrite?: Promise<Write>): Promise<void> {
    const queuedWrite = buildQueuedWrite(write, {
      id: this.dependencies.createId(),
      sequenceNumber: (this.writes.at(-1)?.sequenceNumber ?? 0) + 1,
      createdAt: new Date().toISOString(),
    });
    this.heldIds.add(queuedWrite.id);
    this.setWrites([...this.writes, queuedWrite]);
    try {
      await this.dependencies.storage.saveWrite(queuedWrite);
    } catch (error) {
      this.setWrites(this.writes.filter(({ id }) => id !== queuedWrite.id));
      this.releaseWrite(queuedWrite.id);
      throw error;
    }
    if (!finalWrite) return this.releaseWrite(queuedWrite.id);
    finalWrite
      .then((replacement) => this.recordProgress(buildQueuedWrite(replacement, queuedWrite)))
      .catch(logError)
      .finally(() => this.releaseWrite(queuedWrite.id));
  }

  /**
   * Sends replacement at the rejected write's position in the queue.
   * obsoleteWrites are blocked by that write and superseded by replacement, so they are deleted.
   */
  async replaceRejectedWrite(
    writeId: string,
    replacement: Write,
    obsoleteWrites: QueuedWrite[] = [],
  ): Promise<void> {
    const rejectedWrite = this.getRejectedWrite(writeId);
    const queuedWrite = buildQueuedWrite(replacement, rejectedWrite);
    await this.dependencies.storage.saveWrite(queuedWrite);
    await this.deleteWrites(obsoleteWrites);
    this.setWrite(queuedWrite);
    this.sendDueWrites();
    await this.deleteFiles(
      rejectedWrite.mediaKeys?.filter((key) => !replacement.mediaKeys?.includes(key)),
    );
  }

  /** write must be blocked by a rejected write, so that it has never been attempted. */
  async reviseBlockedWrite(write: QueuedWrite): Promise<void> {
    await this.dependencies.storage.saveWrite(write);
    this.setWrite(write);
  }

  /** Discarding a creation also discards the later changes to its records. */
  async discardRejectedWrite(writeId: string): Promise<void> {
    const rejectedWrite = this.getRejectedWrite(writeId);
    const createdIds = listCreatedIds(rejectedWrite);
    const discardedWrites = this.writes.filter(
      (write) =>
        write === rejectedWrite || (isUnsent(write) && createdIds.includes(write.recordId)),
    );
    await this.deleteWrites(discardedWrites);
    this.sendDueWrites();
  }

  deleteSentWrites(keptCount = 0): Promise<void> {
    const sentWrites = this.writes.filter((write) => !isUnsent(write));
    return this.deleteWrites(sentWrites.slice(0, Math.max(sentWrites.length - keptCount, 0)));
  }

  private getRejectedWrite(writeId: string): QueuedWrite {
    const write = this.writes.find(({ id }) => id === writeId);
    if (!write?.rejection) throw new Error(`write ${writeId} is not rejected, so it is immutable`);
    return write;
  }

  private releaseWrite(writeId: string): void {
    this.heldIds.delete(writeId);
    this.sendDueWrites();
  }

  private canStartSending(write: QueuedWrite): boolean {
    const uploadCount = [...this.activeWrites.values()].filter(hasFiles).length;
    return (
      !this.activeWrites.has(write.id) &&
      !this.heldIds.has(write.id) &&
      !this.retries.isWaiting(write.id) &&
      (!hasFiles(write) || uploadCount < MAX_CONCURRENT_UPLOADS)
    );
  }

  private sendDueWrites(): void {
    for (const write of iterateUnblockedWrites(this.writes)) {
      if (this.isStopped || this.activeWrites.size >= MAX_CONCURRENT_WRITES) return;
      if (!this.canStartSending(write)) continue;
      this.activeWrites.set(write.id, write);
      void this.attemptWrite(write).finally(() => {
        this.activeWrites.delete(write.id);
        this.sendDueWrites();
      });
    }
  }

  private async attemptWrite(initialWrite: QueuedWrite): Promise<void> {
    const { sender, onWriteSent } = this.dependencies;
    let write = initialWrite;
    try {
      for (const mediaKey of write.mediaKeys?.slice(write.uploadedCount) ?? []) {
        await sender.uploadFile(mediaKey);
        write = { ...write, uploadedCount: write.uploadedCount + 1 };
        await this.recordProgress(write);
      }
      await sender.sendWrite(write);
    } catch (error) {
      return this.recordFailure(write, error);
    }
    if (this.isStopped) return;
    onWriteSent(write);
    await this.recordProgress({ ...write, sentAtMs: Date.now() });
    await this.deleteSentWrites(MAX_SENT_WRITE_COUNT).catch(logError);
  }

  private async recordFailure(write: QueuedWrite, error: unknown): Promise<void> {
    if (this.isStopped) return;
    if (!isRejection(error)) return this.retries.scheduleRetry(write.id);
    const rejection = { code: error.code, fieldErrors: error.fieldErrors };
    await this.recordProgress({ ...write, rejection });
  }

  /** If storage fails here, a restart repeats the request, which its Idempotency-Key makes safe. */
  private async recordProgress(write: QueuedWrite): Promise<void> {
    if (this.isStopped) return;
    this.setWrite(write);
    await this.dependencies.storage.saveWrite(write).catch(logError);
  }

  private async deleteWrites(writes: QueuedWrite[]): Promise<void> {
    for (const write of [...writes].reverse()) {
      await this.dependencies.storage.deleteWrite(write.id);
      this.setWrites(this.writes.filter(({ id }) => id !== write.id));
      await this.deleteFiles(write.mediaKeys);
    }
  }

  private async deleteFiles(mediaKeys: string[] = []): Promise<void> {
    for (const mediaKey of mediaKeys) {
      await this.dependencies.sender.deleteFile(mediaKey).catch(logError);
    }
  }

  private setWrite(write: QueuedWrite): void {
    this.setWrites(this.writes.map((current) => (current.id === write.id ? write : current)));
  }

  private setWrites(writes: QueuedWrite[]): void {
    this.writes = writes;
    this.listeners.forEach((listener) => listener());
  }
}
