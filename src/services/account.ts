import type { Write } from '../sync/writes';
import type { CourseRead, ProfileUpdate, UserRead } from '../types/api';
import type { ApiClient } from './apiClient';

export function fetchCurrentUser(api: ApiClient): Promise<UserRead> {
  return api.sendRequest('GET /me');
}

export function fetchCourse(api: ApiClient): Promise<CourseRead> {
  return api.sendRequest('GET /course');
}

export function revokeSession(api: ApiClient): Promise<void> {
  return api.sendRequest('POST /auth/logout');
}

export function buildProfileUpdate(user: UserRead, changes: ProfileUpdate): Write {
  return { route: 'PATCH /me', recordId: user.id, body: changes, summary: user.name };
}
