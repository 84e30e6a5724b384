import devAccounts from '../../dev/accounts.json';
import type { LoginResponse, Role } from '../../src/types/api';
import { API_URL } from './environment';

/** Calls the API, as account if one is given. route is like 'PATCH /course'. Throws on failure. */
export async function callApi(account: LoginResponse | null, route: string, body?: object) {
  const [method, path] = route.split(' ');
  const isJson = !(body instanceof FormData);
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(account && { Authorization: `Bearer ${account.sessionToken}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} returned status ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Creates an empty course, and returns a signed-in account for each of its roles. */
export function createCourse({
  timezone = 'America/New_York',
  roles = ['admin', 'manager', 'crew'],
} = {}): Promise<Record<Role, LoginResponse>> {
  return callApi(null, 'POST /dev/courses', { timezone, roles });
}

const demoAccounts = new Map<Role, LoginResponse>();

/** Every test shares the demo course, so a test that saves anything uses createCourse instead. */
export async function getDemoAccount(role: Role) {
  const { email, password } = devAccounts[role];
  const account: LoginResponse =
    demoAccounts.get(role) ?? (await callApi(null, 'POST /auth/login', { email, password }));
  demoAccounts.set(role, account);
  return account;
}
