import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getShop, searchShops, type Shop, type ShopList } from '../services/generated';
import { cursorPagination, findCachedListItem } from '../services/queryClient';
import type { SearchState } from '../stores/searchStore';
import { useSearchArea } from './useSearchArea';

export type ShopFilters = Pick<SearchState, 'radiusKm' | 'shopKeyword' | 'shopJob' | 'shopSort'>;

export type ShopSearchQuery = UseInfiniteQueryResult<InfiniteData<ShopList>>;

export function useShopSearch(filters: ShopFilters): ShopSearchQuery {
  const { origin } = useSearchArea();
  const query = {
    ...origin,
    ...filters.shopJob,
    radiusKm: filters.radiusKm,
    sort: filters.shopSort,
    query: filters.shopKeyword.trim() || undefined,
  };

  return useInfiniteQuery({
    queryKey: ['shopSearch', query],
    queryFn: ({ pageParam, signal }) =>
      searchShops({ query: { ...query, cursor: pageParam }, signal }),
    ...cursorPagination,
    meta: { persist: 'recent' },
  });
}

/** Opens from a cached search result at once, also offline, and then refetches. */
export function useShop(shopId: string): UseQueryResult<Shop> {
  return useQuery({
    queryKey: ['shop', shopId],
    queryFn: ({ signal }) => getShop({ path: { id: shopId }, signal }),
    initialData: () => findCachedListItem<Shop>(['shopSearch'], shopId),
    initialDataUpdatedAt: 0,
    meta: { persist: 'recent' },
  });
}
