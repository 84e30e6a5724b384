/** Names what each write does, and reads back from the server how often that has happened. */

import type { ApiClient } from '../../src/services/apiClient';
import type { Write } from '../../src/sync/writes';

const PAGE_SIZE = 200;

interface PageQuery {
  cursor?: string;
  limit: number;
}

export async function fetchAllItems<Item>(
  fetchPage: (query: PageQuery) => Promise<{ items: Item[]; nextCursor: string | null }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export function describeEffect(write: Write): string {
  switch (write.route) {
    case 'PATCH /measurements/{id}':
      return `${write.recordId} set to ${write.body.value}`;
    case 'POST /time-entries/{id}/clock-out':
      return `${write.recordId} closed`;
    default:
      return write.recordId;
  }
}

export async function countStoredEffects(api: ApiClient): Promise<Map<string, number>> {
  const [entries, measurements, logs, issues, applications, audits] = await Promise.all([
    fetchAllItems((query) => api.sendRequest('GET /time-entries', { query })),
    fetchAllItems((query) => api.sendRequest('GET /measurements', { query })),
    fetchAllItems((query) => api.sendRequest('GET /machine-logs', { query })),
    fetchAllItems((query) => api.sendRequest('GET /issues', { query })),
    fetchAllItems((query) => api.sendRequest('GET /application-records', { query })),
    fetchAllItems((query) => api.sendRequest('GET /audit-entries', { query })),
  ]);
  const effects = [
    ...[...entries, ...measurements, ...logs, ...issues].map(({ id }) => id),
    ...applications.map(({ tankMixId }) => tankMixId),
    ...entries.filter(({ clockOut }) => clockOut).map(({ id }) => `${id} closed`),
    ...audits.map(({ recordId, after }) => `${recordId} set to ${after?.value}`),
  ];
  const countByEffect = new Map<string, number>();
  for (const effect of effects) countByEffect.set(effect, (countByEffect.get(effect) ?? 0) + 1);
  return countByEffect;
}
