import type { DefaultValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../i18n';
import type { BookingInput, CouponOffer, Shop, User } from '../services/generated';
import { zBookingInput } from '../services/generated/zod.gen';
import { listRequestCategories } from './bookingRules';
import { findSlotProblem } from './bookingSlots';
import { phoneSchema } from './phone';
import { ALL_PURPOSES } from './workTypes';

const { shape } = zBookingInput;
const slotSchema = z.string().min(1, { error: () => i18n.t('bookings.request.slotRequired') });

// A cleared choice is null, because react-hook-form reads undefined as "use the default value".
const fieldsSchema = zBookingInput.extend({
  vehicleId: z.string().min(1, { error: () => i18n.t('bookings.request.vehicleRequired') }),
  service: z.enum(ALL_PURPOSES, { error: () => i18n.t('bookings.request.serviceRequired') }),
  category: shape.category.nullable().transform((category) => category ?? undefined),
  couponId: shape.couponId.nullable().transform((couponId) => couponId ?? undefined),
  preferredSlots: z.tuple([slotSchema, slotSchema, slotSchema]),
  contactPhone: phoneSchema,
});

export const MAX_NOTE_LENGTH = shape.note.unwrap().maxLength;

type BookingFormValues = z.input<typeof fieldsSchema>;
export type BookingForm = UseFormReturn<BookingFormValues, unknown, z.output<typeof fieldsSchema>>;

/** A slot problem only blocks the submit. SlotFields shows its text as soon as the slot is chosen. */
export function createBookingFormSchema(
  now: Date,
  findCoupon: (couponId: string) => CouponOffer | undefined,
): typeof fieldsSchema {
  return fieldsSchema.refine(
    ({ preferredSlots: slots, couponId }) => {
      const coupon = couponId ? findCoupon(couponId) : undefined;
      return slots.every((_, index) => !findSlotProblem(slots, index, now, coupon));
    },
    { path: ['preferredSlots'] },
  );
}

/** Selects the service of `prefill` if `shop` offers it, or else the shop's only service. */
export function createBookingDraft(
  shop: Shop,
  prefill: Partial<BookingInput>,
  user: User | null,
): DefaultValues<BookingFormValues> {
  const service = shop.purposes.find(
    (purpose) => purpose === prefill.service || shop.purposes.length === 1,
  );
  const categories = listRequestCategories(shop, service, prefill.category);

  return {
    shopId: shop.id,
    vehicleId: prefill.vehicleId ?? '',
    service,
    category: categories.find((category) => category === prefill.category) ?? null,
    couponId: prefill.couponId ?? null,
    preferredSlots: ['', '', ''],
    note: prefill.note ?? '',
    contactName: user?.displayName,
    contactPhone: user?.phone,
  };
}
