import type { ApiRoute } from '../../../src/types/apiRoutes';
import { AbsenceStore } from './absences';
import { AccountStore } from './accounts';
import { ApplicationRecordStore } from './applicationRecords';
import { AreaStore } from './areas';
import { AuditEntryStore } from './auditEntries';
import { CourseStore } from './course';
import { DashboardStore } from './dashboard';
import { DraftStore } from './drafts';
import type { RouteHandlers } from './handlers';
import { IssueStore } from './issues';
import { MachineLogStore } from './machineLogs';
import { MachineStore } from './machines';
import { MeasurementStore } from './measurements';
import { MediaStore } from './media';
import { NotificationStore } from './notifications';
import { PlanStore } from './plans';
import { ProductStore } from './products';
import { ReportStore } from './reports';
import { createSnapshotHandler } from './snapshot';
import { SpreadsheetStore } from './spreadsheets';
import { SummaryStore } from './summaries';
import { TaskTemplateStore } from './taskTemplates';
import { TimeEntryStore } from './timeEntries';
import { WeatherStore } from './weather';

/**
 * 'network' and 'timeout' fail before the handler runs, and 'lostResponse' after it.
 * 'pending' never answers.
 */
export type Failure =
  | 'network'
  | 'timeout'
  | 'lostResponse'
  | 'captivePortal'
  | 'pending'
  | { status: number; code: string; fieldErrors?: Record<string, string> };

export interface ReceivedRequest {
  route: string;
  id: string;
  query: unknown;
  body: unknown;
  userId: string | undefined;
}

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;

/** Stores and returns records on the API's routes. It has none of the server's rules. */
export function createInMemoryServer() {
  const weather = new WeatherStore();
  const stores = {
    absences: new AbsenceStore(),
    accounts: new AccountStore(),
    applicationRecords: new ApplicationRecordStore(),
    areas: new AreaStore(),
    auditEntries: new AuditEntryStore(),
    course: new CourseStore(),
    dashboard: new DashboardStore(weather),
    drafts: new DraftStore(),
    issues: new IssueStore(),
    machineLogs: new MachineLogStore(),
    machines: new MachineStore(),
    measurements: new MeasurementStore(),
    media: new MediaStore(),
    notifications: new NotificationStore(),
    plans: new PlanStore(),
    products: new ProductStore(),
    reports: new ReportStore(),
    spreadsheets: new SpreadsheetStore(),
    summaries: new SummaryStore(),
    taskTemplates: new TaskTemplateStore(),
    timeEntries: new TimeEntryStore(),
    weather,
  };
  const handlers: RouteHandlers = Object.assign({}, ...Object.values(stores).map((store) => store.handlers));
  handlers['GET /snapshot'] = createSnapshotHandler(handlers);
  const failures: Partial<Record<ApiRoute, Failure>> = {};
  const requests: ReceivedRequest[] = [];
  return {
    ...stores,
    handlers,
    /** A route fails for as long as it has an entry here. */
    failures,
    /** The requests that reached a handler. The repeat of an Idempotency-Key does not. */
    requests,
    responsesByIdempotencyKey: new Map<string, unknown>(),
    listRequests: (route: ApiRoute) => requests.filter((request) => request.route === route),
  };
}
