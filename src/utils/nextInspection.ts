import { addYears } from 'date-fns/addYears';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Booking, CalendarDate, Vehicle } from '../services/generated';
import { isBookingUpcoming } from './bookingRules';
import { INSPECTION_VALIDITY_YEARS } from './inspectionStatus';
import { countDaysBetween, toJapanDate } from './japanTime';

/** An inspection is valid for at least a year, so a due date this long after the visit is the new one. */
const MIN_RENEWED_VALIDITY_DAYS = 360;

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
  return formatISO(addYears(startDate, INSPECTION_VALIDITY_YEARS), { representation: 'date' });
}

/** Returns the inspection of `vehicle` that is upcoming, or completed with the due date still to update. */
export function findInspectionBooking(bookings: Booking[], vehicle: Vehicle): Booking | undefined {
  return bookings
    .filter(({ vehicleId, service }) => vehicleId === vehicle.id && service === 'inspection')
    .find((booking) => isBookingUpcoming(booking) || suggestNextInspectionDue(booking, vehicle));
}
