import type { QueuedWrite } from '../../sync/writes';
import type { ApplicationRecordRead } from '../../types/api';
import {
  applyRecordChanges,
  buildLockFields,
  buildTankRecords,
  type ApplicationReferences,
} from '../../utils/applications/recordChanges';
import { insertRecord, removeRecord, updateRecord } from '../../utils/records';

type AmendmentWrite = Extract<QueuedWrite, { route: 'POST /application-records/{id}/amendments' }>;

function applyAmendment(
  records: ApplicationRecordRead[],
  { recordId, body, sentAtMs }: AmendmentWrite,
  references: ApplicationReferences,
): ApplicationRecordRead[] {
  const original = records.find(({ id }) => id === recordId);
  if (!original) return records;
  const amendment = {
    ...applyRecordChanges(original, body, references),
    ...buildLockFields(sentAtMs),
    amendsId: original.id,
    amendedById: null,
    amendmentReason: body.reason,
    amendmentAuthorName: references.operator.name,
  };
  const linkedRecords = updateRecord(records, recordId, {
    amendedById: amendment.id,
    locked: true,
  });
  return insertRecord(linkedRecords, amendment);
}

/**
 * A rejected tank mix stays visible, since it exists nowhere else. A rejected change is not
 * applied, so that a stored record never reads differently from the register.
 */
export function applyApplicationWrite(
  records: ApplicationRecordRead[],
  write: QueuedWrite,
  references: ApplicationReferences,
): ApplicationRecordRead[] {
  if (write.route === 'POST /tank-mixes') {
    return buildTankRecords(write, references).reduce(insertRecord, records);
  }
  if (write.rejection) return records;
  switch (write.route) {
    case 'PATCH /application-records/{id}':
      return records.map((record) =>
        record.id === write.recordId ? applyRecordChanges(record, write.body, references) : record,
      );
    case 'DELETE /application-records/{id}':
      return removeRecord(records, write.recordId);
    case 'POST /application-records/{id}/amendments':
      return applyAmendment(records, write, references);
    default:
      return records;
  }
}
