import type { ScreenGroups } from '../stack';

export type SpraysRoutes = {
  ApplicationForm: { taskId?: string; areaId?: string; machineId?: string } | undefined;
  ApplicationDetail: { recordId: string };
  ApplicationEdit: { recordId: string };
};

export const spraysScreens: ScreenGroups = {};
