import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { OneTimeToken } from '../hooks/users/useUserActions';
import type { PlanScope, SuggestionRead, MeasurementType, SpreadsheetKind } from '../types/api';
import type { TaskDefaults } from '../utils/applications/initialValues';
import type { IssueFilter } from '../utils/issues/issues';
import type { ReportFilter } from '../utils/reports/reports';
import type { AuthRoutes } from './AuthNavigator';

export type TabRoutes = {
  Today: undefined;
  MyLogs: undefined;
  Dashboard: undefined;
  Plan: { date?: string; scope?: PlanScope } | undefined;
  Records: { tab: 'hours' | 'machines' | 'sprays' | 'turf' } | undefined;
  Map: { issueId: string } | undefined;
  More: undefined;
};

export interface ApplicationFormParams extends TaskDefaults {
  /** An earlier tank mix to start from. */
  repeatedTankMixId?: string;
  /** A queued tank mix that the server rejected, to correct and send again. */
  rejectedTankMixId?: string;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;

  MyDay: undefined;
  DayTasks: { date: string };
  TaskDetail: { taskId: string; date: string };
  TimeEntryDetail: { entryId: string };
  /** entryId corrects a shift. userId is the person of a new one. */
  TimeEntryForm: { entryId?: string; userId?: string } | undefined;
  ClockInReview: undefined;
  CrewOnSite: undefined;

  /** Edits taskId or suggestion. With neither, it adds a task for assigneeId. */
  TaskForm: { date: string; taskId?: string; suggestion?: SuggestionRead; assigneeId?: string };
  PlanNotice: { date: string };
  TaskTemplates: undefined;
  TaskTemplateForm: { templateId?: string } | undefined;
  Absences: undefined;
  AbsenceForm: { absenceId?: string; date?: string } | undefined;

  TurfOutlook: undefined;
  HourlyForecast: { date: string };

  IssueForm: { issueId?: string; machineId?: string } | undefined;
  IssueDetail: { issueId: string };
  IssueList: IssueFilter | undefined;
  IssueTaskForm: { issueId: string };
  Branding: undefined;

  ApplicationForm: ApplicationFormParams | undefined;
  ApplicationDetail: { recordId: string };
  ApplicationEdit: { recordId: string };

  Machines: undefined;
  MachineDetail: { machineId: string };
  MachineForm: { machineId?: string } | undefined;
  /** writeId names a rejected write, which saving replaces. */
  MachineServiceForm: { machineId: string; writeId?: string };
  Products: undefined;
  ProductDetail: { productId: string };
  ProductForm: { productId?: string } | undefined;
  SpreadsheetImport: { resource: SpreadsheetKind };
  MachineLogForm: { logId?: string; taskId?: string; machineId?: string } | undefined;
  MachineLogDetail: { logId: string };
  MeasurementForm: { measurementId?: string; type?: MeasurementType } | undefined;
  MeasurementBatch: { type?: MeasurementType; writeId?: string } | undefined;
  MeasurementTargetForm: { type: MeasurementType };
  MeasurementDetail: { measurementId: string };

  RecordHistory: { recordId: string };
  CourseHistory: undefined;

  Reports: Partial<ReportFilter> | undefined;
  ReportPdf: ReportFilter;

  AdminSettings: undefined;
  CourseForm: undefined;
  CourseLocation: undefined;
  CourseBoundary: undefined;
  CourseImport: undefined;
  Areas: undefined;
  AreaDetail: { areaId: string };
  AreaForm: { areaId?: string; isGroup?: boolean };

  PendingWrites: undefined;
  Notifications: undefined;
  Profile: undefined;
  PasswordChange: undefined;
  Privacy: undefined;
  People: undefined;
  PersonDetail: { userId: string };
  PersonForm: { userId: string } | undefined;
  OneTimeToken: OneTimeToken;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes, AuthRoutes {}
  }
}
