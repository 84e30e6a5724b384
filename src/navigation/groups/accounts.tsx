import type { OneTimeToken } from '../../hooks/users/useUserActions';
import { OneTimeTokenScreen } from '../../screens/admin/OneTimeTokenScreen';
import { PeopleScreen } from '../../screens/admin/PeopleScreen';
import { PersonDetailScreen } from '../../screens/admin/PersonDetailScreen';
import { PersonFormScreen } from '../../screens/admin/PersonFormScreen';
import { NotificationsScreen } from '../../screens/shared/NotificationsScreen';
import { PasswordChangeScreen } from '../../screens/shared/PasswordChangeScreen';
import { PendingWritesScreen } from '../../screens/shared/PendingWritesScreen';
import { PrivacyScreen } from '../../screens/shared/PrivacyScreen';
import { ProfileScreen } from '../../screens/shared/ProfileScreen';
import { Stack, type ScreenGroups } from '../stack';

export type AccountsRoutes = {
  PendingWrites: undefined;
  Notifications: undefined;
  Profile: undefined;
  PasswordChange: undefined;
  Privacy: undefined;
  People: undefined;
  PersonDetail: { userId: string };
  PersonForm: { userId: string } | undefined;
  OneTimeToken: OneTimeToken;
};

export const accountsScreens: ScreenGroups = {
  shared: (
    <>
      <Stack.Screen name="PendingWrites" component={PendingWritesScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </>
  ),
  manager: (
    <>
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="PersonDetail" component={PersonDetailScreen} />
    </>
  ),
  admin: (
    <>
      <Stack.Screen name="PersonForm" component={PersonFormScreen} />
      <Stack.Screen name="OneTimeToken" component={OneTimeTokenScreen} />
    </>
  ),
};
