import { type ReactNode, useMemo, useState } from 'react';

import { useNow } from '../../contexts/ClockContext';
import { useLocale } from '../../hooks/useLocale';
import type { CouponOffer } from '../../services/generated';
import {
  listBookableDates,
  listBookableSlots,
  MAX_ADVANCE_DAYS,
  suggestSlotDate,
} from '../../utils/bookingSlots';
import { addCalendarDays, toJapanDate } from '../../utils/japanTime';
import type { ShopSchedule } from '../../utils/openingHours';
import { CouponValidityWarning } from '../bookings/CouponValidityWarning';
import { formatRank } from '../bookings/formatBooking';
import { MonthCalendar } from '../calendar/MonthCalendar';
import { Column } from '../Layout';
import { Sheet } from '../Sheet';
import { SlotTabs } from './SlotTabs';
import { TimeGrid } from './TimeGrid';

interface SlotSheetProps {
  schedule: ShopSchedule;
  coupon: CouponOffer | undefined;
  /** An empty string is a choice that is still to be made. */
  slots: string[];
  editedIndex: number;
  onChangeIndex: (index: number) => void;
  onSelect: (slot: string) => void;
  onClose: () => void;
}

/** Picks the three preferred slots in one visit: a day, then a time, for each. */
export function SlotSheet({
  schedule,
  coupon,
  slots,
  editedIndex,
  onChangeIndex,
  onSelect,
  onClose,
}: SlotSheetProps): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const today = toJapanDate(now);
  const bookableDates = useMemo(() => listBookableDates(schedule, now), [schedule, now]);
  const chosenSlot = slots[editedIndex] || slots.find(Boolean);
  const [selectedDate, setSelectedDate] = useState(
    chosenSlot ? toJapanDate(chosenSlot) : suggestSlotDate(bookableDates, today, coupon),
  );
  const daySlots = listBookableSlots(schedule, selectedDate, now);

  return (
    <Sheet
      title={t('bookings.request.slotSheetTitle', { rank: formatRank(editedIndex, t) })}
      toolbar={<SlotTabs slots={slots} selectedIndex={editedIndex} onSelect={onChangeIndex} />}
      onClose={onClose}
    >
      <Column gap="xs">
        <MonthCalendar
          selectedDate={selectedDate}
          minDate={today}
          maxDate={addCalendarDays(today, MAX_ADVANCE_DAYS)}
          isDateDisabled={(date) => !bookableDates.includes(date)}
          onSelect={setSelectedDate}
        />
        <CouponValidityWarning coupon={coupon} slot={daySlots[0]} />
        <TimeGrid date={selectedDate} slots={daySlots} chosenSlots={slots} onSelect={onSelect} />
      </Column>
    </Sheet>
  );
}
