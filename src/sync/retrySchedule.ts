const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Doubles with each attempt. Jitter keeps a crew's phones from retrying at the same moment. */
export function calculateRetryDelayMs(
  attemptCount: number,
  maxDelayMs = MAX_RETRY_DELAY_MS,
): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Tracks the writes that are waiting for their next attempt. */
export class RetrySchedule {
  private readonly attemptCounts = new Map<string, number>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly onRetryDue: () => void) {}

  isWaiting(writeId: string): boolean {
    return this.timers.has(writeId);
  }

  scheduleRetry(writeId: string): void {
    const attemptCount = (this.attemptCounts.get(writeId) ?? 0) + 1;
    this.attemptCounts.set(writeId, attemptCount);
    const timer = setTimeout(() => {
      this.timers.delete(writeId);
      this.onRetryDue();
    }, calculateRetryDelayMs(attemptCount));
    this.timers.set(writeId, timer);
  }

  clearDelays(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.timers.clear();
    this.attemptCounts.clear();
  }
}
