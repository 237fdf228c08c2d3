import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCancelBooking } from '../../hooks/useCancelBooking';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useRequestAgain } from '../../hooks/useRequestAgain';
import type { Booking } from '../../services/generated';
import { canCancelBooking, canReviewBooking } from '../../utils/bookingRules';
import { StarRating } from '../reviews/StarRating';
import { TextButton } from '../TextButton';
import { BookingCardFooter } from './BookingCardFooter';
import { BookingCardFrame } from './BookingCardFrame';
import { CancelFailureNotice } from './CancelFailureNotice';

/** A row of My bookings, with the most useful next action. */
export function BookingCard({ booking }: { booking: Booking }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const cancellation = useCancelBooking(booking);
  const requestAgain = useRequestAgain(booking);

  function renderAction(): ReactNode {
    if (booking.reviewRating) return <StarRating rating={booking.reviewRating} />;
    if (canReviewBooking(booking)) {
      return (
        <TextButton
          label={t('reviews.write.title')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('WriteReview', { bookingId: booking.id })}
        />
      );
    }
    if (requestAgain) {
      return (
        <TextButton
          label={t('bookings.requestAgain')}
          isDisabled={!isOnline}
          onPress={requestAgain}
        />
      );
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
