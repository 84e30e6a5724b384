import { randomUUID } from 'expo-crypto';

import {
  buildIssueConversion,
  buildIssueCreation,
  buildIssueDeletion,
  buildIssueUpdate,
} from '../../services/issues';
import { saveCorrection } from '../../sync/corrections';
import { saveRecordEdit, saveWrite } from '../../sync/recordEdits';
import type { QueuedWrite, WriteRoute } from '../../sync/writes';
import type { IssueCreate, IssueRead, IssueStatus, IssueTaskCreate } from '../../types/api';
import { pickChangedFields } from '../../utils/records';
import { useWriteQueue } from '../sync/useQueuedWrites';

interface IssueActions {
  reportIssue: (issueId: string, fields: IssueCreate) => Promise<void>;
  /** photoKeys may differ from the issue's only while its creation is rejected. */
  editIssue: (issue: IssueRead, fields: IssueCreate, reason: string) => Promise<void>;
  setIssueStatus: (issue: IssueRead, status: IssueStatus, note: string) => Promise<void>;
  convertIssue: (issue: IssueRead, fields: IssueTaskCreate) => Promise<void>;
  deleteIssue: (issue: IssueRead) => Promise<void>;
}

export function useIssueActions(): IssueActions {
  const queue = useWriteQueue();

  function findRejectedWrite(issue: IssueRead, route: WriteRoute): QueuedWrite | undefined {
    return queue
      .getWrites()
      .find((write) => write.rejection && write.recordId === issue.id && write.route === route);
  }

  return {
    reportIssue: (issueId, fields) =>
      queue.enqueueWrite(
        buildIssueCreation(issueId, { ...fields, createdAt: new Date().toISOString() }),
      ),
    editIssue(issue, fields, reason) {
      const rejectedCreation = findRejectedWrite(issue, 'POST /issues');
      if (rejectedCreation) {
        const creation = buildIssueCreation(issue.id, { ...fields, createdAt: issue.createdAt });
        // The form shows the blocked edits, so creation contains them.
        return saveCorrection(queue, rejectedCreation, creation, () => Object.keys(fields));
      }
      const changes = { ...pickChangedFields(issue, fields), reason: reason.trim() || null };
      return saveRecordEdit(queue, buildIssueUpdate(issue, changes));
    },
    setIssueStatus: (issue, status, note) =>
      queue.enqueueWrite(buildIssueUpdate(issue, { status, reason: note.trim() || null })),
    convertIssue(issue, fields) {
      const conversion = buildIssueConversion(issue, randomUUID(), fields);
      const rejectedWrite = findRejectedWrite(issue, conversion.route);
      return saveWrite(queue, conversion, rejectedWrite);
    },
    deleteIssue: (issue) => saveRecordEdit(queue, buildIssueDeletion(issue)),
  };
}
