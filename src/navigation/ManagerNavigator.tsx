import type { PropsWithChildren } from 'react';

import { StagedUpdatesProvider, useStagedUpdates } from '../context/StagedUpdatesContext';
import { DashboardScreen } from '../screens/manager/DashboardScreen';
import { PlanEditorScreen } from '../screens/manager/PlanEditorScreen';
import { RecordsScreen } from '../screens/manager/RecordsScreen';
import { MapScreen } from '../screens/shared/MapScreen';
import { MoreScreen } from '../screens/shared/MoreScreen';
import { Stack, STACK_OPTIONS } from './stack';
import { managerScreens, sharedScreens } from './stackScreens';
import { Tab, TabNavigator } from './TabNavigator';

function ManagerTabs() {
  const stagedDayCount = Object.keys(useStagedUpdates().updatesByDate).length;
  return (
    <TabNavigator>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen
        name="Plan"
        component={PlanEditorScreen}
        options={{ tabBarBadge: stagedDayCount || undefined }}
      />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </TabNavigator>
  );
}

/** children are further Stack.Screen elements. */
export function ManagerNavigator({ children }: PropsWithChildren) {
  return (
    <StagedUpdatesProvider>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={ManagerTabs} />
        {sharedScreens}
        {managerScreens}
        {children}
      </Stack.Navigator>
    </StagedUpdatesProvider>
  );
}
