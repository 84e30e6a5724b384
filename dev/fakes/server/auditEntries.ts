import { randomUUID } from 'expo-crypto';

import type { AuditEntryRead } from '../../../src/types/api';
import { NOW } from '../../testing/clock';
import { buildPage, type RouteHandlers } from './handlers';

export class AuditEntryStore {
  readonly records: AuditEntryRead[] = [];

  readonly handlers: RouteHandlers = {
    'GET /audit-entries': ({ query }) =>
      buildPage(this.records.filter(({ recordId }) => !query.recordId || recordId === query.recordId)),
  };

  /** Adds an entry that applies changes to record, or that deletes it when changes is null. */
  addChange<Item extends { id: string }>(table: string, record: Item, changes: Partial<Item> | null, fields: Partial<AuditEntryRead> = {}): void {
    this.records.unshift({
      id: randomUUID(),
      table,
      recordId: record.id,
      userId: randomUUID(),
      userName: 'Dana Reyes',
      before: { ...record },
      after: changes && { ...record, ...changes },
      reason: null,
      at: NOW,
      ...fields,
    });
  }
}
