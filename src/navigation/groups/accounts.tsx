import type { ScreenGroups } from '../stack';

export type AccountsRoutes = {
  PendingWrites: undefined;
  Notifications: undefined;
  People: undefined;
  PersonDetail: { userId: string };
};

export const accountsScreens: ScreenGroups = {};
