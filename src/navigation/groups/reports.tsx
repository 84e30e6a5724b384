import type { QueryParams } from '../../types/apiRoutes';
import type { ScreenGroups } from '../stack';

export type ReportsRoutes = {
  Reports: Partial<QueryParams<'GET /reports/readiness'>> | undefined;
};

export const reportsScreens: ScreenGroups = {};
