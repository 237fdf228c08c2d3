import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { invalidateBookings, updateCachedBooking } from '../services/bookingCache';
import {
  type Booking,
  createReview,
  listShopReviews,
  type Review,
  type ReviewInput,
  type ReviewList,
} from '../services/generated';
import { ACCOUNT_SCOPE, cursorPagination, queryClient } from '../services/queryClient';
import { useAccountQueryKey } from './useAccountQueryKey';

/** The list depends on the account, because the server leaves out the user's hidden authors. */
export function useShopReviews(shopId: string): UseInfiniteQueryResult<InfiniteData<ReviewList>> {
  return useInfiniteQuery({
    queryKey: useAccountQueryKey('reviews', shopId),
    queryFn: ({ pageParam, signal }) =>
      listShopReviews({ path: { id: shopId }, query: { cursor: pageParam }, signal }),
    ...cursorPagination,
    meta: { persist: 'recent' },
  });
}

export function useCreateReview(
  booking: Booking,
): UseMutationResult<Review, Error, Omit<ReviewInput, 'bookingId'>> {
  return useMutation({
    mutationFn: (input) => createReview({ body: { ...input, bookingId: booking.id } }),
    onSuccess: (review) => updateCachedBooking({ ...booking, reviewRating: review.rating }),
    onSettled() {
      invalidateBookings();
      for (const queryKey of [
        [ACCOUNT_SCOPE, 'reviews'],
        ['shop', booking.shopId],
        ['shopSearch'],
      ]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
