import type { CourseRead, UserRead } from '../types/api';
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
