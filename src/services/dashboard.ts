import type { DashboardRead } from '../types/api';
import type { ApiClient } from './apiClient';

export function fetchDashboard(api: ApiClient): Promise<DashboardRead> {
  return api.sendRequest('GET /dashboard');
}
