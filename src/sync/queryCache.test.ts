import AsyncStorage from '@react-native-async-storage/async-storage';

import { openQueryCache, serializeCache } from './queryCache';

function buildQuery(resourceName, data, dataUpdatedAt = 0) {
  return { queryKey: [resourceName], state: { data, dataUpdatedAt } };
}

function listPersistedQueries(...queries) {
  const client = { buster: '1:user-1', timestamp: 0, clientState: { queries } };
  return JSON.parse(serializeCache(client)).clientState.queries;
}

test('drops the oldest daily data first when the cache is over its size limit', () => {
  const data = 'x'.repeat(700_000);

  const queries = listPersistedQueries(
    buildQuery('areas', data, 1),
    buildQuery('issues', data, 2),
    buildQuery('plans', data, 3),
  );

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([['areas'], ['plans']]);
});

test('keeps only the first page of a list', () => {
  const [query] = listPersistedQueries(
    buildQuery('issues', { pages: ['first', 'second'], pageParams: ['', 'cursor'] }),
  );

  expect(query.state.data.pages).toEqual(['first']);
});

test('saves responses that arrive together once', async () => {
  const { queryClient } = await openQueryCache('user-1');

  queryClient.setQueryData(['plans'], []);
  queryClient.setQueryData(['machines'], []);
  await jest.advanceTimersByTimeAsync(5000);

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test('saves nothing when a request starts', async () => {
  const { queryClient } = await openQueryCache('user-1');

  void queryClient.query({ queryKey: ['plans'], queryFn: () => new Promise(() => {}) });
  await jest.advanceTimersByTimeAsync(5000);

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});
