import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlanScope } from '../types/api';
import type { AuthRoutes } from './AuthNavigator';
import type { AccountsRoutes } from './groups/accounts';
import type { CourseRoutes } from './groups/course';
import type { EquipmentRoutes } from './groups/equipment';
import type { IssuesRoutes } from './groups/issues';
import type { PlanningRoutes } from './groups/planning';
import type { RecordsRoutes } from './groups/records';
import type { ReportsRoutes } from './groups/reports';
import type { SpraysRoutes } from './groups/sprays';
import type { WeatherRoutes } from './groups/weather';
import type { WorkdayRoutes } from './groups/workday';

export type TabRoutes = {
  Today: undefined;
  MyLogs: undefined;
  Dashboard: undefined;
  Plan: { date?: string; scope?: PlanScope } | undefined;
  Records: { tab: 'hours' | 'machines' | 'sprays' | 'turf' } | undefined;
  Map: { issueId: string } | undefined;
  More: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> } & AccountsRoutes &
  CourseRoutes &
  EquipmentRoutes &
  IssuesRoutes &
  WorkdayRoutes &
  PlanningRoutes &
  RecordsRoutes &
  ReportsRoutes &
  SpraysRoutes &
  WeatherRoutes;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes, AuthRoutes {}
  }
}
