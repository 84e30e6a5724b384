import { QueryClient } from '@tanstack/react-query';

import type { NotificationRead } from '../types/api';
import { createQueryRefresher, refreshNotifiedQueries } from './queryRefresh';

const QUERY_KEYS = [
  ['areas'],
  ['dashboard'],
  ['notifications'],
  ['plans', '2026-06-15'],
  ['plans', '2026-06-22'],
  ['restrictions'],
  ['time-entries'],
];

function createFilledClient() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const queryKey of QUERY_KEYS) queryClient.setQueryData(queryKey, []);
  return queryClient;
}

function listInvalidatedResources(queryClient: QueryClient) {
  return QUERY_KEYS.filter((queryKey) => queryClient.getQueryState(queryKey)?.isInvalidated).map(
    (queryKey) => queryKey.join(' '),
  );
}

function buildNotification(payload: NotificationRead['payload']): NotificationRead {
  return { id: '1', payload, createdAt: '2026-06-15T09:00:00Z', readAt: null };
}

afterEach(() => jest.useRealTimers());

test('a clock-in refreshes the shifts and the dashboard, but not the rest of Today', () => {
  jest.useFakeTimers();
  const queryClient = createFilledClient();

  createQueryRefresher(queryClient)({
    route: 'POST /time-entries',
    recordId: '1',
    body: {},
    summary: '',
  });
  jest.runOnlyPendingTimers();

  expect(listInvalidatedResources(queryClient)).toEqual(['dashboard', 'time-entries']);
});

test('a changed day refreshes its week, but neither shifts nor restrictions', async () => {
  const queryClient = createFilledClient();

  await refreshNotifiedQueries(queryClient, [
    buildNotification({ kind: 'planChanged', date: '2026-06-21', dayCount: 1, taskCount: 2 }),
  ]);

  expect(listInvalidatedResources(queryClient)).toEqual(['dashboard', 'plans 2026-06-15']);
});

test('a change to several days also refreshes the following week', async () => {
  const queryClient = createFilledClient();

  await refreshNotifiedQueries(queryClient, [
    buildNotification({ kind: 'planChanged', date: '2026-06-21', dayCount: 2, taskCount: 2 }),
  ]);

  expect(listInvalidatedResources(queryClient)).toContain('plans 2026-06-22');
});

test('a restricted area refreshes the restrictions', async () => {
  const queryClient = createFilledClient();

  await refreshNotifiedQueries(queryClient, [
    buildNotification({
      kind: 'areaRestricted',
      areaNames: ['Green 7'],
      restrictedUntil: '2026-06-15T21:00:00Z',
    }),
  ]);

  expect(listInvalidatedResources(queryClient)).toContain('restrictions');
});
