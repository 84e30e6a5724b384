import { randomUUID } from 'expo-crypto';

import { useCourse } from '../../context/AccountContext';
import {
  buildTimeEntryCreation,
  buildTimeEntryDeletion,
  buildTimeEntryReview,
  buildTimeEntryUpdate,
} from '../../services/timeEntries';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { TimeEntryRead } from '../../types/api';
import { pickChangedFields } from '../../utils/records';
import { parseShiftTimes, type TimeEntryFormValues } from '../../utils/timeEntries/timeEntryForm';
import { useWriteQueue } from '../sync/useQueuedWrites';
import { useUsers } from '../users/useUsers';
import { useShiftSummary } from './useShiftSummary';

interface TimeEntryActions {
  addShift: (values: TimeEntryFormValues) => Promise<void>;
  correctEntry: (entry: TimeEntryRead, values: TimeEntryFormValues) => Promise<void>;
  reviewEntry: (entry: TimeEntryRead) => Promise<void>;
  deleteEntry: (entry: TimeEntryRead, reason: string | undefined) => Promise<void>;
}

/** A manager's changes to time entries. */
export function useTimeEntryActions(): TimeEntryActions {
  const { timezone } = useCourse();
  const users = useUsers().data;
  const queue = useWriteQueue();
  const buildSummary = useShiftSummary();
  const summarizeEntry = (entry: TimeEntryRead): string =>
    buildSummary(entry.userName, entry.clockIn);
  return {
    addShift(values) {
      const times = parseShiftTimes(values, timezone);
      const fields = { ...times, userId: values.userId, reason: values.reason.trim() };
      const userName = users.find(({ id }) => id === values.userId)?.name ?? '';
      const summary = times.clockIn ? buildSummary(userName, times.clockIn) : userName;
      return queue.enqueueWrite(buildTimeEntryCreation(randomUUID(), fields, summary));
    },
    correctEntry(entry, values) {
      const changedTimes = pickChangedFields(entry, parseShiftTimes(values, timezone, entry));
      const changes = { ...changedTimes, reason: values.reason.trim() };
      return saveRecordEdit(queue, buildTimeEntryUpdate(entry.id, changes, summarizeEntry(entry)));
    },
    reviewEntry: (entry) => queue.enqueueWrite(buildTimeEntryReview(entry, summarizeEntry(entry))),
    deleteEntry: (entry, reason) =>
      saveRecordEdit(queue, buildTimeEntryDeletion(entry.id, reason, summarizeEntry(entry))),
  };
}
