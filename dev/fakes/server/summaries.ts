import type { ApplicationSummary, HoursSummary, MachineSummary, MeasurementDay, MeasurementTrend, MeasurementType } from '../../../src/types/api';
import { TODAY } from '../../testing/clock';
import type { RouteHandlers } from './handlers';

/** Returns the totals that a test assigns. It calculates none. */
export class SummaryStore {
  readonly hours: HoursSummary = { totalMinutes: 0, shiftCount: 0, people: [], weeks: [], taskTypes: [] };
  readonly machines: MachineSummary = { totalMinutes: 0, logCount: 0, machines: [] };
  readonly applications: ApplicationSummary = { recordCount: 0, products: [], activeIngredients: [] };
  readonly trends: MeasurementTrend[] = [];

  readonly handlers: RouteHandlers = {
    'GET /summaries/hours': () => this.hours,
    'GET /summaries/machines': () => this.machines,
    'GET /summaries/applications': () => this.applications,
    'GET /summaries/measurements': ({ query }) => ({ trends: this.trends.filter(({ type }) => type === query.type) }),
  };

  /** Adds a trend of one day, which is today by default. */
  addTrend(type: MeasurementType, fields: Partial<MeasurementDay> & { mean: number }): void {
    const day = { date: TODAY, measurementCount: 1, minimum: fields.mean, maximum: fields.mean, mlPerM2: null, ...fields };
    this.trends.push({ ...day, type, days: [day] });
  }
}
