import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../contexts/ClockContext';
import { type Locale, useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { getBookingStage } from '../../utils/bookingRules';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Divider, layout, Row } from '../Layout';

function formatSchedule(booking: Booking, now: Date, { t, formatDate }: Locale): string {
  if (booking.confirmedSlot) return formatDate(booking.confirmedSlot, 'slot');
  const [firstSlot] = booking.preferredSlots;
  if (!firstSlot || getBookingStage(booking, now) === 'expired') return t('bookings.timesPassed');
  return t('bookings.slotSummary', { date: formatDate(firstSlot, 'weekdayMonthDay') });
}

/** The booking's time, with one action beside it. */
export function BookingCardFooter({
  booking,
  children,
}: PropsWithChildren<{ booking: Booking }>): ReactNode {
  const schedule = formatSchedule(booking, useNow(), useLocale());

  return (
    <Column style={styles.footer}>
      <Divider />
      <Row style={[layout.wrap, layout.spaceBetween, styles.line]}>
        <Row gap="sm" style={styles.schedule}>
          <Icon name="calendar-outline" size={16} />
          <AppText variant="label" style={layout.shrink}>
            {schedule}
          </AppText>
        </Row>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target's height out of the card's padding.
  footer: { marginBottom: -spacing.md },
  line: { columnGap: spacing.sm },
  schedule: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
});
