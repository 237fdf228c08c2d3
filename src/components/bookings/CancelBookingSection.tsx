import type { ReactNode } from 'react';

import { useNow } from '../../contexts/ClockContext';
import { useCancelBooking } from '../../hooks/useCancelBooking';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CancelFailureNotice } from './CancelFailureNotice';

export function CancelBookingSection({ booking }: { booking: Booking }): ReactNode {
  const { t, formatDate } = useLocale();
  const now = useNow();
  const isOnline = useIsOnline();
  const { cancelBooking, isPending, error } = useCancelBooking(booking);
  const { cancelDeadline } = booking;

  return (
    <>
      <CancelFailureNotice error={error} shopPhone={booking.shop.phone} />
      <Button
        variant="danger"
        label={t('bookings.cancel.action')}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={cancelBooking}
      />
      {!!cancelDeadline && (
        <AppText variant="caption" color="textMuted" align="center">
          {t(
            now > new Date(cancelDeadline)
              ? 'bookings.cancel.deadlinePassed'
              : 'bookings.cancel.deadline',
            { time: formatDate(cancelDeadline, 'slot') },
          )}
        </AppText>
      )}
    </>
  );
}
