import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../contexts/BottomInsetContext';
import { useLocale } from '../hooks/useLocale';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { flattenPages, type Page } from '../services/queryClient';
import { spacing, useTheme } from '../theme';
import { LoadFailure } from './LoadFailure';
import { QueryContent } from './QueryContent';
import { ScrollContent } from './ScrollContent';
import { SkeletonCards } from './Skeleton';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Define it outside the component, so that rows do not render again with their parent. */
  renderItem: ListRenderItem<Item>;
  emptyState: ReactNode;
  /** Scrolls with the rows, and also shows above the skeleton, failure and empty states. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Extra space under the last row, for a floating button. */
  bottomPadding?: number;
}

/** A virtualised, cursor-paged list with all of its states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton = <SkeletonCards />,
  bottomPadding = 0,
}: PagedListProps<Item>): ReactNode {
  const items = useMemo(() => flattenPages(query.data), [query.data]);
  const refreshProps = usePullToRefresh(query.refetch);
  const paddingBottom = spacing.lg + bottomPadding + useBottomInset();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  if (items.length === 0) {
    return (
      <ScrollContent isRefreshable>
        {header}
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemId}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // Otherwise a new first row is inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
    />
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }): ReactNode {
  const { colors } = useTheme();
  const { t } = useLocale();

  if (query.isFetchingNextPage) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.footer}>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={styles.footer}>
      <LoadFailure isInline error={query.error} onRetry={query.fetchNextPage} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.lg },
});
