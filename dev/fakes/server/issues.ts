import { randomUUID } from 'expo-crypto';

import type { IssueEventRead, IssueRead, IssueTaskRead } from '../../../src/types/api';
import { ON_SITE_POSITION } from '../location';
import { COURSE_ID } from './course';
import { buildApiError, buildPage, deleteRecord, getRecord, type RouteHandlers } from './handlers';

export class IssueStore {
  readonly records: IssueRead[] = [];
  private readonly eventsByIssueId = new Map<string, IssueEventRead[]>();
  private readonly tasksByIssueId = new Map<string, IssueTaskRead>();

  readonly handlers: RouteHandlers = {
    'GET /issues': () => buildPage(this.records),
    'POST /issues': ({ body, getUser }) =>
      this.addIssue({ ...body, reporterId: getUser().id, reporterName: getUser().name }),
    'GET /issues/{id}': ({ id }) => getRecord(this.records, id),
    'PATCH /issues/{id}': ({ id, body }) => Object.assign(getRecord(this.records, id), body),
    'DELETE /issues/{id}': ({ id }) => deleteRecord(this.records, id),
    'GET /issues/{id}/events': ({ id }) => buildPage(this.eventsByIssueId.get(id) ?? []),
    'POST /issues/{id}/task': ({ id, body }) =>
      this.addTask(id, { id: body.id, type: body.type, start: body.start, date: body.date ?? '' }),
    'GET /issues/{id}/task': ({ id }) => {
      const task = this.tasksByIssueId.get(id);
      if (!task) throw buildApiError(404, 'not_found');
      return task;
    },
  };

  addIssue(fields: Partial<IssueRead> = {}): IssueRead {
    const issue: IssueRead = {
      id: randomUUID(),
      courseId: COURSE_ID,
      reporterId: randomUUID(),
      reporterName: 'Tom Olsen',
      lat: ON_SITE_POSITION.lat,
      lon: ON_SITE_POSITION.lon,
      areaId: null,
      machineId: null,
      category: 'irrigation',
      priority: 'med',
      description: 'Leaking head',
      photoKeys: [randomUUID()],
      status: 'open',
      taskId: null,
      createdAt: new Date().toISOString(),
      resolvedAt: null,
      correctedAt: null,
      ...fields,
    };
    this.records.push(issue);
    return issue;
  }

  addEvent(issueId: string, fields: Partial<IssueEventRead> = {}): IssueEventRead {
    const event: IssueEventRead = {
      id: randomUUID(),
      kind: 'started',
      userName: 'Tom Olsen',
      note: null,
      at: new Date().toISOString(),
      ...fields,
    };
    this.eventsByIssueId.set(issueId, [...(this.eventsByIssueId.get(issueId) ?? []), event]);
    return event;
  }

  addTask(issueId: string, fields: Partial<IssueTaskRead> = {}): IssueTaskRead {
    const task: IssueTaskRead = {
      id: randomUUID(),
      planId: randomUUID(),
      date: new Date().toISOString().slice(0, 10),
      type: 'Repair irrigation',
      start: '07:00',
      status: 'todo',
      assigneeName: null,
      isPublished: true,
      ...fields,
    };
    this.tasksByIssueId.set(issueId, task);
    getRecord(this.records, issueId).taskId = task.id;
    return task;
  }
}
