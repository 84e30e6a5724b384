import type { ScreenGroups } from '../stack';

export type RecordsRoutes = {
  RecordHistory: { recordId: string };
};

export const recordsScreens: ScreenGroups = {};
