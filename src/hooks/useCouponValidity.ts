import { useLocale } from './useLocale';
import type { CouponState } from '../services/generated';
import { getCompactDateStyle } from '../utils/compactDate';
import { type CouponValidity, getCouponState } from '../utils/couponValidity';
import { countDaysBetween } from '../utils/japanTime';
import { useToday } from './useToday';

interface ValidityStatus {
  state: CouponState;
  /** 0 on the last valid day, and negative after it. */
  remainingDayCount: number;
  /** For example "Until Mar 31", "Starts Feb 1" or "Expired Jan 8". */
  summary: string;
}

export function useCouponValidity(coupon: CouponValidity): ValidityStatus {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const state = getCouponState(coupon, today);
  const remainingDayCount = countDaysBetween(today, coupon.validTo);
  const boundary = state === 'scheduled' ? coupon.validFrom : coupon.validTo;
  const date = formatDate(boundary, getCompactDateStyle(boundary, today));
  const summaryByState = {
    current: t('coupons.validUntil', { date }),
    scheduled: t('coupons.startsOn', { date }),
    ended: remainingDayCount < 0 ? t('coupons.expiredOn', { date }) : t('coupons.inactive'),
  };

  return { state, remainingDayCount, summary: summaryByState[state] };
}
