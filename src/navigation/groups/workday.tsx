import { DayTasksScreen } from '../../screens/crew/DayTasksScreen';
import { TaskDetailScreen } from '../../screens/crew/TaskDetailScreen';
import { TodayScreen } from '../../screens/crew/TodayScreen';
import { ClockInReviewScreen } from '../../screens/manager/ClockInReviewScreen';
import { CrewOnSiteScreen } from '../../screens/manager/CrewOnSiteScreen';
import { TimeEntryFormScreen } from '../../screens/manager/TimeEntryFormScreen';
import { TimeEntryDetailScreen } from '../../screens/shared/TimeEntryDetailScreen';
import { Stack, type ScreenGroups } from '../stack';

export type WorkdayRoutes = {
  MyDay: undefined;
  DayTasks: { date: string };
  TaskDetail: { taskId: string; date: string };
  TimeEntryDetail: { entryId: string };
  /** entryId corrects a shift. userId is the person of a new one. */
  TimeEntryForm: { entryId?: string; userId?: string } | undefined;
  ClockInReview: undefined;
  CrewOnSite: undefined;
};

export const workdayScreens: ScreenGroups = {
  shared: (
    <>
      <Stack.Screen name="DayTasks" component={DayTasksScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="TimeEntryDetail" component={TimeEntryDetailScreen} />
    </>
  ),
  manager: (
    <>
      <Stack.Screen name="MyDay" component={TodayScreen} />
      <Stack.Screen name="TimeEntryForm" component={TimeEntryFormScreen} />
      <Stack.Screen name="ClockInReview" component={ClockInReviewScreen} />
      <Stack.Screen name="CrewOnSite" component={CrewOnSiteScreen} />
    </>
  ),
};
