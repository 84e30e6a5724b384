import { serializeCache } from './queryCache';

function buildQuery(resourceName, data, dataUpdatedAt = 0) {
  return { queryKey: [resourceName], state: { data, dataUpdatedAt } };
}

function listPersistedQueries(...queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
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
