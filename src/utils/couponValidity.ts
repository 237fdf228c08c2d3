import type { CalendarDate, Coupon, CouponState } from '../services/generated';

/** A booking's snapshot of a coupon has no `active` field. */
export type CouponValidity = Pick<Coupon, 'validFrom' | 'validTo'> & { active?: boolean };

/** A coupon is valid from the start of `validFrom` through the end of `validTo`. */
export function getCouponState(coupon: CouponValidity, today: CalendarDate): CouponState {
  if (coupon.active === false || coupon.validTo < today) return 'ended';
  return coupon.validFrom > today ? 'scheduled' : 'current';
}
