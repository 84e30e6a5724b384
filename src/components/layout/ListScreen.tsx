import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { QueryState } from '../../hooks/sync/queryState';
import { radii, spacing } from '../../theme/metrics';
import { CachedDataBanner } from '../common/CachedDataBanner';
import { QueryBoundary } from '../common/QueryBoundary';
import { Divider } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import type { Action } from '../common/TextLink';
import { useBottomInset } from './ActionBar';
import { PullToRefresh } from './PullToRefresh';
import { Screen, type ScreenProps } from './Screen';

export interface RowListProps<Item> {
  /** The result of useSyncedPages also loads further pages as the list scrolls. */
  query: QueryState & { fetchNextPage?: () => void; isFetchingNextPage?: boolean };
  items: Item[];
  /** Returns a ListRow or the like; the list draws the card around it. */
  renderRow: (item: Item) => ReactElement;
  /** Consecutive items with the same title form one card under that title. */
  getSectionTitle?: (item: Item) => string;
  /** Shown above the rows in every state: search, filters. */
  controls?: ReactNode;
  /** Shown between the offline banner and the rows, because the banner gives its age too. */
  summary?: ReactNode;
  emptyState: ReactElement;
  /** A link beside the first section's title. */
  firstSectionAction?: Action;
  topPadding?: number;
}

/** A virtualised list of any length, with its loading, empty, error and offline states. */
export function RowList<Item extends { id: string }>({
  query,
  items,
  renderRow,
  getSectionTitle,
  controls,
  summary,
  emptyState,
  firstSectionAction,
  topPadding = spacing.card,
}: RowListProps<Item>) {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset() + spacing.margin;

  function renderItem(item: Item, index: number) {
    const sectionTitle = getSectionTitle?.(item);
    const isOutsideSection = (other: Item | undefined) =>
      !other || getSectionTitle?.(other) !== sectionTitle;
    const isFirst = isOutsideSection(items[index - 1]);
    const isLast = isOutsideSection(items[index + 1]);
    return (
      <View style={[styles.inset, isLast && styles.sectionEnd]}>
        {isFirst && sectionTitle ? (
          <SectionHeader
            title={sectionTitle}
            action={index === 0 ? firstSectionAction : undefined}
          />
        ) : null}
        <View
          style={[
            { backgroundColor: colors.surface },
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
          ]}
        >
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={query.fetchNextPage}
      refreshControl={<PullToRefresh query={query} />}
      ListHeaderComponent={
        <View style={[styles.inset, { paddingTop: topPadding }]}>
          {controls}
          <CachedDataBanner query={query} />
          {summary}
          {/* Ends the header with one gap, unless it is otherwise empty. */}
          <View />
        </View>
      }
      contentContainerStyle={styles.growing}
      ListFooterComponentStyle={styles.growing}
      ListFooterComponent={
        <View style={[styles.inset, styles.growing, { paddingBottom }]}>
          <QueryBoundary query={query}>{items.length === 0 && emptyState}</QueryBoundary>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.primary} />}
        </View>
      }
    />
  );
}

export function ListScreen<Item extends { id: string }>({
  title,
  subtitle,
  headerAction,
  actions,
  ...listProps
}: ScreenProps & RowListProps<Item>) {
  return (
    <Screen title={title} subtitle={subtitle} headerAction={headerAction} actions={actions}>
      <RowList {...listProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { gap: spacing.gap, paddingHorizontal: spacing.margin },
  // Lets an empty or error state centre itself in the height under the header.
  growing: { flexGrow: 1 },
  sectionEnd: { paddingBottom: spacing.gap },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
