import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { addToInbox, INBOX_KEY } from './inboxCache';

function buildInbox(...ids) {
  return { pages: [{ items: ids.map((id) => ({ id })), nextCursor: null }], pageParams: [''] };
}

function createClientWithInbox(...ids) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(INBOX_KEY, buildInbox(...ids));
  return queryClient;
}

test('lists a received notification first', async () => {
  const queryClient = createClientWithInbox('old');

  await addToInbox(queryClient, [{ id: 'new' }]);

  expect(queryClient.getQueryData(INBOX_KEY)).toEqual(buildInbox('new', 'old'));
});

test('does not repeat a notification that the inbox has', async () => {
  const queryClient = createClientWithInbox('old');

  await addToInbox(queryClient, [{ id: 'old' }]);

  expect(queryClient.getQueryData(INBOX_KEY)).toEqual(buildInbox('old'));
});

test('repeats a request that was in progress', async () => {
  const queryClient = createClientWithInbox('old');
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue(buildInbox('new', 'old'));
  new QueryObserver(queryClient, { queryKey: INBOX_KEY, queryFn }).subscribe(() => {});

  await addToInbox(queryClient, [{ id: 'new' }]);

  expect(queryFn).toHaveBeenCalledTimes(2);
});
