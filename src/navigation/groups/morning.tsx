import type { ScreenGroups } from '../stack';

export type MorningRoutes = {
  MyDay: undefined;
  DayTasks: { date: string };
  TaskDetail: { taskId: string; date: string };
  TimeEntryDetail: { entryId: string };
  TimeEntryForm: { entryId?: string } | undefined;
  ClockInReview: undefined;
  CrewOnSite: undefined;
};

export const morningScreens: ScreenGroups = {};
