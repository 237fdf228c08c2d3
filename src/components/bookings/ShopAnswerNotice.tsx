import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { Notice } from '../Notice';

/** The text that the shop sent with its confirmation or refusal. */
export function ShopAnswerNotice({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLocale();
  const field = booking.status === 'declined' ? 'declineReason' : 'shopMessage';
  const message = booking[field];

  if (!message) return null;
  return (
    <Notice
      icon="chatbubble-ellipses"
      tone={field === 'declineReason' ? 'danger' : 'accent'}
      title={t(`bookings.detail.${field}`)}
      message={message}
    />
  );
}
