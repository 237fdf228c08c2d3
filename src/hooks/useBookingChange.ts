import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import type { ConfirmationOptions } from '../adapters/types';
import { useAdapters } from '../contexts/AdaptersContext';
import { isRefusal } from '../services/apiError';
import { invalidateBookings, updateCachedBooking } from '../services/bookingCache';
import { type BookingPatch, updateBooking } from '../services/generated';
import { showErrorToast, showSuccessToast } from '../utils/toast';
import { useLocale } from './useLocale';

export interface BookingChange {
  /** With `confirmation`, it asks first. */
  applyChange(patch: BookingPatch, confirmation?: ConfirmationOptions): Promise<void>;
  isPending: boolean;
  /** The last failure, except a status conflict. */
  error: Error | null;
}

function isStatusConflict(error: unknown): boolean {
  return isRefusal(error, 'booking_status_conflict');
}

/** Changes a booking's status. If the other party changed it first, it opens the current state. */
export function useBookingChange(bookingId: string): BookingChange {
  const navigation = useNavigation();
  const { requestConfirmation } = useAdapters();
  const { t } = useLocale();
  const mutation = useMutation({
    mutationFn: (body: BookingPatch) => updateBooking({ path: { id: bookingId }, body }),
    onSuccess(booking) {
      updateCachedBooking(booking);
      showSuccessToast(t(`bookings.toasts.${booking.status}`));
      // The detail of a completed booking offers to post a work record.
      if (booking.status === 'completed') navigation.navigate('BookingDetail', { bookingId });
    },
    onError(error) {
      if (!isStatusConflict(error)) return;
      showErrorToast(error.message);
      navigation.navigate('BookingDetail', { bookingId });
    },
    onSettled: invalidateBookings,
  });

  return {
    async applyChange(patch, confirmation) {
      if (!confirmation || (await requestConfirmation(confirmation))) mutation.mutate(patch);
    },
    isPending: mutation.isPending,
    error: isStatusConflict(mutation.error) ? null : mutation.error,
  };
}
