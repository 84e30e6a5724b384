import type { Write } from '../sync/writes';
import type { InvitedUserRead, UserCreate, UserRead, UserUpdate } from '../types/api';
import type { ApiClient } from './apiClient';

export async function fetchUsers(api: ApiClient): Promise<UserRead[]> {
  return (await api.sendRequest('GET /users')).items;
}

/** Unlike a queued creation, this returns invitationToken. A repeat with the same id is safe. */
export function createUser(
  api: ApiClient,
  id: string,
  fields: UserCreate,
): Promise<InvitedUserRead> {
  return api.sendRequest('POST /users', { body: { ...fields, id }, idempotencyKey: id });
}

export function renewInvitation(api: ApiClient, id: string): Promise<InvitedUserRead> {
  return api.sendRequest('POST /users/{id}/invitation', { id });
}

export async function createResetToken(api: ApiClient, id: string): Promise<string | null> {
  return (await api.sendRequest('POST /users/{id}/reset-token', { id })).resetToken;
}

export function buildUserCreation(id: string, fields: UserCreate): Write {
  return { route: 'POST /users', recordId: id, body: { ...fields, id }, summary: fields.name };
}

export function buildUserUpdate(user: UserRead, changes: UserUpdate): Write {
  return { route: 'PATCH /users/{id}', recordId: user.id, body: changes, summary: user.name };
}
