import type { ReactNode } from 'react';

import { useCancelBooking } from '../../hooks/useCancelBooking';
import { useFollowUpAction } from '../../hooks/useFollowUpAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { canCancelBooking } from '../../utils/bookingRules';
import { RatingStars } from '../reviews/RatingStars';
import { TextButton } from '../TextButton';
import { BookingCardFooter } from './BookingCardFooter';
import { BookingCardFrame } from './BookingCardFrame';
import { CancelFailureNotice } from './CancelFailureNotice';

/** A row of My bookings, with the most useful next action. */
export function BookingCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const cancellation = useCancelBooking(booking);
  const followUp = useFollowUpAction(booking);

  function renderAction(): ReactNode {
    if (booking.reviewRating) return <RatingStars rating={booking.reviewRating} />;
    if (followUp) {
      const { label, isDisabled, onPress } = followUp;
      return <TextButton label={label} isDisabled={isDisabled} onPress={onPress} />;
    }
    if (!canCancelBooking(booking)) return null;
    return (
      <TextButton
        label={t('common.cancel')}
        isDisabled={!isOnline || cancellation.isPending}
        onPress={cancellation.cancelBooking}
      />
    );
  }

  return (
    <BookingCardFrame booking={booking} subtitle={booking.shop.name}>
      {canCancelBooking(booking) && (
        <CancelFailureNotice error={cancellation.error} shopPhone={booking.shop.phone} />
      )}
      <BookingCardFooter booking={booking}>{renderAction()}</BookingCardFooter>
    </BookingCardFrame>
  );
}
