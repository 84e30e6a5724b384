import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { QueryState } from '../../hooks/sync/queryState';
import { useWriteQueue } from '../../hooks/sync/useQueuedWrites';

type PullToRefreshProps = Partial<RefreshControlProps> & { query: QueryState };

/** A refreshControl. On Android, the scroll view passes itself in as children. */
export function PullToRefresh({ query, ...controlProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const queue = useWriteQueue();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    queue.flushQueue();
    // Offline, a refetch would wait until the connection returns.
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={refreshData}
    />
  );
}
