import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useNow } from '../../contexts/ClockContext';
import { useCoupon } from '../../hooks/useCoupons';
import { useLocale } from '../../hooks/useLocale';
import type { BookingForm } from '../../utils/bookingForm';
import { findSlotProblem } from '../../utils/bookingSlots';
import type { ShopSchedule } from '../../utils/openingHours';
import { AppText } from '../AppText';
import { CouponValidityWarning } from '../bookings/CouponValidityWarning';
import { formatRank } from '../bookings/formatBooking';
import { PickerField } from '../form/PickerField';
import { Column } from '../Layout';
import { DueDateWarning } from './DueDateWarning';
import { SlotSheet } from './SlotSheet';

interface SlotFieldsProps {
  form: BookingForm;
  schedule: ShopSchedule;
}

export function SlotFields({ form, schedule }: SlotFieldsProps): ReactNode {
  const { t, formatDate } = useLocale();
  const now = useNow();
  const { field, formState } = useController({
    control: form.control,
    name: 'preferredSlots',
    exact: false,
  });
  const { value: slots, onChange } = field;
  const couponId = useWatch({ control: form.control, name: 'couponId' });
  const coupon = useCoupon(couponId ?? undefined).data;
  const [editedIndex, setEditedIndex] = useState<number>();

  /** Reports the problem of a chosen slot at once, without waiting for a submit. */
  function describeSlotError(index: number): string | undefined {
    const problem = findSlotProblem(slots, index, now, coupon);
    switch (problem?.kind) {
      case 'duplicate':
        return t('bookings.request.slotDuplicate', { rank: formatRank(problem.earlierIndex, t) });
      case 'passed':
        return t('bookings.request.slotPassed');
      case 'outsideCoupon':
        return t('bookings.request.firstSlotOutsideCoupon', {
          from: formatDate(problem.coupon.validFrom, 'monthDay'),
          to: formatDate(problem.coupon.validTo, 'monthDay'),
        });
      default:
        return formState.errors.preferredSlots?.[index]?.message;
    }
  }

  /** Keeps the sheet open for the next empty choice, unless `slot` is a duplicate, whose error has to show. */
  function selectSlot(slot: string): void {
    const nextSlots = slots.map((current, index) => (index === editedIndex ? slot : current));
    const emptyIndex = nextSlots.indexOf('');
    onChange(nextSlots);
    // The server's error for couponId depended on the first slot.
    if (editedIndex === 0) form.clearErrors('couponId');
    setEditedIndex(emptyIndex === -1 || slots.includes(slot) ? undefined : emptyIndex);
  }

  return (
    <Column gap="sm">
      {slots.map((slot, index) => (
        <Column key={index} gap="xs">
          <PickerField
            isLabelHidden
            icon="calendar-outline"
            label={t('bookings.choice', { rank: formatRank(index, t) })}
            prefix={formatRank(index, t)}
            value={slot && formatDate(slot, 'slot')}
            placeholder={t('bookings.request.slotPlaceholder')}
            error={describeSlotError(index)}
            onPress={() => setEditedIndex(index)}
          />
          {index > 0 && <CouponValidityWarning coupon={coupon} slot={slot} />}
          <DueDateWarning form={form} slot={slot} />
        </Column>
      ))}
      <AppText variant="caption" color="textMuted">
        {t('bookings.request.slotsHint')}
      </AppText>
      {editedIndex !== undefined && (
        <SlotSheet
          schedule={schedule}
          coupon={coupon}
          slots={slots}
          editedIndex={editedIndex}
          onChangeIndex={setEditedIndex}
          onSelect={selectSlot}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Column>
  );
}
