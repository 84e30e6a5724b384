import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import type { QueryState } from '../../hooks/sync/queryState';
import { CachedDataBanner } from '../common/CachedDataBanner';
import { QueryBoundary } from '../common/QueryBoundary';
import { PullToRefresh } from './PullToRefresh';
import { Screen, type ScreenProps } from './Screen';
import { ScreenContent } from './ScreenContent';

export interface ScrollScreenProps extends PropsWithChildren<ScreenProps> {
  /** Adds pull to refresh, and the query's loading, error and offline states. */
  query?: QueryState;
  /** Shown above children in every state of query, such as filters. */
  controls?: ReactNode;
  /** Set to false while a gesture inside the content needs the touch. */
  isScrollEnabled?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
}

export function ScrollScreen({
  query,
  controls,
  isScrollEnabled,
  scrollRef,
  children,
  ...screenProps
}: ScrollScreenProps) {
  return (
    <Screen {...screenProps}>
      <ScrollView
        ref={scrollRef}
        scrollEnabled={isScrollEnabled}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={query && <PullToRefresh query={query} />}
      >
        <ScreenContent>
          {controls}
          {query && <CachedDataBanner query={query} />}
          {query ? <QueryBoundary query={query}>{children}</QueryBoundary> : children}
        </ScreenContent>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
