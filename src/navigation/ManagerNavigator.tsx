import type { PropsWithChildren } from 'react';

import { StagedUpdatesProvider, useStagedUpdates } from '../context/StagedUpdatesContext';
import { PeopleScreen } from '../screens/admin/PeopleScreen';
import { PersonDetailScreen } from '../screens/admin/PersonDetailScreen';
import { TodayScreen } from '../screens/crew/TodayScreen';
import { AbsenceFormScreen } from '../screens/manager/AbsenceFormScreen';
import { AbsencesScreen } from '../screens/manager/AbsencesScreen';
import { ClockInReviewScreen } from '../screens/manager/ClockInReviewScreen';
import { CourseHistoryScreen } from '../screens/manager/CourseHistoryScreen';
import { CrewOnSiteScreen } from '../screens/manager/CrewOnSiteScreen';
import { DashboardScreen } from '../screens/manager/DashboardScreen';
import { IssueTaskFormScreen } from '../screens/manager/IssueTaskFormScreen';
import { MachineDetailScreen } from '../screens/manager/MachineDetailScreen';
import { MachineServiceFormScreen } from '../screens/manager/MachineServiceFormScreen';
import { MachinesScreen } from '../screens/manager/MachinesScreen';
import { MeasurementTargetFormScreen } from '../screens/manager/MeasurementTargetFormScreen';
import { PlanEditorScreen } from '../screens/manager/PlanEditorScreen';
import { PlanNoticeScreen } from '../screens/manager/PlanNoticeScreen';
import { RecordHistoryScreen } from '../screens/manager/RecordHistoryScreen';
import { RecordsScreen } from '../screens/manager/RecordsScreen';
import { ReportPdfScreen } from '../screens/manager/ReportPdfScreen';
import { ReportsScreen } from '../screens/manager/ReportsScreen';
import { TaskFormScreen } from '../screens/manager/TaskFormScreen';
import { TaskTemplateFormScreen } from '../screens/manager/TaskTemplateFormScreen';
import { TaskTemplatesScreen } from '../screens/manager/TaskTemplatesScreen';
import { TimeEntryFormScreen } from '../screens/manager/TimeEntryFormScreen';
import { TurfOutlookScreen } from '../screens/manager/TurfOutlookScreen';
import { MapScreen } from '../screens/shared/MapScreen';
import { MoreScreen } from '../screens/shared/MoreScreen';
import { sharedScreens } from './sharedScreens';
import { Stack, STACK_OPTIONS } from './stack';
import { Tab, TabNavigator } from './TabNavigator';

function ManagerTabs() {
  const stagedDayCount = Object.keys(useStagedUpdates().updatesByDate).length;
  return (
    <TabNavigator>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen
        name="Plan"
        component={PlanEditorScreen}
        options={{ tabBarBadge: stagedDayCount || undefined }}
      />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </TabNavigator>
  );
}

/** children are further Stack.Screen elements. */
export function ManagerNavigator({ children }: PropsWithChildren) {
  return (
    <StagedUpdatesProvider>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={ManagerTabs} />
        {sharedScreens}
        <Stack.Screen name="MyDay" component={TodayScreen} />
        <Stack.Screen name="TimeEntryForm" component={TimeEntryFormScreen} />
        <Stack.Screen name="ClockInReview" component={ClockInReviewScreen} />
        <Stack.Screen name="CrewOnSite" component={CrewOnSiteScreen} />
        <Stack.Screen name="TaskForm" component={TaskFormScreen} />
        <Stack.Screen name="PlanNotice" component={PlanNoticeScreen} />
        <Stack.Screen name="TaskTemplates" component={TaskTemplatesScreen} />
        <Stack.Screen name="TaskTemplateForm" component={TaskTemplateFormScreen} />
        <Stack.Screen name="Absences" component={AbsencesScreen} />
        <Stack.Screen name="AbsenceForm" component={AbsenceFormScreen} />
        <Stack.Screen name="TurfOutlook" component={TurfOutlookScreen} />
        <Stack.Screen name="IssueTaskForm" component={IssueTaskFormScreen} />
        <Stack.Screen name="Machines" component={MachinesScreen} />
        <Stack.Screen name="MachineDetail" component={MachineDetailScreen} />
        <Stack.Screen name="MachineServiceForm" component={MachineServiceFormScreen} />
        <Stack.Screen name="MeasurementTargetForm" component={MeasurementTargetFormScreen} />
        <Stack.Screen name="RecordHistory" component={RecordHistoryScreen} />
        <Stack.Screen name="CourseHistory" component={CourseHistoryScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="ReportPdf" component={ReportPdfScreen} />
        <Stack.Screen name="People" component={PeopleScreen} />
        <Stack.Screen name="PersonDetail" component={PersonDetailScreen} />
        {children}
      </Stack.Navigator>
    </StagedUpdatesProvider>
  );
}
