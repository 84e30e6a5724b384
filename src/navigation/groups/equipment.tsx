import { MachineFormScreen } from '../../screens/admin/MachineFormScreen';
import { ProductDetailScreen } from '../../screens/admin/ProductDetailScreen';
import { ProductFormScreen } from '../../screens/admin/ProductFormScreen';
import { ProductsScreen } from '../../screens/admin/ProductsScreen';
import { SpreadsheetImportScreen } from '../../screens/admin/SpreadsheetImportScreen';
import { MachineDetailScreen } from '../../screens/manager/MachineDetailScreen';
import { MachineServiceFormScreen } from '../../screens/manager/MachineServiceFormScreen';
import { MachinesScreen } from '../../screens/manager/MachinesScreen';
import { MeasurementTargetFormScreen } from '../../screens/manager/MeasurementTargetFormScreen';
import { MachineLogDetailScreen } from '../../screens/shared/MachineLogDetailScreen';
import { MachineLogFormScreen } from '../../screens/shared/MachineLogFormScreen';
import { MeasurementBatchScreen } from '../../screens/shared/MeasurementBatchScreen';
import { MeasurementDetailScreen } from '../../screens/shared/MeasurementDetailScreen';
import { MeasurementFormScreen } from '../../screens/shared/MeasurementFormScreen';
import type { MeasurementType, SpreadsheetKind } from '../../types/api';
import { Stack, type ScreenGroups } from '../stack';

export type EquipmentRoutes = {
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
};

export const equipmentScreens: ScreenGroups = {
  shared: (
    <>
      <Stack.Screen name="MachineLogForm" component={MachineLogFormScreen} />
      <Stack.Screen name="MachineLogDetail" component={MachineLogDetailScreen} />
      <Stack.Screen name="MeasurementForm" component={MeasurementFormScreen} />
      <Stack.Screen name="MeasurementBatch" component={MeasurementBatchScreen} />
      <Stack.Screen name="MeasurementDetail" component={MeasurementDetailScreen} />
    </>
  ),
  manager: (
    <>
      <Stack.Screen name="Machines" component={MachinesScreen} />
      <Stack.Screen name="MachineDetail" component={MachineDetailScreen} />
      <Stack.Screen name="MachineServiceForm" component={MachineServiceFormScreen} />
      <Stack.Screen name="MeasurementTargetForm" component={MeasurementTargetFormScreen} />
    </>
  ),
  admin: (
    <>
      <Stack.Screen name="MachineForm" component={MachineFormScreen} />
      <Stack.Screen name="Products" component={ProductsScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportScreen} />
    </>
  ),
};
