import type { QueuedWrite } from '../../sync/writes';
import type { AreaRead, IssueRead, IssueUpdate, UserRead } from '../../types/api';
import { findNearestArea } from '../../utils/issues/nearestArea';
import { insertRecord, removeRecord, updateRecord } from '../../utils/records';

/** Supplies the fields that the server adds to an issue. */
interface WriteContext {
  user: UserRead;
  areas: AreaRead[];
}

function deriveAreaField({ lat, lon }: IssueUpdate, areas: AreaRead[]): Partial<IssueRead> {
  if (lat === undefined || lon === undefined) return {};
  return { areaId: findNearestArea(areas, { lat, lon })?.id ?? null };
}

export function applyIssueWrite(
  issues: IssueRead[],
  write: QueuedWrite,
  { user, areas }: WriteContext,
): IssueRead[] {
  switch (write.route) {
    case 'POST /issues':
      return insertRecord(issues, {
        courseId: user.courseId,
        reporterId: user.id,
        reporterName: user.name,
        areaId: null,
        machineId: null,
        priority: 'med',
        description: '',
        status: 'open',
        taskId: null,
        createdAt: write.createdAt,
        resolvedAt: null,
        correctedAt: null,
        ...write.body,
        ...deriveAreaField(write.body, areas),
        id: write.recordId,
      });
    case 'PATCH /issues/{id}':
      return updateRecord(issues, write.recordId, {
        ...write.body,
        ...deriveAreaField(write.body, areas),
      });
    case 'POST /issues/{id}/task':
      return write.rejection
        ? issues
        : updateRecord(issues, write.recordId, { taskId: write.body.id });
    case 'DELETE /issues/{id}':
      return removeRecord(issues, write.recordId);
    default:
      return issues;
  }
}
