import type { TFunction } from 'i18next';

import type { Booking } from '../../services/generated';

/** Whose point of view a text takes. */
export type BookingViewer = 'owner' | 'staff';

const RANKS = ['first', 'second', 'third'] as const;

/** Returns "1st", "2nd" or "3rd" for the index of a preferred slot. */
export function formatRank(slotIndex: number, t: TFunction): string {
  return t(`bookings.ranks.${RANKS[slotIndex] ?? 'first'}`);
}

/** Returns the label of the booking's category or, without a specific one, of its service. */
export function formatBookingJob({ service, category }: Booking, t: TFunction): string {
  return category && category !== 'other'
    ? t(`workTypes.categories.${category}`)
    : t(`workTypes.purposes.${service}`);
}

export function formatCustomerName(booking: Booking, t: TFunction): string {
  return booking.contactName || t('inbox.unnamedCustomer');
}
