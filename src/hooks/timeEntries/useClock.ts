import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DevicePosition } from '../../adapters/location';
import { useCourse } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/ToastContext';
import { buildClockIn, buildClockOut } from '../../services/timeEntries';
import type { TimeEntryRead } from '../../types/api';
import { countMinutesBetween } from '../../utils/dates';
import { playSuccessHaptic, playWarningHaptic } from '../../utils/haptics';
import { findClockInPosition } from '../../utils/timeEntries/clockInPosition';
import { evaluateGeofence } from '../../utils/timeEntries/geofence';
import { useErrorToast } from '../common/useErrorToast';
import { useFormat } from '../common/useFormat';
import { useWriteQueue } from '../sync/useQueuedWrites';
import { useShiftSummary } from './useShiftSummary';

const REPEATED_TAP_INTERVAL_MS = 3000;

interface Clock {
  /** True while a clock-in waits for its position. */
  isLocating: boolean;
  /** Clocks out of openEntry, or clocks in without one. */
  toggleClock: (openEntry: TimeEntryRead | undefined) => void;
}

export function useClock(): Clock {
  const { t } = useTranslation();
  const { boundary } = useCourse();
  const { location } = useAdapters();
  const { formatDuration, formatTime } = useFormat();
  const queue = useWriteQueue();
  const showToast = useToast();
  const showError = useErrorToast();
  const buildSummary = useShiftSummary();
  const lastTapMs = useRef(0);
  const [isLocating, setIsLocating] = useState(false);

  function confirmClockIn(time: string, position: DevicePosition | null): void {
    const [flag] = evaluateGeofence(boundary, position ?? {}).flags;
    if (!flag) return showToast({ message: t('clock.clockedInToast', { time: formatTime(time) }) });
    playWarningHaptic();
    showToast({
      tone: 'warning',
      message: t(flag === 'offSite' ? 'clock.offSiteWarning' : 'clock.noLocationWarning'),
    });
  }

  async function openShift(clockIn: string): Promise<void> {
    const fields = { id: randomUUID(), clockIn };
    const summary = buildSummary(t('timeEntries.clockIn'), clockIn);
    setIsLocating(true);
    const positionRequest = findClockInPosition(location);
    try {
      await queue.enqueueWrite(
        buildClockIn(fields, summary),
        positionRequest.then((position) => buildClockIn({ ...fields, ...position }, summary)),
      );
      playSuccessHaptic();
      confirmClockIn(clockIn, await positionRequest);
    } finally {
      setIsLocating(false);
    }
  }

  async function closeShift(entry: TimeEntryRead, clockOut: string): Promise<void> {
    const summary = buildSummary(t('timeEntries.clockOut'), clockOut);
    await queue.enqueueWrite(buildClockOut(entry.id, clockOut, summary));
    playSuccessHaptic();
    const duration = formatDuration(Math.max(countMinutesBetween(entry.clockIn, clockOut), 0));
    showToast({ message: t('clock.clockedOutToast', { duration }) });
  }

  function toggleClock(openEntry: TimeEntryRead | undefined): void {
    const tapMs = Date.now();
    if (Math.abs(tapMs - lastTapMs.current) < REPEATED_TAP_INTERVAL_MS) return;
    lastTapMs.current = tapMs;
    const tapTime = new Date(tapMs).toISOString();
    (openEntry ? closeShift(openEntry, tapTime) : openShift(tapTime)).catch(showError);
  }

  return { isLocating, toggleClock };
}
