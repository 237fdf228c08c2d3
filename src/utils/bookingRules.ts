import { addYears } from 'date-fns/addYears';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Booking, BookingStatus, CalendarDate, Purpose, Shop, Vehicle, WorkCategory } from '../services/generated';
import { hasSlotPassed } from './bookingSlots';
import { countDaysBetween, toJapanDate } from './japanTime';
import { getCategoryPurpose, PART_CATEGORIES, REPAIR_TYPES } from './workTypes';

/** `expired` is a `requested` booking whose preferred slots have all passed. */
export type BookingStage = BookingStatus | 'expired';

const INSPECTION_INTERVAL_YEARS = 2;
/** An inspection is valid for at least a year, so a due date this long after the visit is the new one. */
const MIN_RENEWED_VALIDITY_DAYS = 360;

export function getBookingStage(booking: Booking, now: Date): BookingStage {
  const hasExpired =
    booking.status === 'requested' &&
    booking.preferredSlots.every((slot) => hasSlotPassed(slot, now));
  return hasExpired ? 'expired' : booking.status;
}

/** Returns the categories of `service` that the shop lists, `other`, and one that the user arrived with. */
export function listRequestCategories(
  shop: Shop,
  service: Purpose | undefined,
  prefilledCategory: WorkCategory | undefined,
): WorkCategory[] {
  if (service !== 'parts_install' && service !== 'repair') return [];
  const offeredCategories = [
    ...shop.partCategories,
    ...shop.repairTypes,
    'other',
    prefilledCategory,
  ];
  return (service === 'repair' ? REPAIR_TYPES : PART_CATEGORIES).filter((category) =>
    offeredCategories.includes(category),
  );
}

/** Returns the job to request for `category`. `other` can be a part or a repair, so it names none. */
export function toBookingJob(category: WorkCategory): { service?: Purpose; category?: WorkCategory } {
  return category === 'other' ? {} : { service: getCategoryPurpose(category), category };
}

/** Ignores the 24-hour limit: the server applies it, and the app shows the refusal. */
export function canCancelBooking({ status }: Booking): boolean {
  return status === 'requested' || status === 'confirmed';
}

export function canCompleteBooking({ status, confirmedSlot }: Booking, now: Date): boolean {
  return status === 'confirmed' && !!confirmedSlot && hasSlotPassed(confirmedSlot, now);
}

export function canReviewBooking({ status, reviewRating }: Booking): boolean {
  return status === 'completed' && reviewRating === undefined;
}

/**
 * Returns the due date that follows a completed inspection, or undefined once `vehicle` has it.
 * The two years run from the old due date for a visit inside the inspection window, and otherwise from the visit.
 */
export function suggestNextInspectionDue(
  { status, service, confirmedSlot }: Booking,
  { inspectionDue, inspectionWindowStart }: Vehicle,
): CalendarDate | undefined {
  if (status !== 'completed' || service !== 'inspection' || !confirmedSlot) return undefined;
  const visitDate = toJapanDate(confirmedSlot);
  if (countDaysBetween(visitDate, inspectionDue) >= MIN_RENEWED_VALIDITY_DAYS) return undefined;

  const isInWindow = inspectionWindowStart <= visitDate && visitDate <= inspectionDue;
  const startDate = parseISO(isInWindow ? inspectionDue : visitDate);
  return formatISO(addYears(startDate, INSPECTION_INTERVAL_YEARS), { representation: 'date' });
}
