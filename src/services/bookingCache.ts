import type { InfiniteData } from '@tanstack/react-query';

import type { Booking, BookingList } from './generated';
import { ACCOUNT_SCOPE, queryClient } from './queryClient';

/** Replaces every cached copy of `booking`, so that a change shows even if the refetch fails. */
export function updateCachedBooking(booking: Booking): void {
  queryClient.setQueriesData({ queryKey: [ACCOUNT_SCOPE, 'booking', booking.id] }, booking);
  queryClient.setQueriesData<InfiniteData<BookingList>>(
    { queryKey: [ACCOUNT_SCOPE, 'bookings'] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (item.id === booking.id ? booking : item)),
        })),
      },
  );
}

export function invalidateBookings(): void {
  for (const kind of ['booking', 'bookings', 'bookingCounts']) {
    void queryClient.invalidateQueries({ queryKey: [ACCOUNT_SCOPE, kind] });
  }
}
