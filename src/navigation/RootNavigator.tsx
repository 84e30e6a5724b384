import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';

import { PasswordLinkHost } from '../components/auth/PasswordLinkHost';
import { NotificationHost } from '../components/notifications/NotificationHost';
import { AccountProvider, useCurrentUser } from '../context/AccountContext';
import { FormatterProvider } from '../context/FormatterContext';
import { useAuthentication } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { useOfflinePrefetch } from '../hooks/offline/useOfflinePrefetch';
import { useSnapshotRefresh } from '../hooks/offline/useSnapshotRefresh';
import type { Theme } from '../theme/colors';
import { AdminNavigator } from './AdminNavigator';
import { AuthNavigator } from './AuthNavigator';
import { CrewNavigator } from './CrewNavigator';
import { ManagerNavigator } from './ManagerNavigator';
import { navigationRef } from './navigationRef';

const ROLE_NAVIGATORS = { crew: CrewNavigator, manager: ManagerNavigator, admin: AdminNavigator };

function buildNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  const { primary, background, surface, text, border } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary, background, card: surface, text, border },
  };
}

function RoleNavigator() {
  useSnapshotRefresh();
  useOfflinePrefetch();
  const Navigator = ROLE_NAVIGATORS[useCurrentUser().role];
  return <Navigator />;
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const { session } = useAuthentication();
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={hideSplashScreen}>
      <StatusBar style="auto" />
      {session ? (
        <QueryClientProvider key={session.account.user.id} client={session.queryClient}>
          <AccountProvider>
            <FormatterProvider>
              <RoleNavigator />
              <NotificationHost />
            </FormatterProvider>
          </AccountProvider>
        </QueryClientProvider>
      ) : (
        <AuthNavigator />
      )}
      <PasswordLinkHost />
    </NavigationContainer>
  );
}
