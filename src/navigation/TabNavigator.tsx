import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/common/Icon';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme/metrics';
import { fontFamilies } from '../theme/typography';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 60;

const TABS = {
  Today: { labelKey: 'tabs.today', icon: 'clipboard-check-outline' },
  MyLogs: { labelKey: 'tabs.myLogs', icon: 'notebook-outline' },
  Dashboard: { labelKey: 'tabs.dashboard', icon: 'view-dashboard-outline' },
  Plan: { labelKey: 'tabs.plan', icon: 'calendar-edit' },
  Records: { labelKey: 'tabs.records', icon: 'notebook-outline' },
  Map: { labelKey: 'tabs.map', icon: 'map-outline' },
  More: { labelKey: 'tabs.more', icon: 'dots-horizontal' },
} as const;

export const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(TABS[route.name].labelKey),
        tabBarAccessibilityLabel: t(TABS[route.name].labelKey),
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TABS[route.name].icon}
            size={26}
            color={focused ? 'primary' : 'textSecondary'}
          />
        ),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarBadgeStyle: [
          styles.badge,
          { color: tones.warning.background, backgroundColor: tones.warning.foreground },
        ],
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: [styles.bar, { height }],
      })}
    >
      {children}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2, paddingHorizontal: spacing.small },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 11.5 },
  label: { minWidth: 68, fontFamily: fontFamilies.semibold, fontSize: 11.5, lineHeight: 16 },
});
