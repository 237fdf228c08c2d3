import type { InfiniteData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { flattenPages, type Page } from '../../services/queryClient';
import { radii, spacing } from '../../theme';
import { LoadFailure } from '../LoadFailure';
import { Notice } from '../Notice';
import { QueryContent, type QueryState } from '../QueryContent';
import { SectionHeader } from '../SectionHeader';
import { Skeleton, SkeletonBlock } from '../Skeleton';

const MAX_ITEM_COUNT = 10;
/** Leaves part of the next card visible on a narrow phone. */
const MAX_CARD_WIDTH_RATIO = 0.84;

interface HomeRailProps<Item> {
  title: string;
  query: QueryState<InfiniteData<Page<Item>>>;
  cardWidth: number;
  skeletonHeight: number;
  /** Without it, an empty section is hidden. */
  emptyMessage?: string;
  renderItem: (item: Item) => ReactNode;
  onSeeAll: (items: Item[]) => void;
}

/** A section of Home: cards that scroll sideways, with its own loading, failed and empty states. */
export function HomeRail<Item extends { id: string }>({
  title,
  query,
  cardWidth,
  skeletonHeight,
  emptyMessage,
  renderItem,
  onSeeAll,
}: HomeRailProps<Item>): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const openSearch = useOpenSearch();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(cardWidth * Math.max(1, fontScale), windowWidth * MAX_CARD_WIDTH_RATIO);
  const items = flattenPages(query.data).slice(0, MAX_ITEM_COUNT);

  if (query.data && items.length === 0) {
    return emptyMessage ? (
      <>
        <SectionHeader title={title} />
        <Notice
          tone="neutral"
          message={emptyMessage}
          action={{
            label: t('vehicles.findShop'),
            onPress: () => openSearch({ segment: 'shops', shopJob: {} }),
          }}
        />
      </>
    ) : null;
  }
  return (
    <>
      <SectionHeader
        title={title}
        action={{ label: t('common.seeAll'), onPress: () => onSeeAll(items) }}
      />
      {query.isRefetchError && !query.isFetching && isOnline && (
        <LoadFailure isInline error={query.error} onRetry={query.refetch} />
      )}
      <QueryContent
        isInline
        query={query}
        skeleton={<RailSkeleton width={width} height={skeletonHeight} />}
      >
        {() => (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={width + spacing.md}
            decelerationRate="fast"
            style={styles.rail}
            contentContainerStyle={styles.cards}
          >
            {items.map((item) => (
              <View key={item.id} style={[styles.cell, { width }]}>
                {renderItem(item)}
              </View>
            ))}
          </ScrollView>
        )}
      </QueryContent>
    </>
  );
}

function RailSkeleton(cardSize: { width: number; height: number }): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock {...cardSize} radius={radii.card} />
      <SkeletonBlock {...cardSize} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  // The rail extends past the gutter and the cards' shadows, which a scroll view would clip.
  rail: { flexGrow: 0, margin: -spacing.lg, marginTop: -spacing.xs },
  cards: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  // A row stretches its card to the height of the tallest one.
  cell: { flexDirection: 'row' },
  skeleton: { flexDirection: 'row', marginRight: -spacing.lg, overflow: 'hidden' },
});
