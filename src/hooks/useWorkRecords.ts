import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getPriceStatistics,
  getWorkRecord,
  type PriceStatistics,
  searchWorkRecords,
  type SearchWorkRecordsData,
  type WorkCategory,
  type WorkRecord,
  type WorkRecordList,
} from '../services/generated';
import { cursorPagination, findCachedListItem, queryClient } from '../services/queryClient';
import { useSearchStore } from '../stores/searchStore';
import { MAX_RADIUS_KM } from '../utils/searchRadius';
import { useSearchArea } from './useSearchArea';

/** The stored cache is bounded per kind, so searches never evict Home's list. */
const LIST_KINDS = ['workRecordSearch', 'homeWorkRecords', 'shopWorkRecords'] as const;

export type WorkRecordFilters = NonNullable<SearchWorkRecordsData['query']>;
export type WorkRecordListQuery = UseInfiniteQueryResult<InfiniteData<WorkRecordList>>;

function useWorkRecordList(
  kind: (typeof LIST_KINDS)[number],
  filters: WorkRecordFilters,
): WorkRecordListQuery {
  return useInfiniteQuery({
    queryKey: [kind, filters],
    queryFn: ({ pageParam, signal }) =>
      searchWorkRecords({ query: { ...filters, cursor: pageParam }, signal }),
    ...cursorPagination,
    meta: { persist: 'recent' },
  });
}

/** Returns the Search tab's current choices as API parameters. */
export function useWorkRecordFilters(): WorkRecordFilters {
  const { radiusKm, workRecordCar, workRecordCategory } = useSearchStore();

  return {
    ...useSearchArea().origin,
    radiusKm,
    make: workRecordCar?.make,
    model: workRecordCar?.model || undefined,
    category: workRecordCategory,
  };
}

/** Its `refetch` also refetches the price statistics, so that one retry or pull updates both. */
export function useWorkRecordSearch(filters: WorkRecordFilters): WorkRecordListQuery {
  const query = useWorkRecordList('workRecordSearch', filters);

  return {
    ...query,
    refetch: () => {
      void queryClient.invalidateQueries({ queryKey: ['priceStatistics'] });
      return query.refetch();
    },
  };
}

/** Stays idle while `filters` has no category. */
export function usePriceStatistics(filters: WorkRecordFilters): UseQueryResult<PriceStatistics> {
  const { category } = filters;

  return useQuery({
    queryKey: ['priceStatistics', filters],
    queryFn: category
      ? ({ signal }) => getPriceStatistics({ query: { ...filters, category }, signal })
      : skipToken,
    meta: { persist: 'recent' },
  });
}

/** Uses the maximum radius, so that a rural area has results too. */
export function useHomeWorkRecords(): WorkRecordListQuery {
  const { origin } = useSearchArea();

  return useWorkRecordList('homeWorkRecords', { ...origin, radiusKm: MAX_RADIUS_KM });
}

export function useShopWorkRecords(shopId: string, category?: WorkCategory): WorkRecordListQuery {
  return useWorkRecordList('shopWorkRecords', { shopId, category });
}

/** Opens from a cached list at once, also offline. It stays idle without `id`. */
export function useWorkRecord(id: string | undefined): UseQueryResult<WorkRecord> {
  return useQuery({
    queryKey: ['workRecord', id],
    queryFn: id ? ({ signal }) => getWorkRecord({ path: { id }, signal }) : skipToken,
    initialData: () => (id ? findCachedWorkRecord(id) : undefined),
    initialDataUpdatedAt: 0,
    meta: { persist: 'recent' },
  });
}

function findCachedWorkRecord(id: string): WorkRecord | undefined {
  return LIST_KINDS.map((kind) => findCachedListItem<WorkRecord>([kind], id)).find(Boolean);
}
