import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../hooks/useLocale';
import { useSearchArea } from '../../hooks/useSearchArea';
import type { ShopSearchQuery } from '../../hooks/useShops';
import { flattenPages } from '../../services/queryClient';
import { useSearchStore } from '../../stores/searchStore';
import { spacing } from '../../theme';
import { FloatingButton } from '../FloatingButton';
import { Column, Row } from '../Layout';
import { LoadFailure } from '../LoadFailure';
import { OtherJobNote } from './OtherJobNote';
import { ShopCard } from './ShopCard';

interface ShopResultsMapProps {
  query: ShopSearchQuery;
  onShowList: () => void;
}

export function ShopResultsMap({ query, onShowList }: ShopResultsMapProps): ReactNode {
  const { t } = useLocale();
  const { ShopMap } = useAdapters();
  const { origin } = useSearchArea();
  const { radiusKm, shopJob } = useSearchStore();
  const shops = flattenPages(query.data);
  const [selectedShopId, setSelectedShopId] = useState<string>();
  const selectedShop = shops.find((shop) => shop.id === selectedShopId);
  const totalCount = query.data?.pages[0]?.totalCount;

  return (
    <Column fill>
      <ShopMap
        isInteractive
        center={origin}
        radiusKm={radiusKm}
        pins={shops}
        selectedPinId={selectedShopId}
        onPressPin={setSelectedShopId}
        onPressMap={() => setSelectedShopId(undefined)}
      />
      <Column gap="md" style={styles.overlay}>
        {query.isFetchNextPageError && (
          <LoadFailure isInline error={query.error} onRetry={query.fetchNextPage} />
        )}
        <OtherJobNote job={shopJob} />
        {selectedShop && <ShopCard shop={selectedShop} />}
        <Row gap="sm" style={styles.buttons}>
          <FloatingButton icon="list" label={t('shops.list')} onPress={onShowList} />
          {query.hasNextPage && (
            <FloatingButton
              icon="add"
              label={
                query.isFetchingNextPage
                  ? t('common.loading')
                  : t('shops.showMorePins', { shownCount: shops.length, totalCount })
              }
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  buttons: { flexWrap: 'wrap', justifyContent: 'center', pointerEvents: 'box-none' },
});
