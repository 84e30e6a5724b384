import type { ScreenGroups } from '../stack';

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

export const courseScreens: ScreenGroups = {};
