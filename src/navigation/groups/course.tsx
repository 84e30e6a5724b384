import type { ScreenGroups } from '../stack';

export type CourseRoutes = {
  AdminSettings: undefined;
  CourseForm: undefined;
  Areas: undefined;
};

export const courseScreens: ScreenGroups = {};
