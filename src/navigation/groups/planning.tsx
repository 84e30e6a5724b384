import type { ScreenGroups } from '../stack';

export type PlanningRoutes = {
  TaskTemplates: undefined;
};

export const planningScreens: ScreenGroups = {};
