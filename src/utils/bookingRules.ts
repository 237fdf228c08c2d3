import type {
  Booking,
  BookingStatus,
  Purpose,
  Shop,
  Vehicle,
  WorkCategory,
} from '../services/generated';
import { hasSlotPassed } from './bookingSlots';
import { ALL_PART_CATEGORIES, ALL_REPAIR_TYPES } from './workTypes';

/** `expired` is a `requested` booking whose preferred slots have all passed. */
export type BookingStage = BookingStatus | 'expired';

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
  return (service === 'repair' ? ALL_REPAIR_TYPES : ALL_PART_CATEGORIES).filter((category) =>
    offeredCategories.includes(category),
  );
}

/**
 * Prefers a newly added vehicle, then the selected one, then the only one or, for an inspection,
 * the one that is due first. `vehicles` is sorted by due date.
 */
export function suggestVehicle(
  vehicles: Vehicle[],
  previousVehicles: Vehicle[],
  selectedId: string,
  service: Purpose | undefined,
): Vehicle | undefined {
  const addedVehicle = vehicles.find(({ id }) =>
    previousVehicles.every((previous) => previous.id !== id),
  );
  const defaultVehicle =
    vehicles.length === 1 || service === 'inspection' ? vehicles[0] : undefined;
  return addedVehicle ?? vehicles.find(({ id }) => id === selectedId) ?? defaultVehicle;
}

/** Ignores the 24-hour limit: the server applies it, and the app shows the refusal. */
export function canCancelBooking({ status }: Booking): boolean {
  return status === 'requested' || status === 'confirmed';
}

export function isBookingUpcoming({ status, isPast }: Booking): boolean {
  return !isPast && (status === 'requested' || status === 'confirmed');
}

export function canCompleteBooking({ status, confirmedSlot }: Booking, now: Date): boolean {
  return status === 'confirmed' && !!confirmedSlot && hasSlotPassed(confirmedSlot, now);
}

export function canReviewBooking({ status, reviewRating }: Booking): boolean {
  return status === 'completed' && reviewRating === undefined;
}
