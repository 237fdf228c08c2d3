import type { ReactNode } from 'react';

import { useFollowUpAction } from '../../hooks/useFollowUpAction';
import { canCancelBooking } from '../../utils/bookingRules';
import { Button } from '../Button';
import { BookedShopCard } from './BookedShopCard';
import { BookingCoupon } from './BookingCoupon';
import { BookingDetailLayout, type BookingViewProps } from './BookingDetailLayout';
import { BookingTimeline } from './BookingTimeline';
import { CancelBookingSection } from './CancelBookingSection';
import { NextInspectionOffer } from './NextInspectionOffer';
import { RequestDetailsCard } from './RequestDetailsCard';

export function OwnerBookingView({ booking, query }: BookingViewProps): ReactNode {
  const followUp = useFollowUpAction(booking);
  const footer = followUp && <Button {...followUp} />;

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
