import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Stack.Screen elements, by the lowest role that may open them. */
export type ScreenGroups = Partial<Record<'shared' | 'manager' | 'admin', ReactElement>>;
