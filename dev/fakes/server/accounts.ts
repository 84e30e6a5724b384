import { randomUUID } from 'expo-crypto';

import type { Role, UserRead } from '../../../src/types/api';
import devAccounts from '../../accounts.json';
import { COURSE_ID } from './course';
import { buildApiError, buildPage, type RouteHandlers } from './handlers';

export class AccountStore {
  readonly records: UserRead[] = [];
  readonly usersBySessionToken = new Map<string, UserRead>();
  readonly crew = this.addDevUser('crew');
  readonly manager = this.addDevUser('manager');
  readonly admin = this.addDevUser('admin');

  readonly handlers: RouteHandlers = {
    'POST /auth/logout': () => {},
    'GET /me': ({ getUser }) => getUser(),
    'PATCH /me': ({ getUser, body }) => Object.assign(getUser(), body),
    'GET /users': () => buildPage(this.records),
  };

  addUser(fields: Partial<UserRead> = {}): UserRead {
    const user: UserRead = {
      id: randomUUID(),
      courseId: COURSE_ID,
      name: 'Tom Olsen',
      email: 'tom@example.com',
      role: 'crew',
      active: true,
      invitationPending: false,
      language: 'en',
      sprayCertNo: null,
      sprayCertExpiry: null,
      workingDays: [1, 2, 3, 4, 5, 6, 7],
      shiftStart: '05:30',
      shiftEnd: '13:30',
      ...fields,
    };
    this.records.push(user);
    return user;
  }

  createSession(user: UserRead): string {
    const sessionToken = randomUUID();
    this.usersBySessionToken.set(sessionToken, user);
    return sessionToken;
  }

  authenticateToken(sessionToken: string): UserRead {
    const user = this.usersBySessionToken.get(sessionToken);
    if (!user) throw buildApiError(401, 'unauthenticated');
    if (!user.active) throw buildApiError(403, 'account_disabled');
    return user;
  }

  private addDevUser(role: Role): UserRead {
    return this.addUser({ role, name: devAccounts[role].name, email: devAccounts[role].email });
  }
}
