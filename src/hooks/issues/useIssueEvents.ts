import { useCallback } from 'react';

import { useCurrentUser } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import { fetchIssueEvents } from '../../services/issues';
import type { QueuedWrite } from '../../sync/writes';
import type { IssueEventKind, IssueEventRead, IssueStatus } from '../../types/api';
import { useUnsentWrite } from '../sync/useQueuedWrites';
import { NO_ITEMS, useSyncedQuery, type SyncedQuery } from '../sync/useSyncedQuery';

const EVENT_KINDS: Record<IssueStatus, IssueEventKind> = {
  open: 'reopened',
  inProgress: 'started',
  resolved: 'resolved',
};

function applyEventWrite(
  events: IssueEventRead[],
  write: QueuedWrite,
  userName: string,
): IssueEventRead[] {
  if (write.route !== 'PATCH /issues/{id}' || write.rejection) return events;
  const { status, reason = null, occurredAt = write.createdAt } = write.body;
  if (events.some(({ at }) => Date.parse(at) === Date.parse(occurredAt))) return events;
  const kind = status ? EVENT_KINDS[status] : 'edited';
  return [...events, { id: write.id, kind, userName, note: reason, at: occurredAt }];
}

/** Returns what has happened to the issue since its report, oldest first. */
export function useIssueEvents(issueId: string): SyncedQuery<IssueEventRead[]> {
  const api = useApi();
  const { name } = useCurrentUser();
  const applyWrite = useCallback(
    (events: IssueEventRead[], write: QueuedWrite) =>
      write.recordId === issueId ? applyEventWrite(events, write, name) : events,
    [issueId, name],
  );
  return useSyncedQuery({
    queryKey: ['issues', 'events', issueId],
    queryFn: () => fetchIssueEvents(api, issueId),
    enabled: useUnsentWrite(issueId)?.route !== 'POST /issues',
    staleTime: 0,
    fallbackData: NO_ITEMS,
    applyWrite,
  });
}
