import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/**
 * From iOS 26, a swipe to the right anywhere goes back by default. That swipe also finishes a task
 * and pans a map, so only a swipe from the edge goes back.
 */
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
