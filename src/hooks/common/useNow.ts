import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useCourse } from '../../context/AccountContext';
import { getLocalDate } from '../../utils/dates';

const DEFAULT_INTERVAL_MS = 30_000;

/** Timers stop in the background, so the listener also runs on return to the foreground. */
export function subscribeToClock(
  listener: () => void,
  intervalMs = DEFAULT_INTERVAL_MS,
): () => void {
  const timer = setInterval(listener, intervalMs);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** Returns epoch milliseconds, and re-renders the calling component every intervalMs. */
export function useNow(intervalMs?: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => subscribeToClock(() => setNowMs(Date.now()), intervalMs), [intervalMs]);
  return nowMs;
}

/** Returns the course's current date, and re-renders only when that changes. */
export function useToday(): string {
  const { timezone } = useCourse();
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(Date.now(), timezone));
}
