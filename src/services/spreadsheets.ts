import type { SpreadsheetImport, SpreadsheetKind } from '../types/api';
import type { ApiClient } from './apiClient';

export function importSpreadsheet(
  api: ApiClient,
  kind: SpreadsheetKind,
  formData: FormData,
  query: { dryRun: boolean },
): Promise<SpreadsheetImport> {
  return api.sendRequest(`POST /${kind}/import`, { formData, query });
}

export function downloadTemplate(
  api: ApiClient,
  kind: SpreadsheetKind,
): Promise<Uint8Array<ArrayBuffer>> {
  return api.downloadFile('GET /import-templates/{kind}', { id: kind });
}
