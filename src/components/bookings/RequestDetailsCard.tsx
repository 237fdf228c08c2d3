import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, layout, Row } from '../Layout';
import { CouponValidityWarning } from './CouponValidityWarning';
import { formatRank } from './formatBooking';
import { VehicleStrip } from './VehicleStrip';

interface RequestDetailsCardProps {
  booking: Booking;
  /** Replaces the list of preferred slots. */
  slotPicker?: ReactNode;
}

/** What the owner sent. The preferred slots show until one is confirmed. */
export function RequestDetailsCard({ booking, slotPicker }: RequestDetailsCardProps): ReactNode {
  const { t } = useLocale();

  return (
    <Card>
      <Row gap="sm">
        <AppText role="heading" variant="cardTitle" style={layout.fill}>
          {t('bookings.detail.request')}
        </AppText>
        <AppText selectable variant="caption" color="textMuted">
          {t('bookings.detail.number', { id: booking.id })}
        </AppText>
      </Row>
      <VehicleStrip vehicle={booking.vehicle} />
      {!!booking.note && <AppText selectable>{booking.note}</AppText>}
      {!booking.confirmedSlot && (slotPicker || <PreferredSlots booking={booking} />)}
    </Card>
  );
}

function PreferredSlots({ booking }: { booking: Booking }): ReactNode {
  const { t, formatDate } = useLocale();

  return booking.preferredSlots.map((slot, index) => (
    <Column key={slot} gap="xs">
      <Row gap="sm">
        <AppText variant="caption" color="textMuted" style={styles.rank}>
          {formatRank(index, t)}
        </AppText>
        <AppText variant="label" style={layout.fill}>
          {formatDate(slot, 'slot')}
        </AppText>
      </Row>
      <CouponValidityWarning coupon={booking.coupon} slot={slot} />
    </Column>
  ));
}

const styles = StyleSheet.create({
  rank: { minWidth: 28 },
});
