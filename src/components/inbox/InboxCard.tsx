import type { ReactNode } from 'react';

import { useNow } from '../../contexts/ClockContext';
import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { canCompleteBooking, getBookingStage } from '../../utils/bookingRules';
import { AppText } from '../AppText';
import { BookingCardFooter } from '../bookings/BookingCardFooter';
import { BookingCardFrame } from '../bookings/BookingCardFrame';
import { formatCustomerName } from '../bookings/formatBooking';
import { formatDiscount } from '../coupons/formatDiscount';
import { Row } from '../Layout';
import { RatingStars } from '../reviews/RatingStars';
import { Tag } from '../Tag';
import { CompleteBookingButton } from './CompleteBookingButton';
import { CallCustomerButton } from './CustomerContact';
import { formatRequestAge } from './formatRequestAge';
import { RequestAnswerForm } from './RequestAnswerForm';

interface InboxCardProps {
  booking: Booking;
  /** The first new request has waited longest, and can be answered in the list. */
  isFirst: boolean;
}

export function InboxCard({ booking, isFirst }: InboxCardProps): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const { t, formatCarName } = locale;
  const { coupon, note, reviewRating } = booking;
  const stage = getBookingStage(booking, now);
  const customerName = formatCustomerName(booking, t);
  const callButton = !!booking.contactPhone && <CallCustomerButton booking={booking} />;

  if (stage !== 'requested') {
    return (
      <BookingCardFrame
        booking={booking}
        subtitle={customerName}
        action={stage === 'confirmed' && callButton}
      >
        <BookingCardFooter booking={booking}>
          {!!reviewRating && <RatingStars rating={reviewRating} />}
        </BookingCardFooter>
        {canCompleteBooking(booking, now) && (
          <CompleteBookingButton isCompact bookingId={booking.id} />
        )}
      </BookingCardFrame>
    );
  }

  const requestAge = formatRequestAge(booking.createdAt, now, locale);
  if (!isFirst) {
    return (
      <BookingCardFrame
        isCompact
        booking={booking}
        subtitle={`${formatCarName(booking.vehicle)} · ${requestAge}`}
      />
    );
  }
  return (
    <BookingCardFrame
      booking={booking}
      subtitle={`${customerName} · ${requestAge}`}
      action={callButton}
    >
      {!!note && <AppText>{note}</AppText>}
      {coupon && (
        <Row>
          <Tag
            tone="accent"
            icon="pricetag"
            label={`${formatDiscount(coupon, t)} · ${coupon.code}`}
          />
        </Row>
      )}
      <RequestAnswerForm booking={booking} />
    </BookingCardFrame>
  );
}
