import type { Write } from '../sync/writes';
import type { AreaCreate, AreaRead, AreaUpdate, CourseImportResult } from '../types/api';
import type { QueryParams } from '../types/apiRoutes';
import type { ApiClient } from './apiClient';

export async function fetchAreas(api: ApiClient): Promise<AreaRead[]> {
  return (await api.sendRequest('GET /areas')).items;
}

export function buildAreaCreation(id: string, fields: AreaCreate): Write {
  return { route: 'POST /areas', recordId: id, body: { ...fields, id }, summary: fields.name };
}

export function buildAreaUpdate(area: AreaRead, changes: AreaUpdate): Write {
  return {
    route: 'PATCH /areas/{id}',
    recordId: area.id,
    body: changes,
    summary: changes.name ?? area.name,
  };
}

export function importCourseFile(
  api: ApiClient,
  formData: FormData,
  query: QueryParams<'POST /areas/import'>,
): Promise<CourseImportResult> {
  return api.sendRequest('POST /areas/import', { formData, query });
}
