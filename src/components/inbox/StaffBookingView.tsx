import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useNow } from '../../contexts/ClockContext';
import { useLocale } from '../../hooks/useLocale';
import { canCompleteBooking } from '../../utils/bookingRules';
import { BookingCoupon } from '../bookings/BookingCoupon';
import { BookingDetailLayout, type BookingViewProps } from '../bookings/BookingDetailLayout';
import { BookingTimeline } from '../bookings/BookingTimeline';
import { RequestDetailsCard } from '../bookings/RequestDetailsCard';
import { Button } from '../Button';
import { CompleteBookingButton } from './CompleteBookingButton';
import { CustomerCard } from './CustomerContact';
import { RequestAnswerForm } from './RequestAnswerForm';

export function StaffBookingView({ booking, query }: BookingViewProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const now = useNow();

  const footer =
    booking.status === 'completed' ? (
      <Button
        icon="camera"
        label={t('inbox.postWorkRecord')}
        onPress={() => navigation.navigate('WorkRecordEditor', { bookingId: booking.id })}
      />
    ) : (
      canCompleteBooking(booking, now) && <CompleteBookingButton bookingId={booking.id} />
    );

  return (
    <BookingDetailLayout booking={booking} query={query} viewer="staff" footer={footer}>
      <CustomerCard booking={booking} />
      <RequestDetailsCard
        booking={booking}
        slotPicker={booking.status === 'requested' && <RequestAnswerForm booking={booking} />}
      />
      <BookingCoupon booking={booking} />
      <BookingTimeline booking={booking} viewer="staff" />
    </BookingDetailLayout>
  );
}
