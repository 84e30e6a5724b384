import type { ReportReadiness } from '../../../src/types/api';
import type { RouteHandlers } from './handlers';

export class ReportStore {
  private readiness: ReportReadiness = {
    rowCount: 3,
    maxPdfRowCount: 20_000,
    incompleteCount: 0,
    incompleteRecords: [],
  };

  readonly handlers: RouteHandlers = {
    'GET /reports/readiness': () => this.readiness,
    'GET /reports': ({ query }) => Uint8Array.from(new TextEncoder().encode(`${query.type} as ${query.format}`)),
  };

  setReadiness(fields: Partial<ReportReadiness>): void {
    this.readiness = { ...this.readiness, ...fields };
  }
}
