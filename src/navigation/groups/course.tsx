import { AdminSettingsScreen } from '../../screens/admin/AdminSettingsScreen';
import { AreaDetailScreen } from '../../screens/admin/AreaDetailScreen';
import { AreaFormScreen } from '../../screens/admin/AreaFormScreen';
import { AreasScreen } from '../../screens/admin/AreasScreen';
import { CourseBoundaryScreen } from '../../screens/admin/CourseBoundaryScreen';
import { CourseFormScreen } from '../../screens/admin/CourseFormScreen';
import { CourseImportScreen } from '../../screens/admin/CourseImportScreen';
import { CourseLocationScreen } from '../../screens/admin/CourseLocationScreen';
import { Stack, type ScreenGroups } from '../stack';

export type CourseRoutes = {
  AdminSettings: undefined;
  CourseForm: undefined;
  CourseLocation: undefined;
  CourseBoundary: undefined;
  CourseImport: undefined;
  Areas: undefined;
  AreaDetail: { areaId: string };
  AreaForm: { areaId?: string; isGroup?: boolean };
};

export const courseScreens: ScreenGroups = {
  admin: (
    <>
      <Stack.Screen name="AdminSettings" component={AdminSettingsScreen} />
      <Stack.Screen name="AreaDetail" component={AreaDetailScreen} />
      <Stack.Screen name="AreaForm" component={AreaFormScreen} />
      <Stack.Screen name="Areas" component={AreasScreen} />
      <Stack.Screen name="CourseBoundary" component={CourseBoundaryScreen} />
      <Stack.Screen name="CourseForm" component={CourseFormScreen} />
      <Stack.Screen name="CourseImport" component={CourseImportScreen} />
      <Stack.Screen name="CourseLocation" component={CourseLocationScreen} />
    </>
  ),
};
