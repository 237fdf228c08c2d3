import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../i18n';
import type { CalendarDate, Coupon, Purpose } from '../services/generated';
import { zCouponInput } from '../services/generated/zod.gen';
import { percentTextSchema, yenTextSchema } from './amounts';
import { addCalendarMonths, getFirstDate, toCalendarMonth } from './calendarMonth';
import { addCalendarDays } from './japanTime';

const MAX_PERCENT = 100;
const { shape } = zCouponInput;

export const discountSchema = z.discriminatedUnion('discountType', [
  z.object({ discountType: z.literal('amount'), value: yenTextSchema.pipe(shape.value.min(1)) }),
  z.object({
    discountType: z.literal('percent'),
    value: percentTextSchema.pipe(z.number().min(1).max(MAX_PERCENT)),
  }),
  z.object({ discountType: z.literal('free'), value: z.string().transform(() => 0) }),
]);

const periodSchema = zCouponInput
  .pick({ validFrom: true, validTo: true })
  .refine(({ validFrom, validTo }) => validFrom <= validTo, {
    path: ['validTo'],
    error: () => i18n.t('console.coupons.endsBeforeStart'),
  });

/** An intersection validates each part on its own, so that one submit reports every error. */
export const couponFormSchema = zCouponInput
  .pick({ purpose: true, terms: true, active: true })
  .extend({
    title: z.string().trim().pipe(shape.title),
    code: z.string().trim().pipe(shape.code),
  })
  .and(discountSchema)
  .and(periodSchema);

export type CouponFormValues = z.input<typeof couponFormSchema>;
export type CouponFormOutput = z.output<typeof couponFormSchema>;
export type CouponFormControl = Control<CouponFormValues, unknown, CouponFormOutput>;

/** A new coupon runs from `today` to the end of next month. */
export function createCouponDraft(
  today: CalendarDate,
  purpose: Purpose = 'inspection',
): CouponFormValues {
  const monthAfterNext = addCalendarMonths(toCalendarMonth(today), 2);
  return {
    purpose,
    title: '',
    terms: '',
    discountType: 'amount',
    value: '',
    code: '',
    validFrom: today,
    validTo: addCalendarDays(getFirstDate(monthAfterNext), -1),
    active: true,
  };
}

export function toCouponFormValues(coupon: Coupon): CouponFormValues {
  const { purpose, title, terms, discountType, code, validFrom, validTo, active } = coupon;
  const value = discountType === 'free' ? '' : String(coupon.value);
  return { purpose, title, terms, discountType, value, code, validFrom, validTo, active };
}
