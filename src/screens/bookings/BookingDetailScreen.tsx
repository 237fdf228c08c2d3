import type { ReactNode } from 'react';

import { OwnerBookingView } from '../../components/bookings/OwnerBookingView';
import { StaffBookingView } from '../../components/inbox/StaffBookingView';
import { QueryScreen } from '../../components/QueryScreen';
import { useBooking } from '../../hooks/useBookings';
import { useLocale } from '../../hooks/useLocale';
import type { StackScreenProps } from '../../navigation/types';
import { useUser } from '../../stores/sessionStore';

export function BookingDetailScreen({ route }: StackScreenProps<'BookingDetail'>): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  const { bookingId } = route.params;
  const bookingQuery = useBooking(bookingId);

  // Opening a push can replace the route's bookingId, and the key then resets the drafts.
  return (
    <QueryScreen key={bookingId} title={t('bookings.detail.title')} query={bookingQuery}>
      {(booking) =>
        booking.userId === user?.id ? (
          <OwnerBookingView booking={booking} query={bookingQuery} />
        ) : (
          <StaffBookingView booking={booking} query={bookingQuery} />
        )
      }
    </QueryScreen>
  );
}
