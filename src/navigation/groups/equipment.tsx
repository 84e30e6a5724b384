import type { MeasurementType, SpreadsheetKind } from '../../types/api';
import type { ScreenGroups } from '../stack';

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

export const equipmentScreens: ScreenGroups = {};
