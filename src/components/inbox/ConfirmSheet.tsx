import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { BookingChange } from '../../hooks/useBookingChange';
import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { zBookingPatch } from '../../services/generated/zod.gen';
import { CouponValidityWarning } from '../bookings/CouponValidityWarning';
import { formatBookingJob, formatCustomerName } from '../bookings/formatBooking';
import { FormTextField } from '../form/FormTextField';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { BookingChangeButton } from './BookingChangeButton';

export const confirmationSchema = zBookingPatch.pick({ shopMessage: true });

interface ConfirmSheetProps {
  booking: Booking;
  slot: string;
  form: UseFormReturn<z.infer<typeof confirmationSchema>>;
  change: BookingChange;
  onClose: () => void;
}

export function ConfirmSheet({
  booking,
  slot,
  form,
  change,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t, formatDate } = useLocale();
  const confirmBooking = form.handleSubmit(({ shopMessage }) =>
    change.applyChange({ status: 'confirmed', confirmedSlot: slot, shopMessage }),
  );

  return (
    <Sheet
      title={t('inbox.confirm.title')}
      onClose={onClose}
      footer={
        <BookingChangeButton
          change={change}
          label={t('inbox.confirm.submit')}
          onPress={confirmBooking}
        />
      }
    >
      <Notice
        tone="success"
        icon="calendar"
        title={formatDate(slot, 'slot')}
        message={`${formatBookingJob(booking, t)} · ${formatCustomerName(booking, t)}`}
      />
      <CouponValidityWarning coupon={booking.coupon} slot={slot} />
      <FormTextField
        multiline
        isOptional
        control={form.control}
        name="shopMessage"
        label={t('inbox.confirm.message')}
        placeholder={t('inbox.confirm.placeholder')}
        counterLimit={confirmationSchema.shape.shopMessage.unwrap().maxLength}
      />
    </Sheet>
  );
}
