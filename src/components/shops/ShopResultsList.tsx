import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { ShopSearchQuery } from '../../hooks/useShops';
import type { Shop } from '../../services/generated';
import { updateSearch, useSearchStore } from '../../stores/searchStore';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { ListAd } from '../ads/ListAd';
import { AppText } from '../AppText';
import { FloatingButton } from '../FloatingButton';
import { PagedList } from '../PagedList';
import { NoResults } from '../search/NoResults';
import { OtherJobNote } from './OtherJobNote';
import { ShopCard } from './ShopCard';

interface ShopResultsListProps {
  query: ShopSearchQuery;
  onShowMap: () => void;
}

function renderShop({ item, index }: { item: Shop; index: number }): ReactElement {
  return (
    <>
      <ShopCard shop={item} />
      <ListAd placement="shop_search" rowIndex={index} />
    </>
  );
}

export function ShopResultsList({ query, onShowMap }: ShopResultsListProps): ReactNode {
  const { t } = useLocale();
  const { radiusKm, shopJob, shopKeyword } = useSearchStore();
  const totalCount = query.data?.pages[0]?.totalCount ?? 0;
  const hasFilters = Boolean(shopJob.purpose ?? shopKeyword);

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderShop}
        bottomPadding={MIN_TOUCH_SIZE + spacing.lg}
        header={
          <>
            <OtherJobNote job={shopJob} />
            {totalCount > 0 && (
              <AppText role="heading" variant="label">
                {t('shops.resultCount', { count: totalCount, radiusKm })}
              </AppText>
            )}
          </>
        }
        emptyState={
          <NoResults
            icon={{ material: 'map-search-outline' }}
            title={t('shops.emptyTitle')}
            onClearFilters={
              hasFilters ? () => updateSearch({ shopJob: {}, shopKeyword: '' }) : undefined
            }
          />
        }
      />
      {totalCount > 0 && (
        <View style={styles.mapButton}>
          <FloatingButton icon="map" label={t('shops.map')} onPress={onShowMap} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mapButton: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
});
