import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type Booking,
  type BookingList,
  type BookingView,
  getBooking,
  listBookings,
} from '../services/generated';
import { ACCOUNT_SCOPE, cursorPagination, findCachedListItem } from '../services/queryClient';
import { useAccountQueryKey } from './useAccountQueryKey';

/** Lists the user's own bookings or, with `shopId`, the inbox of that shop. */
export function useBookings(
  view: BookingView,
  shopId?: string,
): UseInfiniteQueryResult<InfiniteData<BookingList>> {
  return useInfiniteQuery({
    queryKey: useAccountQueryKey('bookings', { view, shopId }),
    queryFn: ({ pageParam, signal }) =>
      listBookings({ query: { view, shopId, cursor: pageParam }, signal }),
    ...cursorPagination,
    meta: { persist: 'always' },
  });
}

/** Opens from a cached list at once, also offline, and then refetches. Idle without `bookingId`. */
export function useBooking(bookingId: string | undefined): UseQueryResult<Booking> {
  return useQuery({
    queryKey: useAccountQueryKey('booking', bookingId),
    queryFn: bookingId
      ? ({ signal }) => getBooking({ path: { id: bookingId }, signal })
      : skipToken,
    initialData: () =>
      bookingId ? findCachedListItem<Booking>([ACCOUNT_SCOPE, 'bookings'], bookingId) : undefined,
    initialDataUpdatedAt: 0,
    // The other party can change a booking at any moment.
    staleTime: 0,
  });
}
