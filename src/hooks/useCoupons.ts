import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type CalendarDate,
  type Coupon,
  type CouponList,
  getCoupon,
  searchCoupons,
  type SearchCouponsData,
} from '../services/generated';
import { cursorPagination, findCachedListItem, queryClient } from '../services/queryClient';
import { getCouponState } from '../utils/couponValidity';
import { MAX_RADIUS_KM } from '../utils/searchRadius';
import { useSearchArea } from './useSearchArea';
import { useToday } from './useToday';

/** The stored cache is bounded per kind, so searches never evict Home's list. */
const LIST_KINDS = ['couponSearch', 'homeCoupons', 'bookableCoupons'] as const;

type CouponFilters = SearchCouponsData['query'];
type CouponListQuery = UseInfiniteQueryResult<InfiniteData<CouponList>>;

function useCouponList(kind: (typeof LIST_KINDS)[number], filters: CouponFilters): CouponListQuery {
  const today = useToday();

  return useInfiniteQuery({
    queryKey: [kind, filters],
    queryFn: ({ pageParam, signal }) =>
      searchCoupons({ query: { ...filters, cursor: pageParam }, signal }),
    ...cursorPagination,
    select: (data) => ({ ...data, pages: data.pages.map((page) => omitEndedCoupons(page, today)) }),
    meta: { persist: 'recent' },
  });
}

/** The server lists no ended coupon, but a cached page can be older than a coupon's last day. */
function omitEndedCoupons(page: CouponList, today: CalendarDate): CouponList {
  return {
    ...page,
    items: page.items.filter((coupon) => getCouponState(coupon, today) !== 'ended'),
  };
}

export function useCouponSearch(filters: CouponFilters): CouponListQuery {
  return useCouponList('couponSearch', filters);
}

/** Uses the maximum radius, so that a rural area has results too. */
export function useHomeCoupons(): CouponListQuery {
  return useCouponList('homeCoupons', { ...useSearchArea().origin, radiusKm: MAX_RADIUS_KM });
}

/** Lists a shop's active, unexpired coupons, including those that start later. */
export function useBookableCoupons(shopId: string): CouponListQuery {
  return useCouponList('bookableCoupons', { shopId });
}

/** Opens from a cached list at once, also offline. It stays idle without `couponId`. */
export function useCoupon(couponId: string | undefined): UseQueryResult<Coupon> {
  return useQuery({
    queryKey: ['coupon', couponId],
    queryFn: couponId ? ({ signal }) => getCoupon({ path: { id: couponId }, signal }) : skipToken,
    initialData: () => (couponId ? findCachedCoupon(couponId) : undefined),
    initialDataUpdatedAt: 0,
    meta: { persist: 'recent' },
  });
}

/** Returns the coupon as `useCoupon` last loaded it, or else as a cached list has it. */
export function findCachedCoupon(couponId: string): Coupon | undefined {
  return (
    queryClient.getQueryData<Coupon>(['coupon', couponId]) ??
    LIST_KINDS.map((kind) => findCachedListItem<Coupon>([kind], couponId)).find(Boolean)
  );
}
