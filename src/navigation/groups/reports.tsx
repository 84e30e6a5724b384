import type { ScreenGroups } from '../stack';

export type ReportsRoutes = {
  Reports: undefined;
};

export const reportsScreens: ScreenGroups = {};
