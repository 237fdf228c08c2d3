import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useRequestAgain } from '../../hooks/useRequestAgain';
import { canCancelBooking, canReviewBooking } from '../../utils/bookingRules';
import { Button } from '../Button';
import { BookedShopCard } from './BookedShopCard';
import { BookingCoupon } from './BookingCoupon';
import { BookingDetailLayout, type BookingViewProps } from './BookingDetailLayout';
import { BookingTimeline } from './BookingTimeline';
import { CancelBookingSection } from './CancelBookingSection';
import { NextInspectionOffer } from './NextInspectionOffer';
import { RequestDetailsCard } from './RequestDetailsCard';

export function OwnerBookingView({ booking, query }: BookingViewProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const requestAgain = useRequestAgain(booking);

  const footer = canReviewBooking(booking) ? (
    <Button
      icon="star"
      label={t('reviews.write.title')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('WriteReview', { bookingId: booking.id })}
    />
  ) : (
    requestAgain && (
      <Button
        icon="refresh"
        label={t('bookings.requestAgain')}
        isDisabled={!isOnline}
        onPress={requestAgain}
      />
    )
  );

  return (
    <BookingDetailLayout booking={booking} query={query} viewer="owner" footer={footer}>
      <NextInspectionOffer booking={booking} />
      <BookedShopCard shop={booking.shop} />
      <BookingTimeline booking={booking} viewer="owner" />
      <BookingCoupon booking={booking} />
      <RequestDetailsCard booking={booking} />
      {canCancelBooking(booking) && <CancelBookingSection booking={booking} />}
    </BookingDetailLayout>
  );
}
