import { useCallback } from 'react';

import { useCourse, useCurrentUser } from '../../context/AccountContext';
import type { QueuedWrite } from '../../sync/writes';
import type {
  CourseRead,
  TimeEntryCreate,
  TimeEntryFlag,
  TimeEntryRead,
  UserRead,
} from '../../types/api';
import { insertRecord, removeRecord, updateRecord } from '../../utils/records';
import { evaluateGeofence } from '../../utils/timeEntries/geofence';
import { deriveShiftFields, type StoredShift } from '../../utils/timeEntries/shifts';
import type { ApplyWrite } from '../sync/useSyncedQuery';
import { useUsers } from '../users/useUsers';

interface WriteContext {
  course: CourseRead;
  author: UserRead;
  users: Pick<UserRead, 'id' | 'name'>[];
}

function buildUnsyncedShift(
  write: QueuedWrite,
  fields: TimeEntryCreate,
  { course, author, users }: WriteContext,
): StoredShift {
  const {
    clockIn = write.createdAt,
    clockOut = null,
    lat = null,
    lon = null,
    accuracyM = null,
  } = fields;
  const userId = fields.userId ?? author.id;
  const addedByManager = userId !== author.id || clockOut !== null;
  return {
    id: write.recordId,
    userId,
    userName: [author, ...users].find(({ id }) => id === userId)?.name ?? '',
    clockIn,
    clockOut,
    lat,
    lon,
    accuracyM,
    boundaryDistanceM: null,
    flags: [],
    reviewedFlags: [],
    addedByManager,
    correctedAt: null,
    ...(!addedByManager && evaluateGeofence(course.boundary, fields)),
  };
}

/** A correction marks every flag as reviewed except overlap, which depends on another entry. */
function listFlagsReviewedByCorrection(entry: TimeEntryRead): TimeEntryFlag[] {
  return [...entry.reviewedFlags, ...entry.flags.filter((flag) => flag !== 'overlap'), 'autoOpen'];
}

function getChangedFields(entry: TimeEntryRead, write: QueuedWrite): Partial<StoredShift> {
  switch (write.route) {
    case 'POST /time-entries/{id}/clock-out':
      return { clockOut: entry.clockOut ?? write.body.clockOut ?? write.createdAt };
    case 'POST /time-entries/{id}/review':
      if (write.rejection) return {};
      return { reviewedFlags: [...entry.reviewedFlags, ...(write.body.flags ?? entry.flags)] };
    case 'PATCH /time-entries/{id}':
      return {
        clockIn: write.body.clockIn ?? entry.clockIn,
        clockOut: write.body.clockOut ?? entry.clockOut,
        reviewedFlags: listFlagsReviewedByCorrection(entry),
        correctedAt: write.createdAt,
      };
    default:
      return {};
  }
}

function applyTimeEntryWrite(
  entries: TimeEntryRead[],
  write: QueuedWrite,
  context: WriteContext,
): TimeEntryRead[] {
  const { timezone } = context.course;
  if (write.route === 'POST /time-entries') {
    const shift = buildUnsyncedShift(write, write.body, context);
    return insertRecord(entries, deriveShiftFields(shift, timezone, Date.now()));
  }
  const entry = entries.find(({ id }) => id === write.recordId);
  if (!entry) return entries;
  if (write.route === 'DELETE /time-entries/{id}') return removeRecord(entries, entry.id);

  const changedShift = { ...entry, ...getChangedFields(entry, write) };
  return updateRecord(entries, entry.id, deriveShiftFields(changedShift, timezone, Date.now()));
}

export function useApplyTimeEntryWrite(): ApplyWrite<TimeEntryRead[]> {
  const course = useCourse();
  const author = useCurrentUser();
  const users = useUsers().data;
  return useCallback(
    (entries, write) => applyTimeEntryWrite(entries, write, { course, author, users }),
    [course, author, users],
  );
}
