import type { SpreadsheetImport } from '../../../src/types/api';
import type { RouteHandlers } from './handlers';

export class SpreadsheetStore {
  /** The response to every upload. */
  readonly summary: SpreadsheetImport = { sheetName: null, newCount: 0, existingCount: 0, errorCount: 0, ignoredColumns: [], rows: [], errors: [] };

  readonly handlers: RouteHandlers = {
    'POST /users/import': () => this.summary,
    'POST /machines/import': () => this.summary,
    'POST /products/import': () => this.summary,
    'GET /import-templates/{kind}': () => new Uint8Array(1),
  };

  setSummary(fields: Partial<SpreadsheetImport>): void {
    Object.assign(this.summary, fields);
  }
}
