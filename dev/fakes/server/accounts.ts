import { randomUUID } from 'expo-crypto';

import type { InvitedUserRead, LoginResponse, Role, UserRead } from '../../../src/types/api';
import devAccounts from '../../accounts.json';
import { COURSE_ID } from './course';
import { buildApiError, buildPage, getRecord, type RouteHandlers } from './handlers';

export const ONE_TIME_TOKEN = 'K7QM2XWD4RTA';

export class AccountStore {
  readonly records: UserRead[] = [];
  readonly usersBySessionToken = new Map<string, UserRead>();
  /** The user whose password ONE_TIME_TOKEN sets. */
  oneTimeTokenUser: UserRead | undefined;
  readonly crew = this.addDevUser('crew');
  readonly manager = this.addDevUser('manager');
  readonly admin = this.addDevUser('admin');

  readonly handlers: RouteHandlers = {
    'POST /auth/login': ({ body }) => {
      const user = this.findUser(body.email);
      if (!user || body.password !== devAccounts[user.role].password) throw buildApiError(401, 'invalid_credentials');
      return this.logInUser(user);
    },
    'POST /auth/reset': ({ body }) => {
      this.oneTimeTokenUser = this.findUser(body.email);
    },
    'POST /auth/password': ({ body }) => {
      if (!this.oneTimeTokenUser || body.oneTimeToken !== ONE_TIME_TOKEN) throw buildApiError(422, 'invalid_token');
      return this.logInUser(this.oneTimeTokenUser);
    },
    'POST /auth/logout': () => {},
    'POST /me/password': () => {},
    'GET /me': ({ getUser }) => getUser(),
    'PATCH /me': ({ getUser, body }) => Object.assign(getUser(), body),
    'GET /users': () => buildPage(this.records),
    'POST /users': ({ body }) => this.inviteUser(this.addUser({ ...body, invitationPending: true })),
    'POST /users/{id}/invitation': ({ id }) => this.inviteUser(getRecord(this.records, id)),
    'POST /users/{id}/reset-token': ({ id }) => {
      this.oneTimeTokenUser = getRecord(this.records, id);
      return { resetToken: ONE_TIME_TOKEN };
    },
    'PATCH /users/{id}': ({ id, body }) => Object.assign(getRecord(this.records, id), body),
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

  private findUser(email: string): UserRead | undefined {
    return this.records.find((user) => user.email === email);
  }

  private logInUser(user: UserRead): LoginResponse {
    const sessionToken = this.createSession(user);
    return { sessionToken, user: this.authenticateToken(sessionToken) };
  }

  private inviteUser(user: UserRead): InvitedUserRead {
    this.oneTimeTokenUser = user;
    return { ...user, invitationToken: ONE_TIME_TOKEN };
  }

  private addDevUser(role: Role): UserRead {
    return this.addUser({ role, name: devAccounts[role].name, email: devAccounts[role].email });
  }
}
