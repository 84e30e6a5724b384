import type { Write } from '../sync/writes';
import type { AbsenceRead, AbsenceUpdate } from '../types/api';
import { MAX_PAGE_SIZE, type ApiClient } from './apiClient';

/** Returns every absence that ends on or after fromDate. */
export async function fetchAbsences(api: ApiClient, fromDate: string): Promise<AbsenceRead[]> {
  const absences: AbsenceRead[] = [];
  let cursor: string | null | undefined;
  do {
    const query = { from: fromDate, limit: MAX_PAGE_SIZE, cursor };
    const page = await api.sendRequest('GET /absences', { query });
    absences.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return absences;
}

export function buildAbsenceCreation(absence: AbsenceRead, summary: string): Write {
  return { route: 'POST /absences', recordId: absence.id, body: absence, summary };
}

export function buildAbsenceUpdate(id: string, changes: AbsenceUpdate, summary: string): Write {
  return { route: 'PATCH /absences/{id}', recordId: id, body: changes, summary };
}

export function buildAbsenceDeletion(id: string, summary: string): Write {
  return { route: 'DELETE /absences/{id}', recordId: id, summary };
}
