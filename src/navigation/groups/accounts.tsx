import { NotificationsScreen } from '../../screens/shared/NotificationsScreen';
import { Stack, type ScreenGroups } from '../stack';

export type AccountsRoutes = {
  PendingWrites: undefined;
  Notifications: undefined;
  People: undefined;
  PersonDetail: { userId: string };
};

export const accountsScreens: ScreenGroups = {
  shared: <Stack.Screen name="Notifications" component={NotificationsScreen} />,
};
