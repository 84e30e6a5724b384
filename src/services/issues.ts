import type { Write } from '../sync/writes';
import type {
  IssueCreate,
  IssueEventRead,
  IssueRead,
  IssueTaskCreate,
  IssueTaskRead,
  IssueUpdate,
} from '../types/api';
import type { QueryParams, ResponseBody } from '../types/apiRoutes';
import { isNotFound } from '../utils/apiError';
import { getIssueTitle } from '../utils/issues/issues';
import type { ApiClient } from './apiClient';

export function fetchIssues(
  api: ApiClient,
  query: QueryParams<'GET /issues'>,
): Promise<ResponseBody<'GET /issues'>> {
  return api.sendRequest('GET /issues', { query });
}

export function fetchIssue(api: ApiClient, id: string): Promise<IssueRead> {
  return api.sendRequest('GET /issues/{id}', { id });
}

export async function fetchIssueEvents(api: ApiClient, id: string): Promise<IssueEventRead[]> {
  return (await api.sendRequest('GET /issues/{id}/events', { id })).items;
}

/** Resolves to null when the issue has no task that the user may see. */
export async function fetchIssueTask(api: ApiClient, id: string): Promise<IssueTaskRead | null> {
  try {
    return await api.sendRequest('GET /issues/{id}/task', { id });
  } catch (error) {
    if (isNotFound(error)) return null;
    throw error;
  }
}

export function buildIssueCreation(id: string, fields: IssueCreate): Write {
  return {
    route: 'POST /issues',
    recordId: id,
    body: { ...fields, id },
    mediaKeys: fields.photoKeys,
    summary: getIssueTitle(fields),
  };
}

export function buildIssueUpdate(issue: IssueRead, changes: IssueUpdate): Write {
  return {
    route: 'PATCH /issues/{id}',
    recordId: issue.id,
    body: { ...changes, occurredAt: new Date().toISOString() },
    summary: getIssueTitle({ ...issue, ...changes }),
  };
}

export function buildIssueDeletion(issue: IssueRead): Write {
  return { route: 'DELETE /issues/{id}', recordId: issue.id, summary: getIssueTitle(issue) };
}

export function buildIssueConversion(
  issue: IssueRead,
  taskId: string,
  fields: IssueTaskCreate,
): Write {
  return {
    route: 'POST /issues/{id}/task',
    recordId: issue.id,
    includedIds: [taskId],
    body: { ...fields, id: taskId },
    summary: getIssueTitle(issue),
  };
}
