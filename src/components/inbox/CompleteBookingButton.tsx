import type { ReactNode } from 'react';

import { useBookingChange } from '../../hooks/useBookingChange';
import { useLocale } from '../../hooks/useLocale';
import { BookingChangeButton } from './BookingChangeButton';

interface CompleteBookingButtonProps {
  bookingId: string;
  isCompact?: boolean;
}

export function CompleteBookingButton({
  bookingId,
  isCompact,
}: CompleteBookingButtonProps): ReactNode {
  const { t } = useLocale();
  const change = useBookingChange(bookingId);

  function completeBooking(): void {
    void change.applyChange(
      { status: 'completed' },
      {
        title: t('inbox.complete.title'),
        message: t('inbox.complete.message'),
        confirmLabel: t('inbox.complete.action'),
        cancelLabel: t('inbox.complete.notYet'),
      },
    );
  }

  return (
    <BookingChangeButton
      change={change}
      icon="checkmark-done"
      label={t('inbox.complete.action')}
      isCompact={isCompact}
      onPress={completeBooking}
    />
  );
}
