import type { ScreenGroups } from '../stack';

export type EquipmentRoutes = {
  Machines: undefined;
  MachineDetail: { machineId: string };
  Products: undefined;
  SpreadsheetImport: { resource: 'users' | 'machines' | 'products' };
  MachineLogForm: { logId?: string; taskId?: string; machineId?: string } | undefined;
  MachineLogDetail: { logId: string };
  MeasurementForm: { measurementId?: string } | undefined;
  MeasurementBatch: undefined;
  MeasurementDetail: { measurementId: string };
};

export const equipmentScreens: ScreenGroups = {};
