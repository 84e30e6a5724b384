import type { Write } from '../sync/writes';
import type { CourseRead, CourseUpdate } from '../types/api';
import type { ApiClient } from './apiClient';

export async function fetchTimezones(api: ApiClient): Promise<string[]> {
  return (await api.sendRequest('GET /timezones')).items;
}

export function buildCourseUpdate(course: CourseRead, changes: CourseUpdate): Write {
  return {
    route: 'PATCH /course',
    recordId: course.id,
    body: changes,
    mediaKeys: changes.logoKey ? [changes.logoKey] : [],
    summary: changes.name ?? course.name,
  };
}
