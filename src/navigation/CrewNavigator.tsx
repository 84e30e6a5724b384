import { MyLogsScreen } from '../screens/crew/MyLogsScreen';
import { TodayScreen } from '../screens/crew/TodayScreen';
import { MapScreen } from '../screens/shared/MapScreen';
import { MoreScreen } from '../screens/shared/MoreScreen';
import { sharedScreens } from './sharedScreens';
import { Stack, STACK_OPTIONS } from './stack';
import { Tab, TabNavigator } from './TabNavigator';

function CrewTabs() {
  return (
    <TabNavigator>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="MyLogs" component={MyLogsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </TabNavigator>
  );
}

export function CrewNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={CrewTabs} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
