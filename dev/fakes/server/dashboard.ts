import type { DashboardRead } from '../../../src/types/api';
import { TODAY } from '../../testing/clock';
import type { RouteHandlers } from './handlers';
import type { WeatherStore } from './weather';

export class DashboardStore {
  readonly record: Omit<DashboardRead, 'weather'> = {
    date: TODAY,
    attendance: { clockedIn: [], expectedCount: 0 },
    taskProgress: null,
    actionItems: {
      openIssues: null,
      unpublishedPlans: [],
      blockedTasks: [],
      timeEntriesToReview: null,
      servicesDue: [],
      expiringCertificates: [],
    },
  };

  readonly handlers: RouteHandlers;

  constructor(weather: WeatherStore) {
    this.handlers = { 'GET /dashboard': () => ({ ...this.record, weather: weather.record }) };
  }
}
