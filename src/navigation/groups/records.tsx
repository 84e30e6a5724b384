import { CourseHistoryScreen } from '../../screens/manager/CourseHistoryScreen';
import { RecordHistoryScreen } from '../../screens/manager/RecordHistoryScreen';
import { Stack, type ScreenGroups } from '../stack';

export type RecordsRoutes = {
  RecordHistory: { recordId: string };
  CourseHistory: undefined;
};

export const recordsScreens: ScreenGroups = {
  manager: (
    <>
      <Stack.Screen name="RecordHistory" component={RecordHistoryScreen} />
      <Stack.Screen name="CourseHistory" component={CourseHistoryScreen} />
    </>
  ),
};
