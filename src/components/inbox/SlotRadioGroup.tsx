import type { ReactNode } from 'react';

import { useNow } from '../../contexts/ClockContext';
import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { hasSlotPassed } from '../../utils/bookingSlots';
import { CouponValidityWarning } from '../bookings/CouponValidityWarning';
import { Column } from '../Layout';
import { RadioRow } from '../RadioRow';
import { Tag } from '../Tag';

interface SlotRadioGroupProps {
  booking: Booking;
  selectedSlot: string | undefined;
  onSelect: (slot: string) => void;
}

/** The preferred slots, each with the number of confirmed bookings that already hold it. */
export function SlotRadioGroup({
  booking,
  selectedSlot,
  onSelect,
}: SlotRadioGroupProps): ReactNode {
  const { t, formatDate } = useLocale();
  const now = useNow();

  function renderTag(slot: string, bookingCount = 0): ReactNode {
    if (hasSlotPassed(slot, now)) return <Tag label={t('inbox.slotPassed')} />;
    return (
      bookingCount > 0 && <Tag tone="warning" label={t('inbox.bookedCount', { bookingCount })} />
    );
  }

  return (
    <Column gap="sm" role="radiogroup" aria-label={t('inbox.chooseSlot')}>
      {booking.preferredSlots.map((slot, index) => (
        <Column key={slot} gap="xs">
          <RadioRow
            label={formatDate(slot, 'slot')}
            isSelected={slot === selectedSlot}
            isDisabled={hasSlotPassed(slot, now)}
            accessory={renderTag(slot, booking.slotBookingCounts?.[index])}
            onPress={() => onSelect(slot)}
          />
          <CouponValidityWarning coupon={booking.coupon} slot={slot} />
        </Column>
      ))}
    </Column>
  );
}
