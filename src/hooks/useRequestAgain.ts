import { useNow } from '../contexts/ClockContext';
import type { Booking } from '../services/generated';
import { getBookingStage } from '../utils/bookingRules';
import { getCouponState } from '../utils/couponValidity';
import { toJapanDate } from '../utils/japanTime';
import { useStartBooking } from './useStartBooking';

/**
 * Returns a function that opens the booking form prefilled from `booking`.
 * Returns undefined while the booking is in progress, and when the shop no longer takes it.
 */
export function useRequestAgain(booking: Booking): (() => void) | undefined {
  const now = useNow();
  const { canBook, startBooking } = useStartBooking();
  const { shop, shopId, service, category, vehicleId, coupon } = booking;
  const stage = getBookingStage(booking, now);
  if (stage === 'requested' || stage === 'confirmed' || !canBook(shop, service)) return undefined;

  const job = { shopId, service, category, vehicleId };
  // A completed visit has used its coupon and dealt with its note.
  if (stage === 'completed') return () => startBooking(job);
  const canReuseCoupon = coupon && getCouponState(coupon, toJapanDate(now)) !== 'ended';
  const couponId = canReuseCoupon ? booking.couponId : undefined;
  return () => startBooking({ ...job, couponId, note: booking.note });
}
