import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { NotificationRead, PageNotificationRead } from '../types/api';

export const INBOX_KEY = ['notifications', 'list'];

type Inbox = InfiniteData<PageNotificationRead>;

function prependNotifications(inbox: Inbox, notifications: NotificationRead[]): Inbox {
  const cachedIds = inbox.pages.flatMap(({ items }) => items.map(({ id }) => id));
  const newItems = notifications.filter(({ id }) => !cachedIds.includes(id));
  const pages = inbox.pages.map((page, index) =>
    index === 0 ? { ...page, items: [...newItems, ...page.items] } : page,
  );
  return { ...inbox, pages };
}

/** Adds received notifications to the cached inbox, which is refetched when it is next opened. */
export async function addToInbox(
  queryClient: QueryClient,
  notifications: NotificationRead[],
): Promise<void> {
  const state = queryClient.getQueryState<Inbox>(INBOX_KEY);
  if (state?.data && state.fetchStatus === 'idle') {
    const inbox = prependNotifications(state.data, notifications);
    queryClient.setQueryData(INBOX_KEY, inbox, { updatedAt: state.dataUpdatedAt });
    return queryClient.invalidateQueries({ queryKey: INBOX_KEY, refetchType: 'none' });
  }
  // A response already on its way may predate the notifications.
  await queryClient.cancelQueries({ queryKey: INBOX_KEY });
  await queryClient.invalidateQueries({ queryKey: INBOX_KEY });
}
