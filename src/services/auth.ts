import type {
  LoginRequest,
  LoginResponse,
  PasswordChangeRequest,
  PasswordSetRequest,
} from '../types/api';
import type { ApiClient } from './apiClient';

export function createSession(api: ApiClient, body: LoginRequest): Promise<LoginResponse> {
  return api.sendRequest('POST /auth/login', { body });
}

export function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  return api.sendRequest('POST /auth/reset', { body: { email } });
}

export function setPassword(api: ApiClient, body: PasswordSetRequest): Promise<LoginResponse> {
  return api.sendRequest('POST /auth/password', { body });
}

export function changePassword(api: ApiClient, body: PasswordChangeRequest): Promise<void> {
  return api.sendRequest('POST /me/password', { body });
}
