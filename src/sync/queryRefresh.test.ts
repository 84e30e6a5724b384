import { QueryClient } from '@tanstack/react-query';

import type { NotificationRead } from '../types/api';
import { createQueryRefresher, refreshNotifiedQueries } from './queryRefresh';

const RESOURCE_NAMES = [
  'areas',
  'dashboard',
  'notifications',
  'plans',
  'restrictions',
  'time-entries',
];

function createFilledClient() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const name of RESOURCE_NAMES) queryClient.setQueryData([name], []);
  return queryClient;
}

function listInvalidatedResources(queryClient: QueryClient) {
  return RESOURCE_NAMES.filter((name) => queryClient.getQueryState([name])?.isInvalidated);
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

test('a changed plan refreshes neither shifts nor restrictions', async () => {
  const queryClient = createFilledClient();

  await refreshNotifiedQueries(queryClient, [
    buildNotification({ kind: 'planChanged', date: '2026-06-15', taskCount: 2 }),
  ]);

  expect(listInvalidatedResources(queryClient)).toEqual(['dashboard', 'notifications', 'plans']);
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
