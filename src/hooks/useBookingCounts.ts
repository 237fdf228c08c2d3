import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type BookingCounts, getBookingCounts } from '../services/generated';
import { useUser } from '../stores/sessionStore';
import { useAccountQueryKey } from './useAccountQueryKey';

/** Counts the inbox of the user's shop. It stays idle for a user who is not staff. */
export function useBookingCounts(): UseQueryResult<BookingCounts> {
  const shopId = useUser()?.shopId;

  return useQuery({
    queryKey: useAccountQueryKey('bookingCounts', shopId),
    queryFn: shopId
      ? ({ signal }) => getBookingCounts({ path: { id: shopId }, signal })
      : skipToken,
    meta: { persist: 'always' },
  });
}
