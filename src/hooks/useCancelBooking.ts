import type { Booking } from '../services/generated';
import { type BookingChange, useBookingChange } from './useBookingChange';
import { useLocale } from './useLocale';

interface Cancellation extends Omit<BookingChange, 'applyChange'> {
  /** Asks first. */
  cancelBooking(): void;
}

export function useCancelBooking(booking: Booking): Cancellation {
  const { t } = useLocale();
  const { applyChange, isPending, error } = useBookingChange(booking.id);

  function cancelBooking(): void {
    void applyChange(
      { status: 'cancelled' },
      {
        title: t('bookings.cancel.title'),
        message: t('bookings.cancel.message', { shop: booking.shop.name }),
        confirmLabel: t('bookings.cancel.action'),
        cancelLabel: t('bookings.cancel.keep'),
      },
    );
  }

  return { cancelBooking, isPending, error };
}
