import { randomUUID } from 'expo-crypto';

import type { NotificationRead, UserRead } from '../../../src/types/api';
import { buildPage, type RouteHandlers } from './handlers';

type StoredNotification = NotificationRead & { userId: string };

export class NotificationStore {
  /** Newest first. */
  readonly records: StoredNotification[] = [];
  private readonly listeners = new Set<() => void>();

  readonly handlers: RouteHandlers = {
    'POST /push-tokens': () => ({ pushToken: randomUUID() }),
    'GET /notifications': ({ getUser, query }) =>
      buildPage(this.records.filter(({ userId, readAt }) => userId === getUser().id && !(query.unread && readAt))),
    'POST /notifications/read': ({ body }) => {
      for (const record of this.records.filter(({ id }) => body.ids.includes(id))) {
        record.readAt = new Date().toISOString();
      }
    },
  };

  /** Stores a notification for user, and signals every subscriber. */
  addNotification(user: UserRead, fields: Partial<NotificationRead> = {}): NotificationRead {
    const notification: StoredNotification = {
      id: randomUUID(),
      userId: user.id,
      payload: { kind: 'planPublished', date: '2027-06-15', dayCount: 1, taskCount: 3 },
      createdAt: new Date().toISOString(),
      readAt: null,
      ...fields,
    };
    this.records.unshift(notification);
    this.listeners.forEach((listener) => listener());
    return notification;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
