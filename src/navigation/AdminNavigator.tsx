import { AdminSettingsScreen } from '../screens/admin/AdminSettingsScreen';
import { AreaDetailScreen } from '../screens/admin/AreaDetailScreen';
import { AreaFormScreen } from '../screens/admin/AreaFormScreen';
import { AreasScreen } from '../screens/admin/AreasScreen';
import { BrandingScreen } from '../screens/admin/BrandingScreen';
import { CourseBoundaryScreen } from '../screens/admin/CourseBoundaryScreen';
import { CourseFormScreen } from '../screens/admin/CourseFormScreen';
import { CourseImportScreen } from '../screens/admin/CourseImportScreen';
import { CourseLocationScreen } from '../screens/admin/CourseLocationScreen';
import { MachineFormScreen } from '../screens/admin/MachineFormScreen';
import { OneTimeTokenScreen } from '../screens/admin/OneTimeTokenScreen';
import { PersonFormScreen } from '../screens/admin/PersonFormScreen';
import { ProductDetailScreen } from '../screens/admin/ProductDetailScreen';
import { ProductFormScreen } from '../screens/admin/ProductFormScreen';
import { ProductsScreen } from '../screens/admin/ProductsScreen';
import { SpreadsheetImportScreen } from '../screens/admin/SpreadsheetImportScreen';
import { ManagerNavigator } from './ManagerNavigator';
import { Stack } from './stack';

export function AdminNavigator() {
  return (
    <ManagerNavigator>
      <Stack.Screen name="Branding" component={BrandingScreen} />
      <Stack.Screen name="MachineForm" component={MachineFormScreen} />
      <Stack.Screen name="Products" component={ProductsScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportScreen} />
      <Stack.Screen name="AdminSettings" component={AdminSettingsScreen} />
      <Stack.Screen name="AreaDetail" component={AreaDetailScreen} />
      <Stack.Screen name="AreaForm" component={AreaFormScreen} />
      <Stack.Screen name="Areas" component={AreasScreen} />
      <Stack.Screen name="CourseBoundary" component={CourseBoundaryScreen} />
      <Stack.Screen name="CourseForm" component={CourseFormScreen} />
      <Stack.Screen name="CourseImport" component={CourseImportScreen} />
      <Stack.Screen name="CourseLocation" component={CourseLocationScreen} />
      <Stack.Screen name="PersonForm" component={PersonFormScreen} />
      <Stack.Screen name="OneTimeToken" component={OneTimeTokenScreen} />
    </ManagerNavigator>
  );
}
