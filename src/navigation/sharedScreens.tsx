import { DayTasksScreen } from '../screens/crew/DayTasksScreen';
import { TaskDetailScreen } from '../screens/crew/TaskDetailScreen';
import { ApplicationDetailScreen } from '../screens/shared/ApplicationDetailScreen';
import { ApplicationEditScreen } from '../screens/shared/ApplicationEditScreen';
import { ApplicationFormScreen } from '../screens/shared/ApplicationFormScreen';
import { HourlyForecastScreen } from '../screens/shared/HourlyForecastScreen';
import { IssueDetailScreen } from '../screens/shared/IssueDetailScreen';
import { IssueFormScreen } from '../screens/shared/IssueFormScreen';
import { IssueListScreen } from '../screens/shared/IssueListScreen';
import { MachineLogDetailScreen } from '../screens/shared/MachineLogDetailScreen';
import { MachineLogFormScreen } from '../screens/shared/MachineLogFormScreen';
import { MeasurementBatchScreen } from '../screens/shared/MeasurementBatchScreen';
import { MeasurementDetailScreen } from '../screens/shared/MeasurementDetailScreen';
import { MeasurementFormScreen } from '../screens/shared/MeasurementFormScreen';
import { NotificationsScreen } from '../screens/shared/NotificationsScreen';
import { PasswordChangeScreen } from '../screens/shared/PasswordChangeScreen';
import { PendingWritesScreen } from '../screens/shared/PendingWritesScreen';
import { PrivacyScreen } from '../screens/shared/PrivacyScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { TimeEntryDetailScreen } from '../screens/shared/TimeEntryDetailScreen';
import { Stack } from './stack';

/** The stack screens of every role. */
export const sharedScreens = (
  <>
    <Stack.Screen name="DayTasks" component={DayTasksScreen} />
    <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
    <Stack.Screen name="TimeEntryDetail" component={TimeEntryDetailScreen} />
    <Stack.Screen name="HourlyForecast" component={HourlyForecastScreen} />
    <Stack.Screen name="IssueForm" component={IssueFormScreen} />
    <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
    <Stack.Screen name="IssueList" component={IssueListScreen} />
    <Stack.Screen name="ApplicationForm" component={ApplicationFormScreen} />
    <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} />
    <Stack.Screen name="ApplicationEdit" component={ApplicationEditScreen} />
    <Stack.Screen name="MachineLogForm" component={MachineLogFormScreen} />
    <Stack.Screen name="MachineLogDetail" component={MachineLogDetailScreen} />
    <Stack.Screen name="MeasurementForm" component={MeasurementFormScreen} />
    <Stack.Screen name="MeasurementBatch" component={MeasurementBatchScreen} />
    <Stack.Screen name="MeasurementDetail" component={MeasurementDetailScreen} />
    <Stack.Screen name="PendingWrites" component={PendingWritesScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);
