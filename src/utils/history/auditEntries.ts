import type { TFunction } from 'i18next';

import type {
  ApplicationRecordRead,
  AuditEntryRead,
  IssueRead,
  MachineLogRead,
  MachineServiceRead,
  MeasurementRead,
  TimeEntryRead,
} from '../../types/api';
import {
  describeApplication,
  describeIssue,
  describeMachineLog,
  describeMachineService,
  describeMeasurement,
  describeTimeEntry,
  type SnapshotContext,
  type SnapshotText,
} from './auditSnapshots';
import { listFieldChanges, type FieldChange } from './fieldChanges';

/** The schema in which the server stores before and after, for each audited table. */
interface SnapshotsByTable {
  time_entries: TimeEntryRead;
  machine_logs: MachineLogRead;
  machine_services: MachineServiceRead;
  measurements: MeasurementRead;
  application_records: ApplicationRecordRead;
  issues: IssueRead;
}

type Versions<Snapshot> = Record<'before' | 'after', Snapshot | null>;

export type AuditAction =
  'created' | 'updated' | 'approved' | 'amended' | 'voided' | 'restored' | 'deleted';

export interface AuditDescription extends AuditEntryRead {
  action: AuditAction;
  recordTitle: string;
  /** The fields that changed, or every filled field of a created or deleted record. */
  changes: FieldChange[];
}

function isEntryOf<Table extends keyof SnapshotsByTable>(
  entry: AuditEntryRead,
  table: Table,
): entry is AuditEntryRead & Versions<SnapshotsByTable[Table]> {
  return entry.table === table;
}

function describeVersions(entry: AuditEntryRead, context: SnapshotContext): Versions<SnapshotText> {
  function describeBoth<Snapshot>(
    { before, after }: Versions<NoInfer<Snapshot>>,
    describeSnapshot: (snapshot: Snapshot, context: SnapshotContext) => SnapshotText,
  ): Versions<SnapshotText> {
    return {
      before: before === null ? null : describeSnapshot(before, context),
      after: after === null ? null : describeSnapshot(after, context),
    };
  }

  if (isEntryOf(entry, 'time_entries')) return describeBoth(entry, describeTimeEntry);
  if (isEntryOf(entry, 'machine_logs')) return describeBoth(entry, describeMachineLog);
  if (isEntryOf(entry, 'machine_services')) return describeBoth(entry, describeMachineService);
  if (isEntryOf(entry, 'measurements')) return describeBoth(entry, describeMeasurement);
  if (isEntryOf(entry, 'application_records')) return describeBoth(entry, describeApplication);
  if (isEntryOf(entry, 'issues')) return describeBoth(entry, describeIssue);
  // A newer server may audit a table that this version of the app does not know.
  return { before: null, after: null };
}

function getAction({ table, before, after }: AuditEntryRead): AuditAction {
  if (!before) return 'created';
  if (!after) return 'deleted';
  if (before.voided !== after.voided) return after.voided ? 'voided' : 'restored';
  if (before.id !== after.id) return 'amended';
  // Every correction of a time entry sets correctedAt, and a review does not.
  return table === 'time_entries' && before.correctedAt === after.correctedAt
    ? 'approved'
    : 'updated';
}

/** Returns the changes to list fields, which the text of the two versions does not show. */
function listItemChanges(entry: AuditEntryRead, t: TFunction): FieldChange[] {
  if (isEntryOf(entry, 'time_entries') && entry.before && entry.after) {
    const { before, after } = entry;
    return after.reviewedFlags
      .filter((flag) => after.flags.includes(flag) && !before.reviewedFlags.includes(flag))
      .map((flag) => ({
        label: t('history.fields.approvedFlags'),
        value: t(`timeEntries.flags.${flag === 'autoOpen' && after.clockOut ? 'overnight' : flag}`),
      }));
  }
  if (isEntryOf(entry, 'issues') && entry.before && entry.after) {
    const previousKeys = entry.before.photoKeys;
    const { photoKeys } = entry.after;
    if (
      photoKeys.length === previousKeys.length &&
      photoKeys.some((key) => !previousKeys.includes(key))
    )
      return [{ label: t('history.fields.photos'), value: t('history.photosReplaced') }];
  }
  return [];
}

export function describeAuditEntry(
  entry: AuditEntryRead,
  context: SnapshotContext,
): AuditDescription {
  const { before, after } = describeVersions(entry, context);
  const latest = after ?? before ?? { title: context.t('history.tables.unknown'), fields: [] };
  const fieldChanges =
    before && after
      ? listFieldChanges(before.fields, after.fields)
      : latest.fields.filter(({ value }) => value !== '');
  return {
    ...entry,
    action: getAction(entry),
    recordTitle: latest.title,
    changes: [...fieldChanges, ...listItemChanges(entry, context.t)],
  };
}
